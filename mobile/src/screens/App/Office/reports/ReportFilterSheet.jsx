import { WORK_ORDER_TYPES } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '#components/molecules/fields/ChipsField.jsx';
import { DateField } from '#components/molecules/fields/DateField.jsx';
import { FieldRow } from '#components/molecules/fields/FieldRow.jsx';
import { RecordField } from '#components/molecules/fields/RecordField.jsx';
import { Sheet } from '#components/organisms/Sheet.jsx';
import { useEnumOptions } from '#hooks/forms/useEnumOptions.js';
import { useToday } from '#hooks/useNow.js';
import {
  DEFAULT_REPORT_FILTER,
  getPeriodDates,
  hasPeriod,
  NAMED_PERIODS,
  setNamedPeriod,
} from '#repositories/office/reportFilters.js';
import { isWorker } from '#repositories/users.js';

/** Edits the filter of `reportName`, or of all reports without one. Closes with the new filter. */
export function ReportFilterSheet({ reportName, initialFilter, onClose }) {
  const { t } = useTranslation('office');
  const [filter, setFilter] = useState(initialFilter);
  const dates = getPeriodDates(filter, useToday());
  const isPeriodValid = dates.from <= dates.to;
  const typeOptions = useEnumOptions(WORK_ORDER_TYPES);
  const periodOptions = NAMED_PERIODS.map((value) => ({ value, label: t(`reports.period.${value}`) }));

  function bindDate(name) {
    return {
      label: t(`common:${name}`),
      value: dates[name],
      isClearable: false,
      onChange: (date) => setFilter({ ...filter, ...dates, period: 'custom', [name]: date }),
    };
  }

  function bindCondition(name) {
    return {
      label: t(`terms:field.${name}`),
      placeholder: t('workOrders:filter.any'),
      value: filter[name],
      onChange: (value) => setFilter({ ...filter, [name]: value }),
    };
  }

  return (
    <Sheet
      title={t(hasPeriod(reportName) ? 'reports.filterTitle' : 'reports.filter')}
      onDismiss={onClose}
      primaryAction={{ label: t('reports.apply'), disabled: !isPeriodValid, onPress: () => onClose(filter) }}
      secondaryAction={{ label: t('workOrders:filter.clear'), onPress: () => onClose(DEFAULT_REPORT_FILTER) }}
    >
      {hasPeriod(reportName) && (
        <>
          <ChipsField
            label={t('reports.periodLabel')}
            options={periodOptions}
            value={filter.period}
            onChange={(period) => setFilter(setNamedPeriod(filter, period))}
          />
          <FieldRow>
            <DateField {...bindDate('from')} />
            <DateField {...bindDate('to')} error={!isPeriodValid && t('reports.endBeforeStart')} />
          </FieldRow>
        </>
      )}
      <RecordField entity="user" isSelectable={isWorker} {...bindCondition('technicianId')} />
      <RecordField entity="customer" {...bindCondition('customerId')} />
      {reportName === 'parts-usage' && <RecordField entity="warehouse" {...bindCondition('warehouseId')} />}
      <ChipsField isClearable options={typeOptions} {...bindCondition('type')} />
    </Sheet>
  );
}
