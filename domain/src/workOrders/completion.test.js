import { setStatus, setUpWorkOrder } from '../../test/workOrderFixtures.js';

const buildBlockedError = (kind, label) => ({ code: 'completion_blocked', details: { blockers: [{ kind, label }] } });
const LEAK_QUESTIONNAIRE = { name: 'Safety', questions: [{ label: 'Leak found?', type: 'yesno', required: true }] };

test('completion needs a labor entry', async () => {
  const { worker, workOrderId } = await setUpWorkOrder();

  await expect(setStatus(worker, workOrderId, 'completed')).rejects.toMatchObject(buildBlockedError('labor', null));
});

test('an information request is completed without labor', async () => {
  const { worker, workOrderId } = await setUpWorkOrder({ type: 'information' });

  expect((await setStatus(worker, workOrderId, 'completed')).status).toBe('completed');
});

test('of the open tasks, only a required one blocks completion', async () => {
  const { admin, worker, workOrderId } = await setUpWorkOrder({ type: 'information' });
  await admin.create('workOrderTask', { workOrderId, label: 'Check pressure', required: true });
  await admin.create('workOrderTask', { workOrderId, label: 'Sweep' });

  const result = setStatus(worker, workOrderId, 'completed');

  await expect(result).rejects.toMatchObject(buildBlockedError('task', 'Check pressure'));
});

test('an unanswered required question blocks completion', async () => {
  const { admin, worker, workOrderId } = await setUpWorkOrder({ type: 'information' });
  await admin.create('questionnaireResponse', { workOrderId, ...LEAK_QUESTIONNAIRE });

  const result = setStatus(worker, workOrderId, 'completed');

  await expect(result).rejects.toMatchObject(buildBlockedError('question', 'Leak found?'));
});

test('false answers a required question', async () => {
  const { admin, worker, workOrderId } = await setUpWorkOrder({ type: 'information' });
  await admin.create('questionnaireResponse', { workOrderId, ...LEAK_QUESTIONNAIRE, answers: { leak_found: false } });

  expect((await setStatus(worker, workOrderId, 'completed')).status).toBe('completed');
});

test('an empty required custom field blocks completion', async () => {
  const { admin, worker, workOrderId } = await setUpWorkOrder({ type: 'information' });
  await admin.create('customFieldDef', { entity: 'workOrder', label: 'Permit', required: true });

  const result = setStatus(worker, workOrderId, 'completed');

  await expect(result).rejects.toMatchObject(buildBlockedError('customField', 'Permit'));
});

test('the completing update can itself fill a required custom field', async () => {
  const { admin, worker, workOrderId } = await setUpWorkOrder({ type: 'information' });
  await admin.create('customFieldDef', { entity: 'workOrder', label: 'Permit', required: true });

  const row = await worker.update('workOrder', workOrderId, { status: 'completed', customFields: { permit: 'P-7' } });

  expect(row.status).toBe('completed');
});
