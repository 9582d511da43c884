import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '#hooks/useTheme.js';
import { radius, spacing } from '#themes/layout.js';
import { Panel } from '../atoms/Panel.jsx';

const LINE_WIDTHS = ['30%', '80%', '55%'];

/** Stands in for cards that are loading. */
export function Skeleton({ count = 3 }) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.list} role="progressbar" aria-label={t('loading')} accessible>
      {Array.from({ length: count }, (_, index) => (
        <Panel key={index} style={styles.list}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Panel>
      ))}
    </View>
  );
}

const buildStyles = (colors) => ({
  list: { gap: spacing.md },
  line: { height: 14, borderRadius: radius.field, backgroundColor: colors.tones.neutral.fill },
});
