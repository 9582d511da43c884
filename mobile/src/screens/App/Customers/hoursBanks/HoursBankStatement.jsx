import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { useTranslation } from 'react-i18next';
import { OnlinePagesFooter } from '#components/molecules/OnlinePagesFooter.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { usePagedRows } from '#components/molecules/usePagedRows.jsx';
import { CustomFieldValues } from '#components/organisms/CustomFieldValues.jsx';
import { HoursBankCard } from '#components/organisms/hoursBanks/HoursBankCard.jsx';
import { useHoursBankStatement } from '#hooks/useHoursBankStatement.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { StatementRow } from './StatementRow.jsx';

/** The balance of `bank` and what added and used its hours. It goes inside a ScrollContent. */
export function HoursBankStatement({ bank }) {
  const { t } = useTranslation('customers');
  const { role } = useCurrentUser();
  const { lines, olderPages } = useHoursBankStatement(bank);
  const { rows } = usePagedRows(lines, (line) => <StatementRow key={line.id} bank={bank} line={line} />);

  return (
    <>
      <HoursBankCard bank={bank} />
      {canRead(role, 'hoursBank', 'customFields') && <CustomFieldValues entity="hoursBank" row={bank} />}
      <Section title={t('statement.title')}>{rows}</Section>
      {olderPages && <OnlinePagesFooter query={olderPages} offlineMessage={t('statement.needsConnection')} />}
    </>
  );
}
