import { useEffect, useRef } from 'react';

/** Returns the `ref` for a RecordList that scrolls to its top whenever `resetKey` (its query and filters) changes. */
export function useScrollReset(resetKey) {
  const listRef = useRef(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return listRef;
}
