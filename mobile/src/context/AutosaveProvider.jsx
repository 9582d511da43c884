import { createContext, useState } from 'react';

/** The `saveDraft` functions of the mounted `useAutosave` inputs. */
export const AutosaveContext = createContext(new Set());

/** Lets `useSaveDrafts` reach the `useAutosave` inputs of one screen. */
export function AutosaveProvider({ children }) {
  const [saveFunctions] = useState(() => new Set());
  return <AutosaveContext value={saveFunctions}>{children}</AutosaveContext>;
}
