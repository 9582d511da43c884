import { listImportFields } from './importFields.js';
import { matchHeaders } from './matchHeaders.js';

function getHeadersByField(entity, headers, { mapping, customFieldDefinitions = [] } = {}) {
  const matches = matchHeaders(headers, listImportFields(entity, customFieldDefinitions), mapping);
  return Object.fromEntries(
    matches.map(({ field, columnIndexes }) => [field.name, columnIndexes.map((index) => headers[index])]),
  );
}

test.each(['Serial No.', 'serial #', 'SERIAL_NUMBER', 'S/N', 'Nº de serie', 'N.° de serie', 'Número de serie'])(
  'matches %s to the serial',
  (header) => {
    expect(getHeadersByField('equipment', [header])).toEqual({ serial: [header] });
  },
);

test('ignores a currency after a header', () => {
  expect(getHeadersByField('part', ['Cost ($)', 'Precio (EUR)'])).toEqual({
    cost: ['Cost ($)'],
    price: ['Precio (EUR)'],
  });
});

test("takes a part's description as its name when there is no name column", () => {
  expect(getHeadersByField('part', ['Description'])).toEqual({ name: ['Description'] });
});

test('takes Name as the contact when there is a Company column', () => {
  expect(getHeadersByField('customer', ['Name', 'Company'])).toEqual({ name: ['Company'], contactName: ['Name'] });
});

test('puts the columns of an address in postal order', () => {
  expect(getHeadersByField('supplier', ['Country', 'Zip', 'Street', 'City'])).toEqual({
    address: ['Street', 'City', 'Zip', 'Country'],
  });
});

test("the user's mapping replaces the matched column", () => {
  const mapping = new Map([['asset tag', 'serial']]);

  expect(getHeadersByField('equipment', ['Serial', 'Asset Tag'], { mapping })).toEqual({ serial: ['Asset Tag'] });
});

test('the label of a custom field wins over an alias', () => {
  const customFieldDefinitions = [{ key: 'bin', label: 'Location', type: 'text' }];

  expect(getHeadersByField('part', ['Location'], { customFieldDefinitions })).toEqual({
    'customFields.bin': ['Location'],
  });
});
