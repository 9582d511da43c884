import { useEffect, useMemo } from 'react';

function createLazyValue(buildValue) {
  let value;
  return function getValue() {
    value ??= buildValue();
    return value;
  };
}

/** Calls the memoized `prepareSearch` as soon as the list has been drawn, so that no keystroke waits for it. */
export function useSearchPreparation(prepareSearch) {
  useEffect(() => {
    const timeout = setTimeout(prepareSearch);
    return () => clearTimeout(timeout);
  }, [prepareSearch]);
}

/** Returns a function that gives the result of the memoized `buildIndex`, which runs once, after the list is drawn. */
export function useSearchIndex(buildIndex) {
  const getIndex = useMemo(() => createLazyValue(buildIndex), [buildIndex]);
  useSearchPreparation(getIndex);
  return getIndex;
}
