import { listOptionsSchema } from '../services/rows/parseListQuery.js';

export const PAGE_SIZE = 30;

/** The query string of a searchable list page. Other parameters, such as those that mail programs add, are dropped. */
export const searchQuerySchema = listOptionsSchema.pick(['q', 'cursor']).noUnknown();
