import { useContext } from 'react';
import { OverlayContext } from '#context/contexts.js';

/**
 * Returns `showOverlay(Component, props)`, which shows a sheet or dialog above the screens. The component also gets
 * `onClose(result)`, and the returned promise resolves with that result: undefined when the user dismisses it.
 */
export function useOverlay() {
  return useContext(OverlayContext);
}
