import { hasValue, validateTypedValue } from '@wrenchbook/domain/customFields/typedValues.js';
import { buildUpdate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '#components/atoms/AppText.jsx';
import { Badge } from '#components/atoms/Badge.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { TypedValueField } from '#components/molecules/fields/TypedValueField.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { useTypedValueFormatter } from '#hooks/formatting/useTypedValueFormatter.js';
import { useAutosave } from '#hooks/forms/useAutosave.js';
import { useSession } from '#hooks/useSession.js';
import { spacing } from '#themes/layout.js';
import { BlockerTarget } from './BlockerTarget.jsx';

const KEYBOARD_TYPES = ['text', 'number'];

function AutosavedField({ entity, row, mapField, descriptor, isMultiline }) {
  const { syncClient } = useSession();
  const { key, label, type } = descriptor;

  /** Reads the row again, because a debounced save runs after this render's `row` has become stale. */
  function saveValue(value) {
    const currentRow = syncClient.database.getRow(entity, row.id) ?? row;
    const changedValues = { [key]: validateTypedValue(descriptor, value, `${mapField}.${key}`) };
    return syncClient.save([buildUpdate(entity, currentRow, { [mapField]: changedValues })]);
  }

  const isDebounced = KEYBOARD_TYPES.includes(type);
  const field = useAutosave({ label, storedValue: row[mapField][key], isDebounced, onSave: saveValue });
  return <TypedValueField descriptor={descriptor} aria-label={label} isMultiline={isMultiline} {...field} />;
}

/** A question or custom field whose value, `row[mapField][descriptor.key]`, is saved as it is given. */
export function TypedValueCard({ blockerId, canEdit, emptyText, ...fieldProps }) {
  const { t } = useTranslation('terms');
  const formatTypedValue = useTypedValueFormatter();
  const { row, mapField, descriptor } = fieldProps;
  const { key, label, type, required } = descriptor;
  const storedValue = row[mapField][key];
  const isFilled = hasValue(storedValue);

  return (
    <RowGroup>
      <BlockerTarget blockerId={blockerId} isOpen={!isFilled}>
        <Column gap={canEdit ? 'md' : 'xs'} style={styles.content}>
          <Row style={styles.header}>
            <AppText weight="medium" style={styles.label}>
              {label}
            </AppText>
            {isFilled && <Icon name="check-circle" size={22} color="success" />}
            {!isFilled && required && <Badge label={t('field.required')} tone="warning" />}
          </Row>
          {canEdit ? (
            <AutosavedField {...fieldProps} />
          ) : (
            <AppText color={isFilled ? 'text' : 'textSecondary'} selectable>
              {formatTypedValue(type, storedValue) ?? emptyText}
            </AppText>
          )}
        </Column>
      </BlockerTarget>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 14, paddingBottom: spacing.lg },
  header: { alignItems: 'flex-start' },
  label: { flex: 1 },
});
