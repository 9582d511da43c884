import { useContext } from 'react';
import { useStore } from 'zustand';
import { EnvironmentContext } from '#context/contexts.js';

export function useAdapters() {
  return useContext(EnvironmentContext).adapters;
}

export function useSessionStore(selector) {
  return useStore(useContext(EnvironmentContext).sessionStore, selector);
}

/** Returns `[value, setValue]` for one of the device's stored preferences. */
export function usePreference(name) {
  const { preferencesStore } = useContext(EnvironmentContext);
  const value = useStore(preferencesStore, (preferences) => preferences[name]);
  return [value, (nextValue) => preferencesStore.setState({ [name]: nextValue })];
}

/** The address to sign in at: the one that the user chose, else the build's. */
export function useServerUrl() {
  const { defaultServerUrl } = useContext(EnvironmentContext);
  const [serverUrl, setServerUrl] = usePreference('serverUrl');
  return [serverUrl ?? defaultServerUrl ?? null, setServerUrl];
}
