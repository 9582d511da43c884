import { useEffect } from 'react';
import { getSearchText } from '#repositories/search.js';

const PREPARATION_DELAY_MS = 500;

/** Caches the search texts of `rows` shortly after their list appears, which keeps the first keystroke fast. */
export function useSearchPreparation(entity, rows) {
  useEffect(() => {
    const timeout = setTimeout(() => rows.forEach((row) => getSearchText(entity, row)), PREPARATION_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [entity, rows]);
}
