import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { RECEIVABLE_STATUSES } from '@wrenchbook/domain/purchasing/purchaseOrderValues.js';
import { sumDecimals } from '@wrenchbook/domain/values/decimals.js';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { InlineMessage } from '#components/molecules/InlineMessage.jsx';
import { RowFigure } from '#components/molecules/RowFigure.jsx';
import { GroupedList } from '#components/organisms/GroupedList.jsx';
import { PurchaseOrderLinkRow } from '#components/organisms/inventory/PurchaseOrderLinkRow.jsx';
import { MissingRecordScreen } from '#components/organisms/MissingRecordScreen.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { WorkOrderLinkRow } from '#components/organisms/workOrders/WorkOrderLinkRow.jsx';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { usePartFigures } from '#hooks/inventory/useInventory.js';
import { useCurrentUser, useRow, useRows } from '#hooks/useRows.js';
import { useSession } from '#hooks/useSession.js';
import { listPlannedDemand, listPurchaseSupply } from '#repositories/inventory/partOrders.js';
import { ToOrderCalculation } from './ToOrderCalculation.jsx';

const SECTION_IDS_BY_FIGURE = {
  minQty: ['planned', 'ordered', 'drafted'],
  toPlan: ['planned'],
  toReceive: ['ordered', 'drafted'],
  toOrder: ['planned', 'ordered', 'drafted'],
};

/** Explains the figure `figureName` of `partId`, and lists the work orders and purchase orders behind it. */
export function PartFigureScreen({ navigation, route }) {
  const { partId, figureName } = route.params;
  const { t } = useTranslation('inventory');
  const { formatPartQuantity } = usePartFormatters();
  const { role } = useCurrentUser();
  const { database } = useSession().syncClient;
  const part = useRow('part', partId);
  const figures = usePartFigures(partId);
  const plannedParts = useRows('plannedPart', { partId });
  const lines = useRows('purchaseOrderLine', { partId });
  if (!part) return <MissingRecordScreen entity="part" />;

  const entriesBySectionId = {
    planned: listPlannedDemand(database, plannedParts),
    ordered: listPurchaseSupply(database, lines, RECEIVABLE_STATUSES),
    drafted: listPurchaseSupply(database, lines, ['draft']),
  };
  const sectionIds = SECTION_IDS_BY_FIGURE[figureName];
  const sections = sectionIds.map((id) => ({ id, entries: entriesBySectionId[id] }));
  // A technician holds only their own work orders, but the total covers everyone's.
  const unlistedDemand = new Big(figures.toPlan).minus(
    sumDecimals(entriesBySectionId.planned.map(({ quantity }) => quantity)),
  );
  const hasUnlistedDemand = sectionIds.includes('planned') && unlistedDemand.gt(0);
  const orderAction = { label: t('parts.order'), onPress: () => navigation.navigate('PurchaseOrderForm', { partId }) };

  function renderEntry({ workOrder, purchaseOrder, quantity }) {
    const trailing = <RowFigure value={formatPartQuantity(quantity, part.unit)} />;
    if (purchaseOrder) return <PurchaseOrderLinkRow purchaseOrder={purchaseOrder} trailing={trailing} />;
    const openWorkOrder = () => navigation.navigate('WorkOrder', { workOrderId: workOrder.id });
    return <WorkOrderLinkRow workOrder={workOrder} trailing={trailing} onPress={openWorkOrder} />;
  }

  return (
    <Screen
      title={t(`figure.${figureName}`)}
      subtitle={part.name}
      primaryAction={
        figures.toOrder !== '0' && !part.archivedAt && canWrite(role, 'purchaseOrder', 'create') && orderAction
      }
    >
      <GroupedList
        sections={sections}
        getSectionTitle={(id) => t(`figureSection.${id}`)}
        renderEntry={renderEntry}
        header={
          <>
            <InlineMessage message={t(`figureMeaning.${figureName}`)} />
            <ToOrderCalculation part={part} figures={figures} />
          </>
        }
        empty={!hasUnlistedDemand && <InlineMessage tone="neutral" message={t('figureSection.empty')} />}
        footer={
          hasUnlistedDemand && (
            <InlineMessage
              tone="neutral"
              message={t('figureSection.unlisted', { quantity: formatPartQuantity(unlistedDemand, part.unit) })}
            />
          )
        }
      />
    </Screen>
  );
}
