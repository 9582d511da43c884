import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '#hooks/useRows.js';
import { RecordField } from '../molecules/fields/RecordField.jsx';
import { CreateRecordSheet } from './CreateRecordSheet.jsx';

/** A RecordField whose picker also creates a missing customer, branch, contact, equipment or supplier within `filter`. */
export function CreatableRecordField({ entity, filter, fixedValues = filter, ...fieldProps }) {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const creation = { label: t(`createRecord.${entity}`), Sheet: CreateRecordSheet, props: { entity, fixedValues } };
  return (
    <RecordField
      entity={entity}
      filter={filter}
      creation={canWrite(role, entity, 'create') ? creation : undefined}
      {...fieldProps}
    />
  );
}
