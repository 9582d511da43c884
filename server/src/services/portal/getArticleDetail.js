import { compareByCreation } from '@wrenchbook/domain/values/sorting.js';
import { withRowReader } from '../rows/withRowReader.js';

export function getArticleDetail(context, actor, articleId) {
  return withRowReader(context, actor, async (reader) => {
    const article = await reader.getRow('article', articleId);
    const attachments = await reader.listRows('attachment', 'ownerId', [article.id]);
    return { article, attachments: attachments.sort(compareByCreation) };
  });
}
