import { buildStatement } from '@wrenchbook/domain/hoursBanks/buildStatement.js';
import { filterUnexpiredBanks, getBankBalance, selectBank } from '@wrenchbook/domain/hoursBanks/hoursBankCharges.js';
import { serializeHours } from '@wrenchbook/domain/values/decimals.js';
import { compareByCreation } from '@wrenchbook/domain/values/sorting.js';
import { withRowReader } from '../rows/withRowReader.js';

const STATEMENT_PAGE_SIZE = 50;

/** Returns a portal user's banks with `balance`, `isExpired` and `isCurrent` (the one charged next); expired last. */
export async function listHoursBanks(context, actor, today) {
  const banks = await withRowReader(context, actor, (reader) =>
    reader.listRows('hoursBank', 'customerId', [actor.customerId]),
  );
  const unexpiredBanks = filterUnexpiredBanks(banks, today);
  const expiredBanks = banks.filter((bank) => !unexpiredBanks.includes(bank)).sort(compareByCreation);

  return [...unexpiredBanks, ...expiredBanks.reverse()].map((bank) => ({
    ...bank,
    balance: serializeHours(getBankBalance(bank)),
    isExpired: expiredBanks.includes(bank),
    isCurrent: bank === selectBank(unexpiredBanks),
  }));
}

/** Returns `{ lines, hasMore }` for page `pageNumber` (from 1) of a statement. Labor lines have their `workOrder`. */
export function getStatementPage(context, actor, bankId, pageNumber) {
  return withRowReader(context, actor, async (reader) => {
    const statement = buildStatement(
      await reader.getRow('hoursBank', bankId),
      await reader.listRows('hoursBankTopUp', 'hoursBankId', [bankId]),
      await reader.listRows('laborEntry', 'hoursBankId', [bankId]),
    );
    const endIndex = pageNumber * STATEMENT_PAGE_SIZE;
    const lines = statement.slice(endIndex - STATEMENT_PAGE_SIZE, endIndex);
    const workOrderIds = lines.map((line) => line.workOrderId);
    const workOrders = await reader.getRowsById('workOrder', workOrderIds);

    return {
      lines: lines.map((line) => ({ ...line, workOrder: workOrders.get(line.workOrderId) })),
      hasMore: statement.length > endIndex,
    };
  });
}
