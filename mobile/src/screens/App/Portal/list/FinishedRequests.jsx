import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Column } from '#components/atoms/Column.jsx';
import { ListCard } from '#components/molecules/ListCard.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { usePagedRows } from '#components/molecules/usePagedRows.jsx';
import { FinishedRequestRow } from './FinishedRequestRow.jsx';

const FIRST_ROW_COUNT = 5;

/** The finished `workOrders` that the phone holds, and a link to the older ones. */
export function FinishedRequests({ workOrders, onOpen }) {
  const { t } = useTranslation('portal');
  const navigation = useNavigation();
  const renderRow = (workOrder) => (
    <FinishedRequestRow key={workOrder.id} workOrder={workOrder} onPress={() => onOpen(workOrder.id)} />
  );
  const { rows } = usePagedRows(workOrders, renderRow, FIRST_ROW_COUNT);

  return (
    <Column gap="md">
      <Section title={t('recentlyDone')}>{rows}</Section>
      <ListCard
        icon="history"
        title={t('all.title')}
        subtitle={t('all.hint')}
        onPress={() => navigation.navigate('AllRequests')}
      />
    </Column>
  );
}
