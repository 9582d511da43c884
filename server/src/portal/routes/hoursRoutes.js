import * as types from '@wrenchbook/domain/schemas/fieldTypes.js';
import { object } from 'yup';
import { getStatementPage, listHoursBanks } from '../../services/portal/hoursBanks.js';
import { renderPage } from '../rendering.js';

const querySchema = object({ bankId: types.id, page: types.defineInteger(1, 100_000).default(1).required() });

export function registerHoursRoutes(app, context) {
  app.get('/hours', { schema: { querystring: querySchema } }, async (request, reply) => {
    const { actor, query } = request;
    const banks = await listHoursBanks(context, actor, request.account.today);
    const selectedBank =
      banks.find((bank) => bank.id === query.bankId) ?? banks.find((bank) => bank.isCurrent) ?? banks[0];
    const statement = selectedBank && (await getStatementPage(context, actor, selectedBank.id, query.page));
    return renderPage(reply, 'hours', { banks, selectedBank, statement, pageNumber: query.page });
  });
}
