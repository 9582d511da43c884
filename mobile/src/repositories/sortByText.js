import { normalizeSearchText } from '@wrenchbook/domain/values/text.js';

const SORT_KEY_DIGIT_COUNT = 12;
const DIGIT_SEQUENCES = /\d+/g;

const padDigits = (digits) => digits.padStart(SORT_KEY_DIGIT_COUNT, '0');

function buildSortKey(text) {
  return normalizeSearchText(text).replace(DIGIT_SEQUENCES, padDigits);
}

function compareKeys(first, second) {
  if (first.key < second.key) return -1;
  return first.key === second.key ? 0 : 1;
}

/**
 * Returns `items` in alphabetical order, with numbers in numeric order: `Filter 2` before `Filter 19`.
 * Comparing prepared keys is much faster on Hermes than `localeCompare`.
 */
export function sortByText(items, getText = (item) => item.name) {
  return items
    .map((item) => ({ item, key: buildSortKey(getText(item)) }))
    .sort(compareKeys)
    .map(({ item }) => item);
}
