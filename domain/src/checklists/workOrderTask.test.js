import { toInstant } from '../../test/createTestCompany.js';
import { setUpWorkOrder } from '../../test/workOrderFixtures.js';
import { buildChecklistMutations } from './buildChecklistMutations.js';

async function setUpTask(fields) {
  const { admin, worker, workOrderId } = await setUpWorkOrder();
  const { id } = await admin.create('workOrderTask', { workOrderId, label: 'Check pressure', ...fields });
  return { admin, worker, id };
}

test('ticking a task records who did it and when', async () => {
  const { worker, id } = await setUpTask();

  const task = await worker.update('workOrderTask', id, { done: true }, { occurredAt: toInstant('09:00') });

  expect(task).toMatchObject({ doneBy: worker.id, doneAt: '2027-01-11T09:00:00.000Z' });
});

test('unticking a task clears who did it and when', async () => {
  const { worker, id } = await setUpTask({ done: true });

  expect(await worker.update('workOrderTask', id, { done: false })).toMatchObject({ doneBy: null, doneAt: null });
});

test.each([{ required: false }, { label: 'Nothing' }])(
  'a technician cannot set %j on a required task',
  async (fields) => {
    const { worker, id } = await setUpTask({ required: true });

    await expect(worker.update('workOrderTask', id, fields)).rejects.toMatchObject({ code: 'forbidden' });
  },
);

test('a technician cannot delete a required task', async () => {
  const { worker, id } = await setUpTask({ required: true });

  await expect(worker.delete('workOrderTask', id)).rejects.toMatchObject({ code: 'forbidden' });
});

test('the office deletes a required task', async () => {
  const { admin, id } = await setUpTask({ required: true });

  await admin.delete('workOrderTask', id);

  expect(admin.listRows('workOrderTask')).toEqual([]);
});

test("a checklist is copied onto a work order in its items' order", async () => {
  const { admin, worker, workOrderId } = await setUpWorkOrder();
  const items = [
    { label: 'Sweep', order: 2 },
    { label: 'Check pressure', order: 1, required: true },
  ];
  const template = await admin.create('checklistTemplate', { name: 'Tune-up', items });

  for (const mutation of buildChecklistMutations(template, workOrderId)) await worker.apply(mutation);

  expect(admin.listRows('workOrderTask')).toMatchObject([
    { label: 'Check pressure', required: true, sortIndex: 0, checklistName: 'Tune-up' },
    { label: 'Sweep', required: false, sortIndex: 1, checklistName: 'Tune-up' },
  ]);
});
