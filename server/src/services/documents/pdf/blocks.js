// Columns have fixed widths, because pdfmake widens a `*` column beyond the page to fit a long word.

const CELL_GAP = 12;
const PANEL_PADDING = 12;
export const SECTION_GAP = 16;

/** Stacks those of `nodes` that are present. */
export function buildStack(nodes, options) {
  return { stack: nodes.filter(Boolean), ...options };
}

export function buildBoldText(text) {
  return text && { text, bold: true };
}

/** pdfmake wraps an overlong word in quadratic time, so a text that has one may break at any letter. */
export function buildFreeText(text) {
  return { text, wordBreak: /\S{1000}/.test(text) ? 'break-all' : 'normal' };
}

export function buildLabeledText(label, value) {
  return value && { text: [{ text: `${label}  `, style: 'secondary' }, value] };
}

export function buildIcon(iconPath, color) {
  return { svg: `<svg viewBox="0 0 24 24"><path d="${iconPath}" fill="${color}"/></svg>`, width: 12, marginTop: 1 };
}

/** A tinted row of equal columns. `panels` is `[{ label, lines }]`. */
export function buildPanels({ colors, contentWidth }, panels) {
  const getPadding = () => PANEL_PADDING;
  return {
    marginTop: SECTION_GAP,
    table: {
      widths: panels.map(() => contentWidth / panels.length - 2 * PANEL_PADDING),
      body: [panels.map(({ label, lines }) => buildStack([{ text: label, style: 'panelLabel' }, ...lines]))],
      dontBreakRows: true,
    },
    layout: {
      fillColor: () => colors.background,
      hLineWidth: () => 0,
      vLineWidth: () => 0,
      paddingLeft: getPadding,
      paddingRight: getPadding,
      paddingTop: getPadding,
      paddingBottom: getPadding,
    },
  };
}

/** A ruled table whose `header` row repeats on each page. One of `widths` is `*` and takes the remaining width. */
export function buildTable({ colors, contentWidth }, { widths, header, rows, hasRowLines = true, canSplitRows }) {
  const usedWidth = widths.filter((width) => width !== '*').reduce((total, width) => total + width + CELL_GAP, 0);

  function getLineWidth(lineIndex) {
    if (lineIndex === 1) return 1;
    return lineIndex > 1 && hasRowLines ? 0.5 : 0;
  }

  return {
    marginTop: SECTION_GAP,
    table: {
      widths: widths.map((width) => (width === '*' ? contentWidth - usedWidth : width)),
      body: [header, ...rows],
      headerRows: 1,
      keepWithHeaderRows: canSplitRows ? 0 : 1,
      dontBreakRows: !canSplitRows,
    },
    layout: {
      hLineWidth: getLineWidth,
      hLineColor: (lineIndex) => (lineIndex === 1 ? colors.primary : colors.border),
      vLineWidth: () => 0,
      paddingLeft: (columnIndex) => (columnIndex === 0 ? 0 : CELL_GAP),
      paddingRight: () => 0,
      paddingTop: () => 4,
      paddingBottom: () => 4,
    },
  };
}

/** A table headed by `title`, with `caption` above its last column. Returns null when there are no `rows`. */
export function buildSection(theme, { title, caption, ...table }) {
  if (table.rows.length === 0) return null;
  const header = table.widths.map(() => '');
  header[0] = { text: title, style: 'sectionTitle', colSpan: caption ? header.length - 1 : header.length };
  if (caption) header[header.length - 1] = { text: caption, style: 'caption', alignment: 'right', marginTop: 3.5 };
  return buildTable(theme, { ...table, header });
}
