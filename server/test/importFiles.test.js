import { setUpTestServer } from '../../test/support/setUpTestServer.js';
import { signUpCompany } from '../../test/support/testClients.js';
import { buildWorkbook, importFile, requestImport } from '../../test/support/testSpreadsheets.js';

const server = setUpTestServer();

/** Imports into a new company and returns `{ result, records }`, the records ordered by their key. */
async function importIntoNewCompany(collection, content, options) {
  const admin = await signUpCompany(server);
  const result = await importFile(admin, collection, content, options);
  const getKey = (record) => record.sku ?? record.serial ?? record.name;
  const records = (await admin.list(collection)).sort((first, second) => getKey(first).localeCompare(getKey(second)));
  return { result, records };
}

test.each([
  ['a clean file', 'sku,name,cost\nF1,Filter,12.5\nF2,"Belt, wide",3\n'],
  ['semicolons', 'sku;name;cost\nF1;Filter;12,5\nF2;Belt, wide;3'],
  ['tabs', 'sku\tname\tcost\nF1\tFilter\t12.5\nF2\tBelt, wide\t3'],
  ['a byte order mark', '\ufeff"sku",name,cost\nF1,Filter,12.5\nF2,"Belt, wide",3'],
  ['CR line ends', 'sku,name,cost\rF1,Filter,12.5\rF2,"Belt, wide",3\r'],
  ['CR LF line ends', 'sku,name,cost\r\nF1,Filter,12.5\r\nF2,"Belt, wide",3\r\n'],
  ['a title above the header', 'Parts, tools, supplies, 2027\n\nsku;name;cost\nF1;Filter;12.5\nF2;Belt, wide;3'],
  ['empty rows', '\nsku,name,cost\n\nF1,Filter,12.5\n,,\nF2,"Belt, wide",3\n\n'],
  ['header case and spaces', ' SKU , NAME ,Cost\n F1 , "Filter", 12.5\nF2,"Belt, wide",3'],
  ['Spanish headers', 'Código,Descripción,Costo\nF1,Filter,12.5\nF2,"Belt, wide",3'],
  ['a repeated header', 'sku,name,cost\nF1,Filter,12.5\nsku,name,cost\nF2,"Belt, wide",3'],
  [
    'a workbook',
    buildWorkbook({
      Sheet1: [['Parts'], [], ['sku', 'name', 'cost'], ['F1', 'Filter', 12.5], ['F2', 'Belt, wide', 3]],
    }),
  ],
])('reads %s', async (name, content) => {
  const { result, records } = await importIntoNewCompany('parts', content);

  expect(result.errors).toEqual([]);
  expect(records).toMatchObject([
    { sku: 'F1', name: 'Filter', cost: '12.50' },
    { sku: 'F2', name: 'Belt, wide', cost: '3.00' },
  ]);
});

test('reads the cost 1.234,50 as 1234.50', async () => {
  const { records } = await importIntoNewCompany('parts', 'sku;name;cost\nF1;Filter;1.234,50');

  expect(records).toMatchObject([{ cost: '1234.50' }]);
});

test('refuses the serial 1.23E+17, which the spreadsheet has shortened', async () => {
  const { result, records } = await importIntoNewCompany('equipment', 'serial\n1.23E+17');

  expect(result.errors).toMatchObject([
    { rowNumber: 2, field: 'serial', message: expect.stringContaining('shortened') },
  ]);
  expect(records).toEqual([]);
});

test('reads the dates and numbers of a workbook without asking for their format', async () => {
  const workbook = buildWorkbook({
    Sheet1: [
      ['Serial', 'Sale date'],
      [400123456789012, { serialDay: 46419 }],
    ],
  });

  const { records } = await importIntoNewCompany('equipment', workbook);

  expect(records).toMatchObject([{ serial: '400123456789012', saleDate: '2027-02-01' }]);
});

test('takes the sheet that is named for the collection', async () => {
  const workbook = buildWorkbook({ Customers: [['Name'], ['Harbor Market']], Vendors: [['Name'], ['Cascade']] });

  const { result, records } = await importIntoNewCompany('suppliers', workbook);

  expect(result.sheetName).toBe('Vendors');
  expect(records).toMatchObject([{ name: 'Cascade' }]);
});

test.each([
  ['an unquoted separator', 'F2,Motor,1,250.00,', 'extraCells'],
  ['totals', 'Total,,12.50,20', 'totalRow'],
  ['a ruler', '---,---,,', 'missingValue'],
  ['a NUL character', 'F\0,Motor,,', 'garbledText'],
])('refuses a row with %s', async (name, line, cause) => {
  const { result } = await importIntoNewCompany('parts', `sku,name,cost,price\nF1,Filter,12.50,20\n${line}`);

  expect(result).toMatchObject({ createdCount: 1, errors: [{ rowNumber: 3, cause }] });
});

describe('the format of a column', () => {
  const AMBIGUOUS_FILE = 'serial,Sale date\nA,01/02/2027';

  test('is settled by a value that fits only one, for each column on its own', async () => {
    const content = 'serial,sale date,warranty end\nA,01/02/2027,01/02/2027\nB,25/02/2027,02/25/2027';

    const { records } = await importIntoNewCompany('equipment', content);

    expect(records[0]).toMatchObject({ saleDate: '2027-02-01', warrantyEnd: '2027-01-02' });
  });

  test('is asked for when no value settles it', async () => {
    const { result, records } = await importIntoNewCompany('equipment', AMBIGUOUS_FILE);

    expect(result.columns[1]).toMatchObject({ isAmbiguous: true, formatOptions: ['dayFirst', 'monthFirst'] });
    expect(records).toEqual([]);
  });

  test('is asked for when values contradict each other', async () => {
    const { result } = await importIntoNewCompany('parts', 'sku;name;cost\nA;A;1.5\nB;B;2,5\nC;C;1.250');

    expect(result.errors).toMatchObject([{ rowNumber: 4, cause: 'ambiguousNumber', value: '1.250' }]);
  });

  test("follows the user's answer", async () => {
    const { records } = await importIntoNewCompany('equipment', AMBIGUOUS_FILE, {
      formats: { 'Sale date': 'dayFirst' },
    });

    expect(records).toMatchObject([{ saleDate: '2027-02-01' }]);
  });
});

describe('a whole file is refused', () => {
  let admin;

  beforeAll(async () => {
    admin = await signUpCompany(server);
  });

  test.each([
    ['notUtf8', 400, () => Buffer.from('name\nKälte Süd', 'latin1')],
    ['empty', 400, () => ''],
    ['empty', 400, () => 'name,email\n'],
    ['unbalancedQuote', 400, () => 'name\n"Harbor Market\nLinden Clinic'],
    ['unreadableWorkbook', 400, () => buildWorkbook({ Sheet1: [['name'], ['Harbor Market']] }).subarray(0, 300)],
    ['tooLarge', 413, () => Buffer.alloc(10 * 1024 * 1024 + 1, 'a')],
    ['tooManyRows', 413, () => `name${'\na'.repeat(50_001)}`],
    ['tooManyColumns', 413, () => `name${',a'.repeat(300)}\nb`],
  ])('as %s, with status %i', async (cause, status, buildContent) => {
    const response = await requestImport(admin, 'customers', buildContent());

    expect(response).toMatchObject({ status, body: { error: { field: 'file', details: { cause } } } });
  });

  test.each([
    ['a mapping to an unknown field', { mapping: { name: 'nickname' } }, 'mapping'],
    ['a mapping of an unknown header', { mapping: { nickname: 'notes' } }, 'mapping'],
    ['a mapping that is a list', { mapping: ['name'] }, 'mapping'],
    ['an unknown format', { formats: { name: 'roman' } }, 'formats'],
    ['a misspelled dryRun', { dryrun: true }, 'dryrun'],
  ])('for %s', async (name, options, field) => {
    const response = await requestImport(admin, 'customers', 'name\nHarbor Market', options);

    expect(response).toMatchObject({ status: 400, body: { error: { field } } });
  });
});
