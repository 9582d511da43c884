import { canRead } from '@wrenchbook/domain/mutations/serializeRow.js';
import { useTranslation } from 'react-i18next';
import { useHoursBankStatement } from '#hooks/customers/useHoursBankStatement.js';
import { useCurrentUser } from '#hooks/useRows.js';
import { OnlinePagesFooter } from '../../molecules/OnlinePagesFooter.jsx';
import { Section } from '../../molecules/Section.jsx';
import { usePagedRows } from '../../molecules/usePagedRows.jsx';
import { CustomFieldValues } from '../CustomFieldValues.jsx';
import { HoursBankCard } from './HoursBankCard.jsx';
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
