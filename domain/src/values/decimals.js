import Big from 'big.js';

const PLAIN_DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;
const AMBIGUOUS_COMMA = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const GROUPED_PATTERNS = {
  '.': /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/,
  ',': /^[+-]?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/,
};

/** True for text such as `1,234`, where the comma can be a decimal mark or a group separator. */
export function isAmbiguousDecimal(text) {
  return AMBIGUOUS_COMMA.test(text.trim());
}

/** Parses text whose decimal mark is `decimalMark` ('.' or ','). Returns a Big, or null for any other text. */
export function parseDecimalWithMark(text, decimalMark) {
  const compactText = text
    .replace(/(\d)[\s'’](?=\d{3}(\D|$))/g, '$1')
    .replace('−', '-')
    .trim();
  const groupSeparator = decimalMark === '.' ? ',' : '.';
  if (compactText.includes(groupSeparator) && !GROUPED_PATTERNS[decimalMark].test(compactText)) return null;
  const plainText = compactText.replaceAll(groupSeparator, '').replace(',', '.');
  return PLAIN_DECIMAL.test(plainText) ? new Big(plainText.replace('+', '')) : null;
}

/** Parses text with either decimal mark. Returns a Big, or null for invalid or ambiguous text. */
export function parseDecimal(text) {
  if (isAmbiguousDecimal(text)) return null;
  return parseDecimalWithMark(text, '.') ?? parseDecimalWithMark(text, ',');
}

/** Returns the exact sum as a Big. Null and undefined count as zero. */
export function sumDecimals(values) {
  return values.reduce((total, value) => total.plus(value ?? 0), new Big(0));
}

/** Returns `quantity` × `unitPrice`, rounded half up to 0.01. */
export function calculateLineAmount(quantity, unitPrice) {
  return new Big(quantity ?? 0).times(unitPrice ?? 0).toFixed(2);
}

export function serializeHours(value) {
  return new Big(value).toFixed(2);
}

/** Up to three decimals, without trailing zeros. */
export function serializeQuantity(value) {
  return new Big(value).round(3).toFixed();
}

/** Two decimals, or up to four for a unit price such as 0.035 per foot. */
export function serializeMoney(value) {
  const amount = new Big(value).round(4);
  return amount.eq(amount.round(2)) ? amount.toFixed(2) : amount.toFixed();
}
