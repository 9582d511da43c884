import { createColors } from '@wrenchbook/domain/branding/createColors.js';
import { createFormatters } from '../../../i18n/createFormatters.js';
import { getTranslator } from '../../../i18n/getTranslator.js';

// All lengths are in points.
export const PAGE_MARGIN = 44;

const LETTER = { width: 612, height: 792 };
const A4 = { width: 595.28, height: 841.89 };
/** The currencies of the countries that print on Letter paper. */
const LETTER_CURRENCIES = ['USD', 'CAD', 'MXN', 'CLP', 'COP', 'CRC', 'DOP', 'GTQ', 'PHP'];

/** Returns the paper, colors, language and formatters of a company's documents. */
export function createTheme(company) {
  const pageSize = LETTER_CURRENCIES.includes(company.currency) ? LETTER : A4;
  return {
    ...createFormatters(company),
    t: getTranslator(company.language, 'documents'),
    colors: createColors(company),
    pageSize,
    contentWidth: pageSize.width - 2 * PAGE_MARGIN,
  };
}
