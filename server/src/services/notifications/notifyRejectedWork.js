import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { addNotification, getLocale, getWorkOrderTarget } from './addNotification.js';
import { listOfficeUsers } from './recipients.js';

const ERROR_CODES = ['work_order_closed', 'not_assigned'];

function buildNotification({ t }, writer, workOrder, rejections) {
  const values = { name: writer.name, number: workOrder.number };
  const entityLabels = new Set(rejections.map(({ mutation }) => t(`terms:entity.${mutation.entity}`)));
  const lines = [
    t('work_rejected.items', { items: [...entityLabels].join(', ') }),
    t(`work_rejected.${rejections.at(-1).error.code}`, values),
  ];
  return {
    kind: 'work_rejected',
    title: t('work_rejected.title', values),
    body: lines.join('\n'),
    target: getWorkOrderTarget(workOrder),
  };
}

/** Each file is its own request, so ten rejected photos would otherwise give ten equal notifications. */
async function hasUnreadDuplicate({ unitOfWork }, user, { title, body, target }) {
  const notifications = await unitOfWork.listRows('notification', { rowId: target.rowId });
  return notifications.some((row) => row.userId === user.id && !row.read && row.title === title && row.body === body);
}

/** Tells the office, once per work order, that a user's writes were rejected because it is closed or reassigned. */
export async function notifyRejectedWork(transaction) {
  const { source, unitOfWork, actor, outcomes } = transaction;
  const rejections = outcomes.filter(({ error }) => ERROR_CODES.includes(error?.code));
  if (rejections.length === 0 || !actor.id) return;

  const rejectionsByWorkOrder = groupBy(rejections, ({ error }) => error.details.workOrderId);
  const officeUsers = (await listOfficeUsers(transaction)).filter((user) => user.id !== actor.id);
  const writer = await unitOfWork.getRow('user', actor.id);
  await source.prefetchLists('notification', 'rowId', [...rejectionsByWorkOrder.keys()]);

  for (const [workOrderId, workOrderRejections] of rejectionsByWorkOrder) {
    const workOrder = await unitOfWork.getRow('workOrder', workOrderId);
    for (const user of officeUsers) {
      const locale = await getLocale(transaction, user);
      const notification = buildNotification(locale, writer, workOrder, workOrderRejections);
      if (!(await hasUnreadDuplicate(transaction, user, notification)))
        addNotification(transaction, user, notification);
    }
  }
}
