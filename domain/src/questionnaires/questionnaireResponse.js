import { mergeTypedValues } from '../customFields/typedValues.js';
import { createForbiddenError, createRequiredError } from '../errors/DomainError.js';
import { defineEntity, FULL_ACCESS } from '../schemas/defineEntity.js';
import * as types from '../schemas/fieldTypes.js';
import { canRemoveItems } from '../workOrders/canRemoveItems.js';
import { authorizeWorkOrderChild } from '../workOrders/workOrderAccess.js';
import { normalizeQuestions, questionList } from './questions.js';

async function authorize(change) {
  const { actor, action, row } = change;
  await authorizeWorkOrderChild(change);
  if (action === 'delete' && !canRemoveItems(actor.role, row.questions)) {
    throw createForbiddenError(actor, 'remove a questionnaire with required questions');
  }
}

/** The phone sends the questions that it showed, so a template edit cannot invalidate answers given offline. */
async function copyTemplate({ unitOfWork, row, fields }) {
  if (fields.questions && row.name) return { name: row.name, questions: normalizeQuestions(row.questions) };
  const template = await unitOfWork.getRow('questionnaireTemplate', row.templateId);
  if (!template) throw createRequiredError('templateId');
  return { name: template.name, questions: template.questions };
}

async function deriveFields(change) {
  const { previousRow, fields } = change;
  const { name, questions } = previousRow ?? (await copyTemplate(change));
  const answers = mergeTypedValues(questions, previousRow?.answers, fields.answers ?? {}, 'answers');
  return { name, questions, answers };
}

export const questionnaireResponse = defineEntity({
  name: 'questionnaireResponse',
  fields: {
    workOrderId: types.defineReference('workOrder').required(),
    templateId: types.defineReference('questionnaireTemplate', 'clear'),
    name: types.shortText,
    questions: questionList,
    answers: types.valueMap,
  },
  createOnlyFields: ['workOrderId', 'templateId', 'name', 'questions'],
  writeAccess: { technician: FULL_ACCESS, subcontractor: { update: ['answers'] } },
  isWorkOrderChild: true,
  authorize,
  deriveFields,
});
