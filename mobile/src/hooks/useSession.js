import { useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { SessionContext } from '#context/contexts.js';

/** Returns the result of `openSession`: `{ api, syncClient, user, triggerSync, ... }`. */
export function useSession() {
  return useContext(SessionContext);
}

/** Selects from the sync client's store. An array or object with the same items causes no render. */
export function useSyncStore(selector) {
  return useStore(useSession().syncClient.store, useShallow(selector));
}
