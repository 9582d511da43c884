import { listMissingCustomFields } from '@wrenchbook/domain/customFields/customFieldValues.js';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { useCustomFieldDefinitions } from '#hooks/forms/useCustomFieldDefinitions.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { RequirementsContent } from '../requirements/RequirementsContent.jsx';
import { TypedValueCard } from '../requirements/TypedValueCard.jsx';
import { AskOfficeCard } from './AskOfficeCard.jsx';

export function FieldsTab({ workOrder, canEdit }) {
  const { t } = useTranslation('checklists');
  const { role } = useCurrentUser();
  const definitions = useCustomFieldDefinitions('workOrder');
  const canWriteFields = canWrite(role, 'workOrder', 'update', 'customFields');
  const needsOffice = !canWriteFields && listMissingCustomFields(definitions, workOrder.customFields).length > 0;

  return (
    <RequirementsContent workOrder={workOrder} canEdit={canEdit}>
      {canEdit && needsOffice && <AskOfficeCard />}
      {canEdit && !needsOffice && (
        <AppText variant="small" color="textSecondary">
          {t(canWriteFields ? 'fields.hint' : 'fields.officeOnly')}
        </AppText>
      )}
      {definitions.map((definition) => (
        <TypedValueCard
          key={definition.id}
          entity="workOrder"
          row={workOrder}
          mapField="customFields"
          descriptor={definition}
          blockerId={definition.id}
          canEdit={canEdit && canWriteFields}
          emptyText={t('common:notSet')}
        />
      ))}
    </RequirementsContent>
  );
}
