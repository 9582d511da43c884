import { DomainError } from '../src/errors/DomainError.js';

/** Returns the error that `runAction` throws, or null. */
export function captureError(runAction) {
  try {
    runAction();
    return null;
  } catch (error) {
    return error;
  }
}

/** A rejection handler for random sequences of writes, where rules may refuse any of them. */
export function ignoreDomainError(error) {
  if (!(error instanceof DomainError)) throw error;
}
