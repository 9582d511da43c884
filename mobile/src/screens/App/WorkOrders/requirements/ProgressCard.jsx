import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { IconButton } from '#components/atoms/IconButton.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { ProgressBar } from '#components/atoms/ProgressBar.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { spacing } from '#themes/layout.js';

/** Heads a checklist or a questionnaire. `onRemove` adds a button that takes it off the work order. */
export function ProgressCard({ title, progressText, fraction, onRemove }) {
  const { t } = useTranslation('checklists');
  return (
    <Panel style={styles.card}>
      <Column flex={1} gap="sm">
        <Row isWrapping style={styles.texts}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <AppText variant="small" color={fraction === 1 ? 'success' : 'textSecondary'}>
            {progressText}
          </AppText>
        </Row>
        <ProgressBar segments={[{ fraction, color: 'success' }]} />
      </Column>
      {onRemove && (
        <View style={styles.button}>
          <IconButton
            icon="delete-outline"
            color="textSecondary"
            label={t('removeItem', { label: title })}
            onPress={onRemove}
          />
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 14 },
  texts: { rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1 },
  button: { marginRight: -spacing.md, marginVertical: -spacing.sm },
});
