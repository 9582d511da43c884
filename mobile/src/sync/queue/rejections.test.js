import { omitSupersededFields } from './rejections.js';

const buildUpdate = (fields, rowId = 'row-1') => ({ entity: 'workOrder', action: 'update', rowId, fields });

describe('omitSupersededFields', () => {
  test('keeps a field that was changed later on another row', () => {
    const fields = omitSupersededFields(buildUpdate({ priority: 'high' }), [buildUpdate({ priority: 'low' }, 'row-2')]);

    expect(fields).toEqual({ priority: 'high' });
  });

  test('omits only the custom field keys that were changed later', () => {
    const mutation = buildUpdate({ customFields: { gate: '4411', floor: '2' } });

    const fields = omitSupersededFields(mutation, [buildUpdate({ customFields: { gate: '9000' } })]);

    expect(fields).toEqual({ customFields: { floor: '2' } });
  });

  test('omits the reason of a superseded status', () => {
    const mutation = buildUpdate({ status: 'on_hold', statusReason: 'Waiting for parts' });

    expect(omitSupersededFields(mutation, [buildUpdate({ status: 'in_progress' })])).toEqual({});
  });

  test('omits every field of a row that was deleted later', () => {
    const deletion = { action: 'delete', rowId: 'row-1', fields: {} };

    expect(omitSupersededFields(buildUpdate({ priority: 'high' }), [deletion])).toEqual({});
  });
});
