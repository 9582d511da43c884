import {
  assertChoiceOptions,
  deriveKey,
  descriptorKey,
  descriptorOptions,
  hasValue,
} from '../customFields/typedValues.js';
import { createValidationError } from '../errors/DomainError.js';
import * as types from '../schemas/fieldTypes.js';

export const QUESTION_TYPES = ['text', 'number', 'yesno', 'choice'];

export const questionList = types.defineList(
  types.defineObject({
    key: descriptorKey,
    label: types.defineText(500).required(),
    type: types.defineEnum(QUESTION_TYPES).default('text').required(),
    options: descriptorOptions,
    required: types.flag,
  }),
  100,
);

/** Checks that keys are distinct and that choices have options, and gives a key to each question without one. */
export function normalizeQuestions(questions) {
  const usedKeys = questions.map((question) => question.key).filter(Boolean);
  if (new Set(usedKeys).size < usedKeys.length) {
    throw createValidationError('questions', 'invalid', 'must have distinct keys');
  }
  return questions.map((question, index) => {
    assertChoiceOptions(question, `questions[${index}].options`);
    const key = question.key ?? deriveKey(question.label, usedKeys);
    usedKeys.push(key);
    return { ...question, key };
  });
}

export function listMissingAnswers({ questions, answers }) {
  return questions.filter((question) => question.required && !hasValue(answers[question.key]));
}
