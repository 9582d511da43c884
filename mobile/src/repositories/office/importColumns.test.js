import { hasMissingChoices, setColumnField, toImportChoices } from './importColumns.js';

const COLUMNS = [
  { header: 'Serial', field: 'serial' },
  { header: 'Asset Tag', field: null },
];

test('a field moves from its previous column to the newly chosen one', () => {
  const columns = setColumnField(COLUMNS, 'Asset Tag', 'serial');

  expect(toImportChoices(columns).mapping).toEqual({ Serial: null, 'Asset Tag': 'serial' });
});

test('joined columns share their field', () => {
  const columns = setColumnField(COLUMNS, 'Asset Tag', 'serial', { isJoined: true });

  expect(toImportChoices(columns).mapping).toEqual({ Serial: 'serial', 'Asset Tag': 'serial' });
});

test('skipping a column drops its format question', () => {
  const column = { header: 'Sold', field: 'saleDate', format: null, formatOptions: ['dayFirst', 'monthFirst'] };

  expect(hasMissingChoices({ columns: setColumnField([column], 'Sold', null), fields: [] })).toBe(false);
});
