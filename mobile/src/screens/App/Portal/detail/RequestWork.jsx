import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { Badge } from '#components/atoms/Badge.jsx';
import { DetailRow } from '#components/molecules/DetailRow.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { SignatureSection } from '#components/organisms/signatures/SignatureSection.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { useTypedValueFormatter } from '#hooks/formatting/useTypedValueFormatter.js';
import { useCustomerView } from '#hooks/workOrders/useCustomerView.js';
import { joinDetails } from '#i18n/joinDetails.js';

function WorkRow({ quantityText, ...rowProps }) {
  return <ListRow trailing={<AppText weight="semibold">{quantityText}</AppText>} {...rowProps} />;
}

function TaskBadge({ isDone }) {
  const { t } = useTranslation('portal');
  return isDone ? (
    <Badge tone="success" icon="check" label={t('detail.taskDone')} />
  ) : (
    <Badge label={t('detail.taskOpen')} />
  );
}

/** The labor, parts, tasks, answers and signatures of the customer view. */
export function RequestWork({ workOrder }) {
  const { t } = useTranslation('portal');
  const { formatDay, formatHours } = useFormatters();
  const { formatPartQuantity } = usePartFormatters();
  const formatTypedValue = useTypedValueFormatter();
  const { labor, billableHours, parts, tasks, questionnaires, signatures } = useCustomerView(workOrder.id);

  return (
    <>
      <Section title={t('detail.workPerformed')}>
        {labor.map((entry) => (
          <WorkRow
            key={entry.id}
            title={entry.description ?? t('detail.labor')}
            subtitle={joinDetails(entry.technicianName, formatDay(entry.startedAt))}
            quantityText={formatHours(entry.billableHours)}
          />
        ))}
        {labor.length > 1 && <WorkRow title={t('detail.totalHours')} quantityText={formatHours(billableHours)} />}
      </Section>
      <Section title={t('detail.parts')}>
        {parts.map(({ id, name, quantity, unit }) => (
          <WorkRow key={id} title={name} quantityText={formatPartQuantity(quantity, unit)} />
        ))}
      </Section>
      <Section title={t('detail.tasks')}>
        {tasks.map(({ id, label, done }) => (
          <ListRow key={id} title={label} trailing={<TaskBadge isDone={done} />} />
        ))}
      </Section>
      {questionnaires.map(({ id, name, answers }) => (
        <Section key={id} title={name}>
          {answers.map(({ key, label, type, value }) => (
            <DetailRow key={key} label={label} value={formatTypedValue(type, value)} />
          ))}
        </Section>
      ))}
      {signatures.length > 0 && <SignatureSection workOrder={workOrder} />}
    </>
  );
}
