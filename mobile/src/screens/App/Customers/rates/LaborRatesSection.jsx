import { canWrite } from '@wrenchbook/domain/mutations/writeAccess.js';
import { WORK_ORDER_TYPES } from '@wrenchbook/domain/workOrders/workOrderValues.js';
import { useTranslation } from 'react-i18next';
import { AppText } from '#components/atoms/AppText.jsx';
import { Icon } from '#components/atoms/Icon.jsx';
import { Row } from '#components/atoms/Row.jsx';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useCurrentUser, useRows } from '#hooks/useRows.js';
import { LaborRateSheet } from './LaborRateSheet.jsx';

/** The hourly rate that applies to each work type: its own, or the customer's default. */
export function LaborRatesSection({ customer }) {
  const { t } = useTranslation('customers');
  const { formatMoney } = useFormatters();
  const { role } = useCurrentUser();
  const showOverlay = useOverlay();
  const laborRates = useRows('laborRate', { customerId: customer.id });
  const canEdit = canWrite(role, 'laborRate', 'update');

  function renderRow(workType) {
    const laborRate = laborRates.find((rate) => rate.workType === workType);
    const amount = formatMoney(laborRate?.hourlyRate ?? customer.defaultRate, customer.currency);
    return (
      <ListRow
        key={workType}
        title={t(`terms:value.${workType}`)}
        subtitle={t(laborRate ? 'rate.special' : 'rate.default')}
        trailing={
          <Row gap="xs">
            <AppText weight="semibold">{amount}/h</AppText>
            {canEdit && <Icon name="chevron-right" />}
          </Row>
        }
        onPress={canEdit ? () => showOverlay(LaborRateSheet, { customer, workType, laborRate }) : undefined}
      />
    );
  }

  return <Section title={t('rate.title')}>{WORK_ORDER_TYPES.map(renderRow)}</Section>;
}
