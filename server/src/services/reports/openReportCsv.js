import { getTranslator } from '../../i18n/getTranslator.js';
import { streamQuery } from '../../repositories/exportQueries.js';
import { selectInOrder } from '../../repositories/reports/reportSql.js';
import { formatInstantCell, formatTextCell } from '../exports/csvCells.js';
import { openCsvDownload } from '../exports/openCsvDownload.js';
import { readReportScope } from './readReportScope.js';

const DECIMAL_COLUMNS = ['workedHours', 'billableHours', 'quantity', 'rate', 'unitPrice', 'cost', 'amount'];
const INSTANT_COLUMNS = ['startedAt', 'usedAt', 'createdAt', 'occurredAt'];
const ENUM_COLUMNS = ['status', 'priority', 'kind', 'billingType'];

function formatCell(name, value, { t, timeZone }) {
  if (value === null || typeof value === 'number' || DECIMAL_COLUMNS.includes(name) || name === 'dueDate') return value;
  if (typeof value === 'boolean') return value ? t('terms:yes') : null;
  if (INSTANT_COLUMNS.includes(name)) return formatInstantCell(value, timeZone);
  if (ENUM_COLUMNS.includes(name)) return t([`value.${value}`, `terms:value.${value}`]);
  return formatTextCell(value);
}

/** Opens the rows of `readRows(db)` as a CSV file with headers and values in the user's language. */
export function openTranslatedCsv(context, actor, scope, { fileNameKey, csvColumns, readRows }) {
  const t = getTranslator(scope.language, 'reports');
  const columns = csvColumns.map((name) => ({
    header: t([`column.${name}`, `terms:field.${name}`]),
    getCell: (row) => formatCell(name, row[name], { t, timeZone: scope.timeZone }),
  }));
  return openCsvDownload(context, actor, { fileName: `${t(fileNameKey)}-${scope.today}.csv`, columns, readRows });
}

export async function openReportCsv(context, actor, report, query) {
  const scope = await readReportScope(context, actor, query, report.filterNames);
  return openTranslatedCsv(context, actor, scope, {
    fileNameKey: `fileName.${report.name}`,
    csvColumns: report.csvColumns,
    readRows: (db) => report.listRows(db, scope),
  });
}

export async function openReportDetailsCsv(context, actor, report, query) {
  const scope = await readReportScope(context, actor, query, report.filterNames);
  const { selectRows, instantField, csvColumns } = report.details;
  return openTranslatedCsv(context, actor, scope, {
    fileNameKey: `detailsFileName.${report.name}`,
    csvColumns,
    readRows: (db) => streamQuery(db, selectInOrder(selectRows(scope).as('details'), instantField)),
  });
}
