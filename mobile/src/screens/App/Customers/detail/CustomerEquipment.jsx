import { useNavigation } from '@react-navigation/native';
import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '#components/molecules/EmptyState.jsx';
import { SectionHeader } from '#components/molecules/SectionHeader.jsx';
import { EquipmentCardList } from '#components/organisms/equipment/EquipmentCardList.jsx';
import { useEquipmentList } from '#hooks/equipment/useEquipmentList.js';
import { useOpenRecord } from '#hooks/routing/useOpenRecord.js';
import { useCurrentUser } from '#hooks/useRows.js';

export function CustomerEquipment({ customerId }) {
  const { t } = useTranslation('equipment');
  const { role } = useCurrentUser();
  const navigation = useNavigation();
  const openEquipment = useOpenRecord('Equipment', 'equipmentId');
  const { items } = useEquipmentList({ customerId });
  const addAction = canWrite(role, 'equipment', 'create') && {
    label: t('add'),
    onPress: () => navigation.navigate('EquipmentForm', { customerId }),
  };

  return (
    <EquipmentCardList
      items={items}
      onOpen={openEquipment}
      header={items.length > 0 && <SectionHeader title={t('unitCount', { count: items.length })} action={addAction} />}
      empty={
        <EmptyState
          icon="fridge-industrial-outline"
          title={t('emptyTitle')}
          message={addAction && t('emptyMessage')}
          action={addAction && { ...addAction, icon: 'plus', variant: 'outlined' }}
        />
      }
    />
  );
}
