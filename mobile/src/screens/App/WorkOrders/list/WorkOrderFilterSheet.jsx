import { isEmployee } from '@wrenchbook/domain/users/roles.js';
import { WORK_ORDER_STATUSES } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '#components/molecules/fields/ChipsField.jsx';
import { DateField } from '#components/molecules/fields/DateField.jsx';
import { FieldRow } from '#components/molecules/fields/FieldRow.jsx';
import { RecordField } from '#components/molecules/fields/RecordField.jsx';
import { Sheet } from '#components/organisms/Sheet.jsx';
import { useEnumOptions } from '#hooks/forms/useEnumOptions.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { isWorker } from '#repositories/users.js';
import { EMPTY_FILTER } from '#repositories/workOrders/workOrderFilters.js';

export function WorkOrderFilterSheet({ initialFilter, onClose }) {
  const { t } = useTranslation('workOrders');
  const { role } = useCurrentUser();
  const [filter, setFilter] = useState(initialFilter);
  const statusOptions = useEnumOptions(WORK_ORDER_STATUSES);
  const dateOptions = ['dueDate', 'createdAt'].map((value) => ({ value, label: t(`filter.${value}`) }));
  const isRangeReversed = Boolean(filter.from && filter.to) && filter.to < filter.from;

  function bindField(name, label) {
    return { label, value: filter[name], onChange: (value) => setFilter((current) => ({ ...current, [name]: value })) };
  }

  return (
    <Sheet
      title={t('filter.title')}
      onDismiss={onClose}
      primaryAction={{ label: t('filter.apply'), disabled: isRangeReversed, onPress: () => onClose(filter) }}
      secondaryAction={{ label: t('filter.clear'), onPress: () => onClose(EMPTY_FILTER) }}
    >
      <ChipsField isMultiple options={statusOptions} {...bindField('statuses', t('terms:field.status'))} />
      {isEmployee(role) && (
        <RecordField
          entity="user"
          isSelectable={isWorker}
          placeholder={t('filter.any')}
          {...bindField('technicianId', t('terms:field.technicianId'))}
        />
      )}
      <RecordField
        entity="customer"
        placeholder={t('filter.any')}
        {...bindField('customerId', t('terms:field.customerId'))}
      />
      <ChipsField options={dateOptions} {...bindField('dateField', t('filter.date'))} />
      <FieldRow>
        <DateField {...bindField('from', t('common:from'))} />
        <DateField error={isRangeReversed && t('office:reports.endBeforeStart')} {...bindField('to', t('common:to'))} />
      </FieldRow>
    </Sheet>
  );
}
