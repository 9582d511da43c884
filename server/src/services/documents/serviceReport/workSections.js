import { mdiCheckCircle, mdiCircleOutline } from '@mdi/js';
import { groupBy } from '@wrenchbook/domain/values/groupBy.js';
import { buildFreeText, buildIcon, buildSection, buildStack } from '../pdf/blocks.js';

const BYLINE_WIDTH = 96;
const NUMBER_WIDTH = 84;
const LONG_TEXT_LENGTH = 600;
const LONG_TEXT_LINE_COUNT = 10;

/** Moving a long text to the next page whole would leave much of a page empty. */
function isLongText(text) {
  return text.length > LONG_TEXT_LENGTH || text.split('\n').length > LONG_TEXT_LINE_COUNT;
}

function buildByline({ formatInstantDate }, instant, name) {
  return buildStack([formatInstantDate(instant), name && { text: name, style: 'caption' }]);
}

function buildLaborSection(theme, { labor, billableHours }) {
  const { t, formatHours } = theme;
  const title = t('report.workPerformed');
  if (labor.length === 0) {
    return buildSection(theme, { title, widths: ['*'], rows: [[{ text: t('report.noWork'), style: 'secondary' }]] });
  }

  const formatDuration = (hours) => t('report.hours', { hours: formatHours(hours) });
  const entryRows = labor.map((entry) => [
    buildByline(theme, entry.startedAt, entry.technicianName),
    buildFreeText(entry.description ?? ''),
    { text: formatDuration(entry.billableHours), alignment: 'right' },
  ]);
  const totalRow = [
    '',
    { text: t('report.totalHours'), style: 'value' },
    { text: formatDuration(billableHours), style: 'value' },
  ];
  return buildSection(theme, {
    title,
    caption: t('terms:field.billableHours'),
    widths: [BYLINE_WIDTH, '*', NUMBER_WIDTH],
    rows: [...entryRows, totalRow],
    canSplitRows: labor.some((entry) => isLongText(entry.description ?? '')),
  });
}

function buildPartSection(theme, parts) {
  return buildSection(theme, {
    title: theme.t('report.parts'),
    caption: theme.t('terms:field.quantity'),
    widths: ['*', NUMBER_WIDTH],
    rows: parts.map(({ name, quantity, unit }) => [
      name,
      { text: theme.formatQuantityWithUnit(quantity, unit), style: 'value' },
    ]),
  });
}

function buildTaskRow({ t, colors }, { label, done }) {
  if (done) return [buildIcon(mdiCheckCircle, colors.tones.success.text), label, ''];
  const statusCell = { text: t('report.notDone'), style: 'secondary', alignment: 'right' };
  return [buildIcon(mdiCircleOutline, colors.outline), label, statusCell];
}

function buildTaskSection(theme, checklistName, tasks) {
  const doneCount = tasks.filter((task) => task.done).length;
  return buildSection(theme, {
    title: checklistName ?? theme.t('report.tasks'),
    caption: theme.t('report.taskProgress', { doneCount, taskCount: tasks.length }),
    widths: [7, '*', NUMBER_WIDTH],
    rows: tasks.map((task) => buildTaskRow(theme, task)),
  });
}

function buildQuestionnaireSection(theme, { name, answers }) {
  return buildSection(theme, {
    title: name,
    widths: ['*', theme.contentWidth / 2],
    rows: answers.map((answer) => [{ text: answer.label, style: 'secondary' }, theme.formatAnswer(answer)]),
  });
}

function buildNoteSection(theme, notes) {
  const getAuthor = (note) => (note.isFromCustomer ? theme.t('terms:entity.customer') : note.authorName);
  return buildSection(theme, {
    title: theme.t('report.notes'),
    widths: [BYLINE_WIDTH, '*'],
    rows: notes.map((note) => [buildByline(theme, note.createdAt, getAuthor(note)), buildFreeText(note.body)]),
    canSplitRows: notes.some((note) => isLongText(note.body)),
  });
}

/** The text sections of a customer view. */
export function buildWorkSections(theme, view) {
  const checklists = [...groupBy(view.tasks, (task) => task.checklistName)];
  return [
    buildLaborSection(theme, view),
    buildPartSection(theme, view.parts),
    ...checklists.map(([checklistName, tasks]) => buildTaskSection(theme, checklistName, tasks)),
    ...view.questionnaires.map((questionnaire) => buildQuestionnaireSection(theme, questionnaire)),
    buildNoteSection(theme, view.notes),
  ];
}
