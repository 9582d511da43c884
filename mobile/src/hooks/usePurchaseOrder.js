import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '#i18n/joinDetails.js';
import { sortByText } from '#repositories/search.js';
import { useDatabaseValue, useRows } from './useRows.js';

/** Returns `[{ id, row, part }]` for `rows` that have a `partId`, by the part's name. */
export function useRowsWithParts(rows) {
  const parts = useDatabaseValue((database) => rows.map(({ partId }) => database.getRow('part', partId)));
  return useMemo(() => {
    const entries = rows.map((row, index) => ({ id: row.id, row, part: parts[index] })).filter(({ part }) => part);
    return sortByText(entries, ({ part }) => part.name);
  }, [rows, parts]);
}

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
