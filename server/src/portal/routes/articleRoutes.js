import { getArticleDetail } from '../../services/portal/getArticleDetail.js';
import { listRows } from '../../services/rows/readRows.js';
import { renderPage } from '../rendering.js';
import { PAGE_SIZE, searchQuerySchema } from '../searchQuery.js';

export function registerArticleRoutes(app, context) {
  app.get('/articles', { schema: { querystring: searchQuerySchema } }, async ({ actor, query }, reply) => {
    const page = await listRows(context, actor, 'article', { ...query, order: 'desc', limit: PAGE_SIZE });
    return renderPage(reply, 'articles', { page, query });
  });

  app.get('/articles/:id', async ({ actor, params }, reply) =>
    renderPage(reply, 'article', await getArticleDetail(context, actor, params.id)),
  );
}
