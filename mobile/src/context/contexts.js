import { createContext } from 'react';

/** `{ adapters, sessionStore, preferencesStore, defaultServerUrl }` */
export const EnvironmentContext = createContext(null);

/** The result of `openSession`, or null while signed out. */
export const SessionContext = createContext(null);

/** The result of `createTheme`. */
export const AppThemeContext = createContext(null);

/** `showOverlay(Component, props)` */
export const OverlayContext = createContext(null);

/** True while a sheet or the camera covers the screens. */
export const HasOverlayContext = createContext(false);

/** True inside a bottom sheet. */
export const SheetContext = createContext(false);

/** True inside the detail pane of a split view. */
export const DetailPaneContext = createContext(false);

/** The height of the bottom safe area that a screen's content extends into, and must leave free at its end. */
export const BottomInsetContext = createContext(0);

/** The `saveDraft` functions of the mounted `useAutosave` inputs. */
export const AutosaveContext = createContext(new Set());
