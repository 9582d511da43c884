import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useOverlay } from '#hooks/useOverlay.js';
import { DiscardSheet } from './DiscardSheet.jsx';

/** While `isDirty`, asks before any way of leaving the screen, unless `hasUnsavedChanges()` is false by then. */
export function DiscardGuard({ isDirty, hasUnsavedChanges }) {
  const navigation = useNavigation();
  const showOverlay = useOverlay();
  usePreventRemove(isDirty, async ({ data }) => {
    if (!hasUnsavedChanges() || (await showOverlay(DiscardSheet))) navigation.dispatch(data.action);
  });
  return null;
}
