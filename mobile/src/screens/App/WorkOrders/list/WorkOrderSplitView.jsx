import { useTranslation } from 'react-i18next';
import { SplitView } from '#components/organisms/SplitView.jsx';
import { WorkOrderDetail } from '../detail/WorkOrderScreen.jsx';

/** On a tablet, shows the work order `selectedId` beside the list in `children`. */
export function WorkOrderSplitView({ selectedId, children }) {
  const { t } = useTranslation('workOrders');

  return (
    <SplitView
      detail={selectedId && <WorkOrderDetail key={selectedId} workOrderId={selectedId} />}
      placeholder={{ icon: 'clipboard-text-outline', title: t('selectTitle'), message: t('selectMessage') }}
    >
      {children}
    </SplitView>
  );
}
