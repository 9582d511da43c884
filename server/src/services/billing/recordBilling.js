import { DomainError } from '@wrenchbook/domain/errors/DomainError.js';
import { buildCreate } from '@wrenchbook/domain/mutations/buildMutations.js';
import { validateMutation } from '@wrenchbook/domain/mutations/validateMutation.js';
import { assertActionAccess } from '@wrenchbook/domain/mutations/writeAccess.js';
import * as types from '@wrenchbook/domain/schemas/fieldTypes.js';
import { object } from 'yup';
import { applyAllOrThrow } from '../writes/applyMutations.js';
import { prefetchRows } from '../writes/prefetchRows.js';
import { runWriteTransaction } from '../writes/runWriteTransaction.js';
import { listBillingRows } from './readBilling.js';

const billedOrderSchema = types.defineObject({
  workOrderId: types.id.required(),
  laborDue: types.signedMoney.required(),
  partsDue: types.signedMoney.required(),
});

const hasDistinctOrders = (items) => new Set(items.map((item) => item?.workOrderId)).size === items.length;

export const billingSchema = object({
  invoiceReference: types.shortText.required(),
  workOrders: types
    .defineList(billedOrderSchema, 500)
    .test('required', 'is required', (items) => items.length > 0)
    .test('invalid', 'must name each work order once', hasDistinctOrders),
});

async function assertAmountsUnchanged({ db, unitOfWork, actor }, expectedOrders) {
  const { currency } = await unitOfWork.getRow('company', actor.companyId);
  const rows = await listBillingRows(
    db,
    expectedOrders.map((order) => order.workOrderId),
    currency,
  );
  const rowsById = new Map(rows.map((row) => [row.workOrderId, row]));
  const isStale = ({ workOrderId, laborDue, partsDue }) =>
    rowsById.get(workOrderId)?.laborDue !== laborDue || rowsById.get(workOrderId).partsDue !== partsDue;

  const workOrderIds = expectedOrders.filter(isStale).map((order) => order.workOrderId);
  if (workOrderIds.length === 0) return;
  throw new DomainError('billing_amount_changed', `the amounts due differ for work orders ${workOrderIds.join(', ')}`, {
    field: 'workOrders',
    details: { workOrderIds },
  });
}

/** Records the billing of all `workOrders`, or of none when an amount due is no longer the one that the user saw. */
export async function recordBilling(context, actor, { invoiceReference, workOrders }) {
  assertActionAccess(actor, { entity: 'billingRecord', action: 'create' });
  const mutations = workOrders.map(({ workOrderId, laborDue, partsDue }) =>
    validateMutation(
      buildCreate('billingRecord', { workOrderId, laborAmount: laborDue, partsAmount: partsDue, invoiceReference }),
    ),
  );
  await runWriteTransaction(context, actor, async (transaction) => {
    await assertAmountsUnchanged(transaction, workOrders);
    await prefetchRows(transaction.source, mutations);
    await applyAllOrThrow(transaction, mutations);
  });
  return { billedCount: mutations.length };
}
