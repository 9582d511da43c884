import { buildDraftOrderMutations, listReorderSuggestions } from './reordering.js';

const NO_ROWS = { suppliers: [], supplierParts: [], purchaseOrders: [], purchaseOrderLines: [] };

function listSuggestions(rows, { toOrder = '5', ...partFields } = {}) {
  return listReorderSuggestions(new Map([['filter', { toOrder }]]), {
    ...NO_ROWS,
    parts: [{ id: 'filter', ...partFields }],
    ...rows,
  });
}

test.each([
  ['2', '3'],
  ['9', '0'],
])('with %s of 5 already on a draft, suggests %s', (qtyOrdered, expectedQuantity) => {
  const [suggestion] = listSuggestions({
    purchaseOrders: [{ id: 'order', status: 'draft' }],
    purchaseOrderLines: [{ purchaseOrderId: 'order', partId: 'filter', qtyOrdered }],
  });

  expect(suggestion.suggestedQty).toBe(expectedQuantity);
});

test('a cancelled order does not lower the suggestion', () => {
  const [suggestion] = listSuggestions({
    purchaseOrders: [{ id: 'order', status: 'cancelled' }],
    purchaseOrderLines: [{ purchaseOrderId: 'order', partId: 'filter', qtyOrdered: '2' }],
  });

  expect(suggestion.suggestedQty).toBe('5');
});

test('leaves out a part with nothing to order', () => {
  expect(listSuggestions({}, { toOrder: '0' })).toEqual([]);
});

test('leaves out an archived part', () => {
  expect(listSuggestions({}, { archivedAt: '2027-01-11T09:00:00.000Z' })).toEqual([]);
});

test('replaces an archived preferred supplier by one that has a number for the part', () => {
  const suppliers = [{ id: 'cascade', archivedAt: '2027-01-11T09:00:00.000Z' }, { id: 'rainier' }];
  const supplierParts = [{ partId: 'filter', supplierId: 'rainier' }];

  const [suggestion] = listSuggestions({ suppliers, supplierParts }, { preferredSupplierId: 'cascade' });

  expect(suggestion.supplierId).toBe('rainier');
});

test('puts the lines of one supplier on one draft', () => {
  const lines = [
    { supplierId: 'cascade', partId: 'filter' },
    { supplierId: 'rainier', partId: 'belt' },
    { supplierId: 'cascade', partId: 'motor' },
  ];

  const mutations = buildDraftOrderMutations(lines, { id: 'main' });

  expect(mutations.map(({ fields }) => fields.supplierId ?? fields.partId)).toEqual([
    'cascade',
    'filter',
    'motor',
    'rainier',
    'belt',
  ]);
});
