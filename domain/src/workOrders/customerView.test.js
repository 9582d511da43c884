import { serializeRow } from '../mutations/serializeRow.js';
import { buildCustomerView } from './customerView.js';

const MORNING = '2027-01-11T09:00:00.000Z';
const NOON = '2027-01-11T12:00:00.000Z';
const TECHNICIAN = { id: 'marco', name: 'Marco Ortiz', role: 'technician' };
const PORTAL_USER = { id: 'dana', name: 'Dana Whitlock', role: 'portal' };

function buildView(rows) {
  const noRows = {
    laborEntries: [],
    partUsages: [],
    tasks: [],
    questionnaireResponses: [],
    notes: [],
    attachments: [],
  };
  return buildCustomerView({ ...noRows, users: [TECHNICIAN, PORTAL_USER], ...rows });
}

function listIds(rows) {
  return rows.map((row) => row.id);
}

test.each(['admin', 'subcontractor', 'portal'])('labor read as %s has no rate, end time or worked hours', (role) => {
  const visibleFields = { id: 'a', startedAt: MORNING, billableHours: '2.00', description: 'Replaced the fan' };
  const entry = { ...visibleFields, technicianId: 'marco', endedAt: NOON, workedHours: '3.00', rate: '95.00' };

  const { labor } = buildView({ laborEntries: [serializeRow('laborEntry', entry, role)] });

  expect(labor).toEqual([{ ...visibleFields, technicianName: 'Marco Ortiz' }]);
});

test('adds billable hours exactly', () => {
  const view = buildView({ laborEntries: [{ billableHours: '0.10' }, { billableHours: '0.20' }] });

  expect(view.billableHours).toBe('0.30');
});

test('leaves out a running timer', () => {
  expect(buildView({ laborEntries: [{ startedAt: MORNING, billableHours: null }] }).labor).toEqual([]);
});

test('orders labor by its start', () => {
  const laborEntries = [
    { id: 'a', startedAt: NOON, billableHours: '1.00' },
    { id: 'b', startedAt: MORNING, billableHours: '1.00' },
  ];

  expect(listIds(buildView({ laborEntries }).labor)).toEqual(['b', 'a']);
});

test('merges the usages of a part into one line without prices', () => {
  const usage = { partId: 'gas', partName: 'Refrigerant', partUnit: 'lb', unitPrice: '30.00', unitCost: '12.00' };

  const { parts } = buildView({ partUsages: ['1.5', '2'].map((quantity) => ({ ...usage, quantity })) });

  expect(parts).toEqual([{ id: 'gas', name: 'Refrigerant', unit: 'lb', quantity: '3.5' }]);
});

test('orders tasks by sortIndex without changing its input', () => {
  const tasks = Object.freeze([
    { id: 'a', sortIndex: 10 },
    { id: 'b', sortIndex: 2 },
  ]);

  expect(listIds(buildView({ tasks }).tasks)).toEqual(['b', 'a']);
});

test('keeps the answer "no" and leaves out unanswered questions', () => {
  const questions = [
    { key: 'leak', label: 'Leak found?', type: 'yesno' },
    { key: 'advice', label: 'Advice', type: 'text' },
  ];

  const view = buildView({ questionnaireResponses: [{ name: 'Readings', questions, answers: { leak: false } }] });

  expect(view.questionnaires[0].answers).toEqual([{ key: 'leak', label: 'Leak found?', type: 'yesno', value: false }]);
});

test('leaves out internal notes and files', () => {
  const view = buildView({
    notes: [{ body: 'Gate code 4411', isCustomerVisible: false }],
    attachments: [{ kind: 'photo', mime: 'image/jpeg', isCustomerVisible: false }],
  });

  expect(view).toMatchObject({ notes: [], photos: [], documents: [] });
});

test.each([
  ['readable', [PORTAL_USER]],
  ['not readable', []],
])('attributes a note to the customer when its portal user is %s', (title, users) => {
  const { notes } = buildView({ users, notes: [{ authorId: 'dana', isCustomerVisible: true }] });

  expect(notes).toMatchObject([{ authorName: null, isFromCustomer: true }]);
});

test.each([
  ['photo', 'image/jpeg', 'photos'],
  ['document', 'image/png', 'photos'],
  ['photo', 'image/heic', 'documents'],
  ['signature', 'image/png', 'signatures'],
])('lists a %s of type %s under %s', (kind, mime, group) => {
  const view = buildView({ attachments: [{ id: 'a', kind, mime, isCustomerVisible: true }] });

  expect(listIds(view[group])).toEqual(['a']);
});
