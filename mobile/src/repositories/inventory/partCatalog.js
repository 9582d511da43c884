import { splitIntoSections } from '../listSections.js';
import { getSearchText } from '../search.js';
import { sortByText } from '../sortByText.js';

const INVENTORY_SECTION_IDS = ['own', 'low', 'onOrder', 'other', 'archived'];
const PICKER_SECTION_IDS = ['selected', 'suggested', 'stocked', 'other'];

/** Returns `[{ id, part, searchText }]` by name. A part is also found by its suppliers' numbers. */
export function buildPartCatalog(parts, supplierParts) {
  const supplierTexts = new Map();
  for (const supplierPart of supplierParts) {
    const previousText = supplierTexts.get(supplierPart.partId) ?? '';
    supplierTexts.set(supplierPart.partId, `${previousText} ${getSearchText('supplierPart', supplierPart)}`);
  }
  return sortByText(parts).map((part) => ({
    id: part.id,
    part,
    searchText: getSearchText('part', part) + (supplierTexts.get(part.id) ?? ''),
  }));
}

/** Returns `low`, `onOrder` or null for a part's figures. */
export function getSupplyState({ toOrder, toReceive }) {
  if (toOrder !== '0') return 'low';
  return toReceive === '0' ? null : 'onOrder';
}

function collectStockedPartIds(stocks) {
  return new Set(stocks.filter(({ onHand }) => onHand !== '0').map(({ partId }) => partId));
}

/** Puts the parts in `ownStocks` first. Without any, the parts that are low or on order come first. */
export function buildInventorySections(catalog, figuresByPartId, ownStocks) {
  const ownIds = collectStockedPartIds(ownStocks);
  return splitIntoSections(catalog, INVENTORY_SECTION_IDS, ({ id, part }) => {
    if (part.archivedAt) return 'archived';
    if (ownIds.size > 0) return ownIds.has(id) ? 'own' : 'other';
    return getSupplyState(figuresByPartId.get(id)) ?? 'other';
  });
}

/** An archived part is offered only while it is suggested or `stocks` still hold some of it. */
export function buildPickerSections(catalog, { selectedIds, suggestedIds, stocks }) {
  const selectedIdSet = new Set(selectedIds);
  const suggestedIdSet = new Set(suggestedIds);
  const stockedIds = collectStockedPartIds(stocks);
  return splitIntoSections(catalog, PICKER_SECTION_IDS, ({ id, part }) => {
    if (selectedIdSet.has(id)) return 'selected';
    if (suggestedIdSet.has(id)) return 'suggested';
    if (stockedIds.has(id)) return 'stocked';
    return part.archivedAt ? null : 'other';
  });
}

/** Returns the parts that have a row in one warehouse's `stocks`, each with its `stock`, negative stock first. */
export function buildContentSections(catalog, stocks) {
  const stocksByPartId = new Map(stocks.map((stock) => [stock.partId, stock]));
  const entries = catalog
    .filter(({ id }) => stocksByPartId.has(id))
    .map((entry) => ({ ...entry, stock: stocksByPartId.get(entry.id) }));
  return splitIntoSections(entries, ['negative', 'stocked', 'depleted'], ({ part, stock }) => {
    if (stock.onHand === '0') return part.archivedAt ? null : 'depleted';
    return Number(stock.onHand) < 0 ? 'negative' : 'stocked';
  });
}
