import { StyleSheet } from 'react-native';
import { Badge } from '#components/atoms/Badge.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { spacing } from '#themes/layout.js';

/** Badges below the texts of a ListRow. `badges` holds Badge props, where falsy items are skipped. */
export function BadgeRow({ badges }) {
  const visibleBadges = badges.filter(Boolean);
  if (visibleBadges.length === 0) return null;

  return (
    <Row gap="xs" isWrapping style={styles.row}>
      {visibleBadges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: spacing.xs } });
