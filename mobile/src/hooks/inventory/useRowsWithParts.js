import { useMemo } from 'react';
import { sortByText } from '#repositories/sortByText.js';
import { useDatabaseValue } from '../useRows.js';

/** Returns `[{ id, row, part }]` for `rows` that have a `partId`, by the part's name. */
export function useRowsWithParts(rows) {
  const parts = useDatabaseValue((database) => rows.map(({ partId }) => database.getRow('part', partId)));
  return useMemo(() => {
    const entries = rows.map((row, index) => ({ id: row.id, row, part: parts[index] })).filter(({ part }) => part);
    return sortByText(entries, ({ part }) => part.name);
  }, [rows, parts]);
}
