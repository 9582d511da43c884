import { useNavigation } from '@react-navigation/native';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { ArchivedMessage } from '#components/organisms/ArchivedMessage.jsx';
import { CustomFieldValues } from '#components/organisms/CustomFieldValues.jsx';
import { MissingRecordScreen } from '#components/organisms/MissingRecordScreen.jsx';
import { Screen } from '#components/organisms/Screen.jsx';
import { ScrollContent } from '#components/organisms/ScrollContent.jsx';
import { useDetailActions } from '#components/organisms/useDetailActions.js';
import { useRemovalActions } from '#components/organisms/useRemovalActions.js';
import { usePartFigures } from '#hooks/inventory/useInventory.js';
import { useCloseDetail } from '#hooks/routing/useCloseDetail.js';
import { useCurrentUser, useRow } from '#hooks/useRows.js';
import { useStockActions } from '../stock/useStockActions.js';
import { FigureTiles } from './FigureTiles.jsx';
import { PartSummary } from './PartSummary.jsx';
import { StockSection } from './StockSection.jsx';
import { SupplierNumbersSection } from './SupplierNumbersSection.jsx';

function PartContent({ part }) {
  const partId = part.id;
  const { t } = useTranslation('inventory');
  const { role } = useCurrentUser();
  const navigation = useNavigation();
  const figures = usePartFigures(partId);
  const { countAction, transferAction, adjustAction } = useStockActions({ partId });
  const removalActions = useRemovalActions('part', part, { onDeleted: useCloseDetail() });

  const orderAction = canWrite(role, 'purchaseOrder', 'create') && {
    icon: 'cart-outline',
    label: t('parts.order'),
    onPress: () => navigation.navigate('PurchaseOrderForm', { partId }),
  };
  const toolbarActions = useDetailActions({
    title: part.name,
    onEdit: canWrite(role, 'part', 'update') && (() => navigation.navigate('PartForm', { partId })),
    menuActions: [!part.archivedAt && orderAction, adjustAction, ...removalActions].filter(Boolean),
  });

  return (
    <Screen
      title={part.sku}
      subtitle={t('terms:entity.part')}
      actions={toolbarActions}
      primaryAction={countAction}
      secondaryAction={transferAction}
    >
      <ScrollContent isRefreshable>
        <ArchivedMessage entity="part" row={part} />
        <PartSummary part={part} figures={figures} />
        <FigureTiles part={part} figures={figures} />
        <StockSection part={part} />
        <SupplierNumbersSection part={part} />
        <CustomFieldValues entity="part" row={part} />
      </ScrollContent>
    </Screen>
  );
}

export function PartDetail({ partId }) {
  const part = useRow('part', partId);
  return part ? <PartContent part={part} /> : <MissingRecordScreen entity="part" />;
}

export function PartScreen({ route }) {
  return <PartDetail partId={route.params.partId} />;
}
