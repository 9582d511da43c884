import { isViewableImage } from '../attachments/isViewableImage.js';
import { hasValue } from '../customFields/typedValues.js';
import { serializeHours, serializeQuantity, sumDecimals } from '../values/decimals.js';
import { groupBy } from '../values/groupBy.js';
import { compareByCreation, compareStrings } from '../values/sorting.js';

/** A running timer has no `billableHours` yet. `endedAt` cannot decide this, since portal users do not get it. */
function listLabor(laborEntries, staffNames) {
  return laborEntries
    .filter((entry) => hasValue(entry.billableHours))
    .sort((first, second) => compareStrings(first.startedAt, second.startedAt) || compareStrings(first.id, second.id))
    .map(({ id, technicianId, startedAt, billableHours, description }) => ({
      id,
      technicianName: staffNames.get(technicianId) ?? null,
      startedAt,
      billableHours,
      description,
    }));
}

/** One line per part, whoever used it and whichever warehouse it came from. */
function listParts(partUsages) {
  const usagesByPart = groupBy([...partUsages].sort(compareByCreation), (usage) => usage.partId);
  return [...usagesByPart].map(([partId, usages]) => ({
    id: partId,
    name: usages[0].partName,
    unit: usages[0].partUnit,
    quantity: serializeQuantity(sumDecimals(usages.map((usage) => usage.quantity))),
  }));
}

function listTasks(tasks) {
  return [...tasks]
    .sort((first, second) => first.sortIndex - second.sortIndex || compareByCreation(first, second))
    .map(({ id, label, checklistName, done }) => ({ id, label, checklistName, done }));
}

function listAnswers({ questions, answers }) {
  return questions
    .filter(({ key }) => hasValue(answers[key]))
    .map(({ key, label, type }) => ({ key, label, type, value: answers[key] }));
}

function listQuestionnaires(responses) {
  return [...responses]
    .sort(compareByCreation)
    .map((response) => ({ id: response.id, name: response.name, answers: listAnswers(response) }))
    .filter(({ answers }) => answers.length > 0);
}

function listCustomerVisibleRows(rows) {
  return rows.filter((row) => row.isCustomerVisible).sort(compareByCreation);
}

function listNotes(notes, staffNames) {
  return listCustomerVisibleRows(notes).map(({ id, body, authorId, createdAt }) => ({
    id,
    body,
    createdAt,
    authorName: staffNames.get(authorId) ?? null,
    isFromCustomer: Boolean(authorId) && !staffNames.has(authorId),
  }));
}

function getFileGroup(attachment) {
  if (attachment.kind === 'signature') return 'signatures';
  return isViewableImage(attachment) ? 'photos' : 'documents';
}

function groupFiles(attachments) {
  const groups = { photos: [], documents: [], signatures: [] };
  for (const attachment of listCustomerVisibleRows(attachments)) {
    const { id, fileName, fileUrl, mime, sizeBytes, signerName, createdAt } = attachment;
    groups[getFileGroup(attachment)].push({ id, fileName, fileUrl, mime, sizeBytes, signerName, createdAt });
  }
  return groups;
}

/**
 * Builds what a customer sees of one work order, from its child rows and the company's `users`.
 * It reads only rows and fields that every role gets, so the result is the same whoever opens it.
 */
export function buildCustomerView(rows) {
  const { laborEntries, partUsages, tasks, questionnaireResponses, notes, attachments, users } = rows;
  // Subcontractors cannot read portal users, so only staff are named.
  const staffNames = new Map(users.filter((user) => user.role !== 'portal').map((user) => [user.id, user.name]));
  const labor = listLabor(laborEntries, staffNames);

  return {
    labor,
    billableHours: serializeHours(sumDecimals(labor.map((entry) => entry.billableHours))),
    parts: listParts(partUsages),
    tasks: listTasks(tasks),
    questionnaires: listQuestionnaires(questionnaireResponses),
    notes: listNotes(notes, staffNames),
    ...groupFiles(attachments),
  };
}
