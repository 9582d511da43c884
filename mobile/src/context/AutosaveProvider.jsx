import { useState } from 'react';
import { AutosaveContext } from './contexts.js';

/** Lets `useSaveDrafts` reach the `useAutosave` inputs of one screen. */
export function AutosaveProvider({ children }) {
  const [saveFunctions] = useState(() => new Set());
  return <AutosaveContext value={saveFunctions}>{children}</AutosaveContext>;
}
