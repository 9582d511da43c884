import { createTestCompany } from '../../test/createTestCompany.js';

async function setUpDefinition(fields) {
  const admin = await createTestCompany();
  const definition = await admin.create('customFieldDef', { entity: 'customer', label: 'Extra', ...fields });
  const createCustomer = (customFields) => admin.create('customer', { name: 'Harbor Market', customFields });
  return { admin, definition, createCustomer };
}

test.each([
  ['text', ' Gate 4 ', 'Gate 4'],
  ['number', '-2,5', '-2.5'],
  ['date', '2027-03-01', '2027-03-01'],
  ['bool', false, false],
  ['choice', 'Gold', 'Gold'],
])('a %s field stores %j as %j', async (type, input, expected) => {
  const { createCustomer } = await setUpDefinition({ type, options: ['Gold'] });

  expect((await createCustomer({ extra: input })).customFields).toEqual({ extra: expected });
});

test.each([
  ['text', { nested: true }],
  ['number', 'many'],
  ['date', '2027-02-30'],
  ['bool', 'maybe'],
  ['choice', 'Silver'],
])('a %s field refuses %j', async (type, input) => {
  const { createCustomer } = await setUpDefinition({ type, options: ['Gold'] });

  await expect(createCustomer({ extra: input })).rejects.toMatchObject({ field: 'customFields.extra' });
});

test.each(['text', 'number', 'date', 'bool', 'choice'])('a %s field reads empty text as no value', async (type) => {
  const { createCustomer } = await setUpDefinition({ type, options: ['Gold'] });

  expect((await createCustomer({ extra: '' })).customFields).toEqual({});
});

test("another entity's key is refused", async () => {
  const { createCustomer } = await setUpDefinition({ entity: 'part' });

  await expect(createCustomer({ extra: 'x' })).rejects.toMatchObject({ field: 'customFields.extra' });
});

test('null removes a stored value', async () => {
  const { admin, createCustomer } = await setUpDefinition();
  const { id } = await createCustomer({ extra: 'Gate 4' });

  expect((await admin.update('customer', id, { customFields: { extra: null } })).customFields).toEqual({});
});

test('a required field does not block a write without it', async () => {
  const { createCustomer } = await setUpDefinition({ required: true });

  expect((await createCustomer()).customFields).toEqual({});
});

test('the value of a deleted definition survives an edit of another key', async () => {
  const { admin, definition, createCustomer } = await setUpDefinition();
  await admin.create('customFieldDef', { entity: 'customer', label: 'Floor' });
  const { id } = await createCustomer({ extra: 'Gate 4' });
  await admin.delete('customFieldDef', definition.id);

  const customer = await admin.update('customer', id, { customFields: { floor: 'B' } });

  expect(customer.customFields).toEqual({ extra: 'Gate 4', floor: 'B' });
});

test('a key is unique per entity', async () => {
  const { admin } = await setUpDefinition({ key: 'extra' });

  const result = admin.create('customFieldDef', { entity: 'customer', key: 'extra', label: 'Other' });

  await expect(result).rejects.toMatchObject({ code: 'duplicate_custom_field' });
});

test.each([
  ['Año de compra', 'ano_de_compra'],
  ['Давление', 'field'],
  ['Constructor', 'constructor_2'],
])('the label %j gives the key %s', async (label, expectedKey) => {
  const { definition } = await setUpDefinition({ label });

  expect(definition.key).toBe(expectedKey);
});
