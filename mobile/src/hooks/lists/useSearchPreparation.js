import { useCallback, useEffect } from 'react';
import { getSearchText } from '#repositories/search.js';

const PREPARATION_DELAY_MS = 500;

/** Calls the memoized `cacheSearchTexts` shortly after a list appears, which keeps the first keystroke fast. */
export function useSearchPreparation(cacheSearchTexts) {
  useEffect(() => {
    const timeout = setTimeout(cacheSearchTexts, PREPARATION_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [cacheSearchTexts]);
}

export function useRowSearchPreparation(entity, rows) {
  useSearchPreparation(useCallback(() => rows.forEach((row) => getSearchText(entity, row)), [entity, rows]));
}
