import { useNavigation } from '@react-navigation/native';
import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { getRemainingQuantity } from '@wrenchbook/domain/purchasing/purchaseOrderValues.js';
import { serializeQuantity, sumDecimals } from '@wrenchbook/domain/values/decimals.js';
import { useTranslation } from 'react-i18next';
import { Column } from '#components/atoms/Column.jsx';
import { StatusBadge } from '#components/atoms/StatusBadge.jsx';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { RowGroup } from '#components/molecules/RowGroup.jsx';
import { SectionHeader } from '#components/molecules/SectionHeader.jsx';
import { FormScreen } from '#components/organisms/FormScreen.jsx';
import { MissingRecordScreen } from '#components/organisms/MissingRecordScreen.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { parseTypedQuantity } from '#hooks/forms/parseTypedQuantity.js';
import { useQuantitiesForm } from '#hooks/forms/useQuantitiesForm.js';
import { useOrderLines } from '#hooks/inventory/useOrderLines.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useRow } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';
import { useToast } from '#hooks/useToast.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { listWaitingWorkOrders } from '#repositories/inventory/partOrders.js';
import { DestinationRow } from '../orders/DestinationRow.jsx';
import { DeliveriesSection } from './DeliveriesSection.jsx';
import { ReceiveLineCard } from './ReceiveLineCard.jsx';
import { WaitingWorkOrdersSheet } from './WaitingWorkOrdersSheet.jsx';

/** The rules name an exceeded line in the error's details; the form shows an error under the path in its `field`. */
function throwOnLineField(error) {
  if (error.code !== 'quantity_exceeds_remaining') throw error;
  throw new DomainError(error.code, error.message, { field: `quantities.${error.details.poLineId}` });
}

function ReceptionForm({ purchaseOrder }) {
  const { t } = useTranslation('purchasing');
  const { formatNumber } = useFormatters();
  const { syncClient } = useSession();
  const { showSuccess } = useToast();
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  const supplier = useRow('supplier', purchaseOrder.supplierId);
  const entries = useOrderLines(purchaseOrder);

  const openEntries = entries.filter(({ line }) => getRemainingQuantity(line).gt(0));
  const completeEntries = entries.filter((entry) => !openEntries.includes(entry));
  const mapOpenLines = (getQuantity) =>
    Object.fromEntries(openEntries.map(({ line }) => [line.id, serializeQuantity(getQuantity(line))]));

  async function announceDelivery(rows) {
    const lines = rows.map(({ id }) => syncClient.database.getRow('purchaseOrderLine', id));
    const workOrders = listWaitingWorkOrders(syncClient.database, purchaseOrder, lines);
    if (workOrders.length === 0) return showSuccess(t('receive.saved'));

    const workOrderId = await showOverlay(WaitingWorkOrdersSheet, { workOrders });
    if (workOrderId) navigation.navigate('WorkOrder', { workOrderId });
  }

  async function handleSubmit(rows) {
    const lines = rows.map(({ id, quantity }) => ({ poLineId: id, qty: quantity }));
    await syncClient
      .save([buildCreate('reception', { purchaseOrderId: purchaseOrder.id, lines })])
      .catch(throwOnLineField);
    navigation.goBack();
    await announceDelivery(rows);
  }

  const form = useQuantitiesForm({ initialQuantities: mapOpenLines(() => 0), onSubmit: handleSubmit });
  const quantities = Object.values(form.values.quantities).map(parseTypedQuantity);
  const count = sumDecimals(quantities.filter((quantity) => quantity.gt(0))).toNumber();
  const receiveAllAction = {
    label: t('receive.all'),
    onPress: () => form.setValues({ quantities: mapOpenLines(getRemainingQuantity) }),
  };

  return (
    <FormScreen
      form={form}
      title={t('receive.title')}
      subtitle={joinDetails(purchaseOrder.number, supplier?.name)}
      submitLabel={t('receive.submit', { count, quantity: formatNumber(count) })}
    >
      <Column gap="md">
        <RowGroup>
          <DestinationRow purchaseOrder={purchaseOrder} badge={<StatusBadge status={purchaseOrder.status} />} />
        </RowGroup>
        {purchaseOrder.shipToKind === 'customer' && <InlineMessage message={t('noStockChange')} />}
        <SectionHeader title={t('receive.linesTitle')} action={receiveAllAction} />
        {[...openEntries, ...completeEntries].map((entry) => (
          <ReceiveLineCard key={entry.line.id} entry={entry} field={form.getQuantityField(entry.line.id)} />
        ))}
        <DeliveriesSection title={t('deliveries.earlier')} purchaseOrder={purchaseOrder} />
      </Column>
    </FormScreen>
  );
}

export function ReceiveDeliveryScreen({ route }) {
  const purchaseOrder = useRow('purchaseOrder', route.params.purchaseOrderId);
  return purchaseOrder ? (
    <ReceptionForm purchaseOrder={purchaseOrder} />
  ) : (
    <MissingRecordScreen entity="purchaseOrder" />
  );
}
