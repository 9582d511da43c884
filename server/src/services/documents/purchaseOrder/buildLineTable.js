import { calculateLineAmount, sumDecimals } from '@wrenchbook/domain/values/decimals.js';
import { buildStack, buildTable, SECTION_GAP } from '../pdf/blocks.js';

function buildHeaderCell(text, alignment) {
  return { text, style: 'panelLabel', alignment, marginBottom: 0 };
}

function buildPartCells(theme, { part, supplierSku, qtyOrdered }) {
  return [
    supplierSku ? { text: supplierSku, bold: true } : { text: '–', style: 'secondary' },
    buildStack([part.name, { text: theme.t('order.ownSku', { sku: part.sku }), style: 'caption' }]),
    { text: theme.formatQuantityWithUnit(qtyOrdered, part.unit), style: 'value' },
  ];
}

function describePartTable(theme, lines) {
  const { t } = theme;
  return {
    widths: [96, '*', 60],
    header: [
      buildHeaderCell(t('order.supplierSku'), 'left'),
      buildHeaderCell(t('terms:entity.part'), 'left'),
      buildHeaderCell(t('terms:field.quantity'), 'right'),
    ],
    rows: lines.map((line) => buildPartCells(theme, line)),
  };
}

function addCostColumns({ t, formatMoney }, { widths, header, rows }, lines, currency) {
  const buildMoneyCell = (amount) => ({ text: formatMoney(amount, currency), alignment: 'right' });
  const amounts = lines.map((line) => calculateLineAmount(line.qtyOrdered, line.unitCost));
  const totalText = `${t('order.total')}   ${formatMoney(sumDecimals(amounts).toFixed(2), currency)}`;
  return {
    widths: [...widths, 70, 78],
    header: [
      ...header,
      buildHeaderCell(t('terms:field.unitCost'), 'right'),
      buildHeaderCell(t('order.amount'), 'right'),
    ],
    rows: [
      ...rows.map((cells, index) => [...cells, buildMoneyCell(lines[index].unitCost), buildMoneyCell(amounts[index])]),
      [{ text: totalText, style: 'sectionTitle', alignment: 'right', margin: [0, 3], colSpan: 5 }, '', '', '', ''],
    ],
  };
}

export function buildLineTable(theme, { lines, company, hasCosts }) {
  if (lines.length === 0) return { text: theme.t('order.noLines'), style: 'secondary', marginTop: SECTION_GAP };
  const partTable = describePartTable(theme, lines);
  return buildTable(theme, hasCosts ? addCostColumns(theme, partTable, lines, company.currency) : partTable);
}
