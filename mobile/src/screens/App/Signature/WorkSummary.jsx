import { getWorkOrderTitle } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { Column } from '#components/atoms/Column.jsx';
import { Panel } from '#components/atoms/Panel.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { useCustomerView } from '#hooks/workOrders/useCustomerView.js';
import { SummaryLine } from './SummaryLine.jsx';
import { WorkDetails } from './WorkDetails.jsx';

/** What the customer signs for. It keeps its first state, so that no pull changes it during signing. */
export function WorkSummary({ workOrder }) {
  const { t } = useTranslation('signature');
  const { formatHours } = useFormatters();
  const { formatPartQuantity } = usePartFormatters();
  const [view] = useState(useCustomerView(workOrder.id));
  const descriptions = view.labor.map((entry) => entry.description).filter(Boolean);

  return (
    <Panel>
      <Column>
        <AppText role="heading" variant="title">
          {getWorkOrderTitle(workOrder)}
        </AppText>
        {descriptions.length > 0 && <AppText color="textSecondary">{descriptions.join('\n')}</AppText>}
      </Column>
      <Column>
        <SummaryLine label={t('labor')} value={formatHours(view.billableHours)} />
        {view.parts.map(({ id, name, quantity, unit }) => (
          <SummaryLine key={id} label={name} value={formatPartQuantity(quantity, unit)} />
        ))}
      </Column>
      <WorkDetails view={view} />
    </Panel>
  );
}
