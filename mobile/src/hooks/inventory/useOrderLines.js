import { useTranslation } from 'react-i18next';
import { joinDetails } from '#i18n/joinDetails.js';
import { useDatabaseValue, useRows } from '../useRows.js';
import { useRowsWithParts } from './useRowsWithParts.js';

/** Returns `[{ line, part, numbers }]` by part name. `numbers` is the text with our number and the supplier's. */
export function useOrderLines({ id: purchaseOrderId, supplierId }) {
  const { t } = useTranslation('purchasing');
  const entries = useRowsWithParts(useRows('purchaseOrderLine', { purchaseOrderId }));
  const supplierSkus = useDatabaseValue((database) =>
    entries.map(({ part }) => database.listRows('supplierPart', { partId: part.id, supplierId })[0]?.supplierSku),
  );

  return entries.map(({ row, part }, index) => {
    const sku = supplierSkus[index];
    return { line: row, part, numbers: joinDetails(part.sku, sku && t('theirs', { sku })) };
  });
}
