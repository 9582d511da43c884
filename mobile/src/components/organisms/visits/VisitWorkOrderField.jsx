import { getWorkOrderTitle } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { useOverlay } from '#hooks/useOverlay.js';
import { useRow } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';
import { useOpenWorkOrders } from '#hooks/workOrders/useSchedule.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { addSearchTexts } from '#repositories/workOrders/workOrderList.js';
import { PickerField } from '../../molecules/fields/PickerField.jsx';
import { PickerSheet } from '../PickerSheet.jsx';

/** Picks one of the user's open work orders. Those that need a visit come first. */
export function VisitWorkOrderField({ value, onChange, ...fieldProps }) {
  const { t } = useTranslation('schedule');
  const { database } = useSession().syncClient;
  const showOverlay = useOverlay();
  const { unscheduled, scheduled } = useOpenWorkOrders();
  const selectedWorkOrder = useRow('workOrder', value);

  function buildOptions(workOrders, hint) {
    return addSearchTexts(
      database,
      workOrders.map((workOrder) => ({ workOrder })),
    ).map(({ workOrder, searchText }) => ({
      value: workOrder.id,
      title: getWorkOrderTitle(workOrder),
      subtitle: joinDetails(workOrder.number, database.getRow('customer', workOrder.customerId)?.name, hint),
      searchText,
    }));
  }

  async function handlePress() {
    const options = [...buildOptions(unscheduled, t('sheet.needsVisit')), ...buildOptions(scheduled)];
    const id = await showOverlay(PickerSheet, { title: fieldProps.label, options, selectedValue: value });
    if (id) onChange(id);
  }

  return (
    <PickerField
      text={selectedWorkOrder && getWorkOrderTitle(selectedWorkOrder)}
      onPress={handlePress}
      {...fieldProps}
    />
  );
}
