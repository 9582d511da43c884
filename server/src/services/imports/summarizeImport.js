import { translateError } from '@wrenchbook/domain/errors/translateError.js';

const MAX_LISTED_ROWS = 100;
const MAX_LISTED_PROBLEMS = 1000;
const MAX_VALUE_LENGTH = 60;
const COUNTED_RELATED_ENTITIES = ['customer', 'branch', 'contact', 'supplier', 'warehouse'];

function getFieldLabel(t, field) {
  return field.label ?? t([`field.${field.name}`, `terms:field.${field.name}`]);
}

function listChoiceLabels(t, field) {
  const choices = Object.keys(field?.choices ?? {});
  return (field?.customKey ? choices : choices.map((choice) => t(`terms:value.${choice}`))).join(', ');
}

function describeProblem({ t, fields }, { matches, columns }, row, { field: fieldName, cause, error, otherRowNumber }) {
  const field = fields.find(({ name }) => name === fieldName);
  const columnIndexes = matches.find((match) => match.field === field)?.columnIndexes ?? [];
  const value = columnIndexes
    .map((index) => row.cells[index])
    .join(' ')
    .trim()
    .slice(0, MAX_VALUE_LENGTH);
  const text = error
    ? translateError(t, error)
    : t(`row.${cause}`, { value, otherRowNumber, choices: listChoiceLabels(t, field) });
  return {
    rowNumber: row.rowNumber,
    field: fieldName,
    header: columns[columnIndexes[0]]?.header ?? null,
    value,
    cause: cause ?? error.details?.rule ?? error.code,
    message: field ? `${getFieldLabel(t, field)}: ${text}` : text,
  };
}

function describeProblems(run, layout, outcomes, getProblems) {
  return outcomes
    .flatMap((row) => getProblems(row).map((problem) => ({ row, problem })))
    .slice(0, MAX_LISTED_PROBLEMS)
    .map(({ row, problem }) => describeProblem(run, layout, row, problem));
}

/** Returns `outcomes`, each with its `action`, and the number of other records that they create, by entity. */
function classifyOutcomes(mainEntity, outcomes) {
  const countedIds = new Set();
  const relatedCounts = {};
  const rows = outcomes.map((row) => {
    if (row.problems.length > 0) return { ...row, action: 'refused' };
    const newRecords = row.createdRecords.filter(({ id }) => !countedIds.has(id));
    for (const { entity, id } of newRecords) {
      countedIds.add(id);
      if (entity === mainEntity || !COUNTED_RELATED_ENTITIES.includes(entity)) continue;
      relatedCounts[entity] = (relatedCounts[entity] ?? 0) + 1;
    }
    if (newRecords.some(({ entity }) => entity === mainEntity)) return { ...row, action: 'created' };
    return { ...row, action: row.hasChanges ? 'updated' : 'unchanged' };
  });
  return { rows, relatedCounts };
}

/** Builds the response of an import from the `outcomes` of its rows, in the user's language. */
export function summarizeImport(run, table, layout, outcomes) {
  const { t, fields, keyName } = run;
  const sortedOutcomes = outcomes.toSorted((first, second) => first.rowNumber - second.rowNumber);
  const { rows, relatedCounts } = classifyOutcomes(run.importer.entity, sortedOutcomes);
  const listRows = (...actions) => rows.filter((row) => actions.includes(row.action));
  return {
    sheetName: table.sheetName,
    columns: layout.columns,
    fields: fields.map((field) => ({
      name: field.name,
      label: getFieldLabel(t, field),
      isRequired: field.name === keyName,
    })),
    missingFields: table.hasKey ? [] : [keyName],
    rowCount: table.rows.length,
    createdCount: listRows('created').length,
    updatedCount: listRows('updated').length,
    unchangedCount: listRows('unchanged').length,
    refusedCount: table.rows.length - listRows('created', 'updated', 'unchanged').length,
    relatedCounts,
    rows: listRows('created', 'updated')
      .slice(0, MAX_LISTED_ROWS)
      .map(({ rowNumber, values, action }) => ({ rowNumber, label: values[keyName], action })),
    errors: describeProblems(run, layout, rows, (row) => row.problems),
    warnings: describeProblems(run, layout, rows, (row) => row.warnings ?? []),
  };
}
