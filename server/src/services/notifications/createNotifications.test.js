import { vi } from 'vitest';
import { createUnitOfWork } from '@wrenchbook/domain/mutations/createUnitOfWork.js';
import { createRowSource } from '../../repositories/createRowSource.js';
import { createNotifications } from './createNotifications.js';

test('runs no query for a write that notifies nobody', async () => {
  const db = { query: vi.fn() };
  const source = createRowSource(db);
  const actor = { id: 'user-1', companyId: 'company-1', role: 'technician' };
  const workOrder = { id: 'order-1', status: 'assigned', assigneeIds: ['user-1'], completedAt: null };
  const changes = [
    { entity: 'workOrder', row: { ...workOrder, status: 'in_progress' }, previousRow: workOrder },
    { entity: 'note', row: { workOrderId: 'order-1' }, previousRow: null },
    { entity: 'visit', row: { workOrderId: 'order-1', technicianId: 'user-1' }, previousRow: null },
  ];

  await createNotifications({ db, source, unitOfWork: createUnitOfWork(source), actor, outcomes: [] }, changes);

  expect(db.query).not.toHaveBeenCalled();
});
