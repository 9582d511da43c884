import { applyMutations, parseSubmission } from '../writes/applyMutations.js';
import { assertKnownCursor, decodeCursor } from './cursor.js';

export function pushMutations(context, actor, inputs, cursorText) {
  const cursor = decodeCursor(cursorText);
  const submissions = inputs.map((input) => parseSubmission(actor, input));
  return applyMutations(context, actor, submissions, ({ db }) => assertKnownCursor(db, cursor));
}
