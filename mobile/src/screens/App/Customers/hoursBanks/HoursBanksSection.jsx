import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { useTranslation } from 'react-i18next';
import { Column } from '#components/atoms/Column.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { SectionHeader } from '#components/molecules/SectionHeader.jsx';
import { HoursBankCards } from '#components/organisms/hoursBanks/HoursBankCards.jsx';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRows } from '#hooks/useRows.js';
import { HoursBankSheet } from './HoursBankSheet.jsx';

export function HoursBanksSection({ customerId }) {
  const { t } = useTranslation('customers');
  const { role } = useCurrentUser();
  const showOverlay = useOverlay();
  const banks = useRows('hoursBank', { customerId });
  const addAction = canWrite(role, 'hoursBank', 'create') && {
    label: t('bank.add'),
    onPress: () => showOverlay(HoursBankSheet, { customerId }),
  };

  if (banks.length === 0) {
    return <Section title={t('bank.title')} action={addAction} emptyText={addAction && t('bank.empty')} />;
  }
  return (
    <Column gap="sm">
      <SectionHeader title={t('bank.title')} action={addAction} />
      <HoursBankCards banks={banks} />
    </Column>
  );
}
