import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';

export const ARTICLE_AUDIENCES = ['staff', 'subcontractors', 'everyone'];

export const article = defineEntity({
  name: 'article',
  fields: {
    title: types.shortText.required(),
    body: types.defineText(50_000),
    tags: types.defineSet(types.defineText(50), 20),
    audience: types.defineEnum(ARTICLE_AUDIENCES).default('staff').required(),
  },
  visibilityFields: ['audience'],
  attachmentOwnerType: 'article',
  getSearchValues: (row) => [row.title, row.tags, row.body],
});
