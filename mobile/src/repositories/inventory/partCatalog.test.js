import { filterByQuery } from '../search.js';
import { buildInventorySections, buildPartCatalog, buildPickerSections } from './partCatalog.js';

const PARTS = [
  { id: 'valve', name: 'Válvula', sku: 'TXV-015', barcode: '0123456789012' },
  { id: 'belt', name: 'Belt', sku: 'BLT-A42' },
  { id: 'motor', name: 'Motor', sku: 'MTR-115', archivedAt: '2027-01-11T09:00:00.000Z' },
];
const SUPPLIER_PARTS = [
  { partId: 'valve', supplierSku: 'XV-15C' },
  { partId: 'valve', supplierSku: '77-Q' },
];
const CATALOG = buildPartCatalog(PARTS, SUPPLIER_PARTS);
const FIGURES_BY_PART_ID = new Map([
  ['valve', { toOrder: '2', toReceive: '0' }],
  ['belt', { toOrder: '0', toReceive: '0' }],
]);

const listIds = (sections) => sections.flatMap(({ entries }) => entries.map(({ id }) => id));

test.each(['valvula', 'txv-015', '0123456789012', 'xv-15c', '77-q'])('the query %s finds the valve', (query) => {
  expect(filterByQuery(CATALOG, query).map(({ id }) => id)).toEqual(['valve']);
});

test('the inventory lists low parts first and archived parts last', () => {
  expect(listIds(buildInventorySections(CATALOG, FIGURES_BY_PART_ID, []))).toEqual(['valve', 'belt', 'motor']);
});

test("the inventory lists the user's own stock before low parts", () => {
  const sections = buildInventorySections(CATALOG, FIGURES_BY_PART_ID, [{ partId: 'belt', onHand: '3' }]);

  expect(listIds(sections)).toEqual(['belt', 'valve', 'motor']);
});

test('the picker lists suggested parts before stocked ones, and no archived part', () => {
  const sections = buildPickerSections(CATALOG, { suggestedIds: ['valve'], stocks: [{ partId: 'belt', onHand: '3' }] });

  expect(listIds(sections)).toEqual(['valve', 'belt']);
});

test('the picker offers an archived part that is still in the warehouse', () => {
  const sections = buildPickerSections(CATALOG, { stocks: [{ partId: 'motor', onHand: '1' }] });

  expect(listIds(sections)).toEqual(['motor', 'belt', 'valve']);
});
