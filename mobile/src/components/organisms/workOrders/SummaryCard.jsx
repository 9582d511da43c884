import { splitDescription } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../atoms/AppText.jsx';
import { Badge } from '../../atoms/Badge.jsx';
import { Column } from '../../atoms/Column.jsx';
import { Panel } from '../../atoms/Panel.jsx';
import { Row } from '../../atoms/Row.jsx';
import { StatusBadge } from '../../atoms/StatusBadge.jsx';

export function SummaryCard({ workOrder }) {
  const { t } = useTranslation('workOrders');
  const { title, details } = splitDescription(workOrder);

  return (
    <Panel>
      <Column>
        <AppText variant="headline" selectable>
          {title}
        </AppText>
        {details !== '' && (
          <AppText color="textSecondary" selectable>
            {details}
          </AppText>
        )}
      </Column>
      <Row isWrapping>
        <StatusBadge status={workOrder.status} />
        {workOrder.priority === 'high' && <Badge tone="error" icon="flag" label={t('terms:value.high')} />}
        {workOrder.priority === 'low' && <Badge label={t('lowPriority')} />}
        <Badge label={t(`terms:value.${workOrder.type}`)} />
      </Row>
    </Panel>
  );
}
