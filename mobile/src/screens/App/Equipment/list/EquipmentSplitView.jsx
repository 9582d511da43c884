import { useTranslation } from 'react-i18next';
import { SplitView } from '#components/organisms/SplitView.jsx';
import { useRow } from '#hooks/useRows.js';
import { EquipmentDetail } from '../detail/EquipmentScreen.jsx';

/** On a tablet, shows the equipment `selectedId` beside the list in `children`. */
export function EquipmentSplitView({ selectedId, children }) {
  const { t } = useTranslation('equipment');
  const equipment = useRow('equipment', selectedId);

  return (
    <SplitView
      detail={equipment && <EquipmentDetail key={selectedId} equipment={equipment} />}
      placeholder={{ icon: 'fridge-industrial-outline', title: t('selectTitle'), message: t('selectMessage') }}
    >
      {children}
    </SplitView>
  );
}
