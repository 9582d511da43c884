import { defineEntity } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { WORKER_ROLES } from '../users/roles.js';
import { normalizeQuestions, questionList } from './questions.js';

export const questionnaireTemplate = defineEntity({
  name: 'questionnaireTemplate',
  fields: { name: types.shortText.required(), questions: questionList, archivedAt: types.instant },
  readRoles: WORKER_ROLES,
  getSearchValues: (row) => [row.name],
  deriveFields: ({ row }) => ({ questions: normalizeQuestions(row.questions) }),
});
