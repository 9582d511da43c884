import { captureError } from '../../test/domainErrors.js';
import { buildCreate } from './buildMutations.js';
import { validateMutation } from './validateMutation.js';

test.each([
  ['a missing required field', 'customer', {}, 'name'],
  ['a blank required field', 'customer', { name: '  ' }, 'name'],
  ['an unknown field', 'customer', { name: 'Harbor', nickname: 'H' }, 'nickname'],
  ['a computed field', 'workOrder', { description: 'Leak', number: 'WO-9' }, 'number'],
  ['an invalid list item', 'checklistTemplate', { name: 'Tune-up', items: [{ label: 'Oil' }, {}] }, 'items[1].label'],
])('a create with %s names the field', (_, entity, fields, field) => {
  const error = captureError(() => validateMutation(buildCreate(entity, fields)));

  expect(error).toMatchObject({ code: 'validation_failed', field });
});

test.each([
  ['id', 7],
  ['entity', 'constructor'],
  ['action', 'upsert'],
  ['rowId', 'row-1'],
  ['fields', []],
  ['baseFields', 'name'],
  ['baseVersion', 1.5],
  ['occurredAt', 'yesterday'],
])('an envelope with an invalid %s is refused', (field, value) => {
  const mutation = { ...buildCreate('customer', { name: 'Harbor' }), [field]: value };

  expect(captureError(() => validateMutation(mutation))).toMatchObject({ code: 'validation_failed', field });
});

test('a create omits blank fields, so that they take their defaults', () => {
  const { fields } = validateMutation(buildCreate('part', { sku: 'F1', name: 'Filter', cost: ' ', price: null }));

  expect(fields).toEqual({ sku: 'F1', name: 'Filter' });
});

test('an update cannot clear a required field', () => {
  const mutation = { ...buildCreate('customer', { name: null }), action: 'update' };

  expect(captureError(() => validateMutation(mutation))).toMatchObject({
    field: 'name',
    details: { rule: 'required' },
  });
});

test('assignedFields from a client are dropped', () => {
  const mutation = { ...buildCreate('workOrder', { description: 'Leak' }), assignedFields: { number: 'WO-9' } };

  expect(validateMutation(mutation)).not.toHaveProperty('assignedFields');
});
