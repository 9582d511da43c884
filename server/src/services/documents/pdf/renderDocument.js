import { buildStack } from './blocks.js';
import { PAGE_MARGIN } from './createTheme.js';
import { renderPdf } from './renderPdf.js';

const HEADING_WIDTH = 200;
const LOGO_SIZE = [150, 44];
const BAND_HEIGHT = 10;

function buildBand({ colors, pageSize }) {
  const accentWidth = 3 * PAGE_MARGIN;
  return {
    canvas: [
      { type: 'rect', x: 0, y: 0, w: pageSize.width, h: BAND_HEIGHT, color: colors.toolbar },
      { type: 'rect', x: pageSize.width - accentWidth, y: 0, w: accentWidth, h: BAND_HEIGHT, color: colors.accent },
    ],
  };
}

function buildLetterhead({ colors, contentWidth }, { company, logo, title, number }) {
  const companyLines = [
    logo && { image: logo.dataUrl, fit: LOGO_SIZE, marginBottom: 6 },
    { text: company.name, fontSize: 13, bold: true, color: colors.primary, marginTop: logo ? 0 : 5 },
    company.addressText && { text: company.addressText, style: 'caption' },
    company.phone && { text: company.phone, style: 'caption' },
  ];
  const headingLines = [
    { text: title, fontSize: 20, bold: true, color: colors.primary, lineHeight: 1.2 },
    { text: number, fontSize: 13, style: 'secondary' },
  ];
  return {
    columns: [
      buildStack(companyLines, { width: contentWidth - HEADING_WIDTH }),
      buildStack(headingLines, { width: HEADING_WIDTH, alignment: 'right' }),
    ],
  };
}

function buildFooter({ t }, documentName, pageNumber, pageCount) {
  return {
    columns: [documentName, { text: t('page', { pageNumber, pageCount }), alignment: 'right' }],
    style: 'caption',
    margin: [PAGE_MARGIN, 16, PAGE_MARGIN, 0],
  };
}

function buildDefinition(theme, heading, blocks) {
  const { colors, pageSize } = theme;
  const { company, title, number } = heading;
  const documentName = `${title} ${number}`;
  return {
    info: { title: documentName, author: company.name, creator: 'Wrenchbook' },
    language: company.language,
    pageSize: { ...pageSize },
    pageMargins: [PAGE_MARGIN, 40, PAGE_MARGIN, 52],
    defaultStyle: { fontSize: 9.5, lineHeight: 1.42, lineHeightMode: 'css', color: colors.text },
    styles: {
      secondary: { color: colors.textSecondary },
      caption: { fontSize: 8.5, color: colors.textSecondary },
      panelLabel: { fontSize: 8.5, bold: true, color: colors.primary, marginBottom: 3 },
      sectionTitle: { fontSize: 11.5, bold: true, color: colors.primary },
      value: { bold: true, alignment: 'right' },
    },
    background: () => buildBand(theme),
    footer: (pageNumber, pageCount) => buildFooter(theme, documentName, pageNumber, pageCount),
    content: [buildLetterhead(theme, heading), ...blocks.filter(Boolean)],
  };
}

/** Renders `blocks` under the letterhead of `heading` (`{ company, logo, title, number }`) as `{ fileName, bytes }`. */
export async function renderDocument(theme, heading, blocks) {
  // A number's prefix is free text, and can hold characters that file names cannot.
  const fileName = `${heading.title} ${heading.number.replace(/[^\p{L}\p{N}]+/gu, '-')}.pdf`;
  return { fileName, bytes: await renderPdf(buildDefinition(theme, heading, blocks)) };
}
