import { parseDecimal } from '@wrenchbook/domain/values/decimals.js';
import Big from 'big.js';

/** Returns typed `text` as a Big: zero while it is empty or not a number. */
export function parseTypedQuantity(text) {
  return parseDecimal(text ?? '') ?? new Big(0);
}
