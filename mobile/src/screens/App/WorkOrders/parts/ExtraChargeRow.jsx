import { calculateLineAmount } from '@wrenchbook/domain/values/decimals.js';
import { ListRow } from '#components/molecules/ListRow.jsx';
import { RowFigure } from '#components/molecules/RowFigure.jsx';
import { usePartFormatters } from '#hooks/formatting/usePartFormatters.js';
import { useOverlay } from '#hooks/useOverlay.js';
import { useRow } from '#hooks/useRows.js';
import { joinDetails } from '#i18n/joinDetails.js';
import { ExtraChargeSheet } from './ExtraChargeSheet.jsx';

export function ExtraChargeRow({ charge, isEditable, hasPrices }) {
  const { description, quantity, unitPrice } = charge;
  const { formatAmount, formatPartQuantity, formatUnitPrice } = usePartFormatters();
  const showOverlay = useOverlay();
  const part = useRow('part', charge.partId);
  const amount = hasPrices && formatAmount(calculateLineAmount(quantity, unitPrice));

  return (
    <ListRow
      title={description}
      subtitle={joinDetails(part?.sku, hasPrices && formatUnitPrice(unitPrice, part?.unit))}
      trailing={<RowFigure value={formatPartQuantity(quantity, part?.unit)} caption={amount} />}
      onPress={isEditable ? () => showOverlay(ExtraChargeSheet, { charge }) : undefined}
    />
  );
}
