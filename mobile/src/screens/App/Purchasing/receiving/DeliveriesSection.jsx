import { sumDecimals } from '@wrenchbook/domain/values/decimals.js';
import { compareStrings } from '@wrenchbook/domain/values/sorting.js';
import { useTranslation } from 'react-i18next';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { Section } from '#components/molecules/Section.jsx';
import { useFormatters } from '#hooks/formatting/useFormatters.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useRow, useRows } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { DeliverySheet } from './DeliverySheet.jsx';

function DeliveryRow({ reception, purchaseOrder }) {
  const { t } = useTranslation('purchasing');
  const { formatDay, formatNumber } = useFormatters();
  const showOverlay = useOverlay();
  const receiver = useRow('user', reception.createdBy);

  const count = sumDecimals(reception.lines.map(({ qty }) => qty)).toNumber();
  const title = joinDetails(
    formatDay(reception.receivedAt),
    t('deliveries.itemCount', { count, quantity: formatNumber(count) }),
  );
  const message = receiver && t('deliveries.receivedBy', { name: receiver.name });
  return (
    <ListRow
      title={title}
      subtitle={message}
      onPress={() => showOverlay(DeliverySheet, { reception, purchaseOrder, title, message })}
    />
  );
}

/** The deliveries of `purchaseOrder`, newest first. It renders nothing before the first one. */
export function DeliveriesSection({ title, purchaseOrder }) {
  const receptions = [...useRows('reception', { purchaseOrderId: purchaseOrder.id })];
  receptions.sort((first, second) => compareStrings(second.receivedAt, first.receivedAt));

  return (
    <Section title={title}>
      {receptions.map((reception) => (
        <DeliveryRow key={reception.id} reception={reception} purchaseOrder={purchaseOrder} />
      ))}
    </Section>
  );
}
