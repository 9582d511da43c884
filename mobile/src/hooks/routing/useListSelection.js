import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useLayout } from '../useLayout.js';

/**
 * Opens a list's row beside the list in a split view, and as the screen `routeName` otherwise. When a rotation ends the
 * split view, the selected row of a list that `isVisible` stays open, as that screen.
 */
export function useListSelection(routeName, idParameter, { isVisible = true } = {}) {
  const navigation = useNavigation();
  const { isSplitView } = useLayout();
  const [selectedId, setSelectedId] = useState(null);

  const openRow = useCallback(
    (id) => {
      setSelectedId(isSplitView ? id : null);
      if (!isSplitView) navigation.navigate(routeName, { [idParameter]: id });
    },
    [isSplitView, navigation, routeName, idParameter],
  );
  useFocusEffect(
    useCallback(() => {
      if (selectedId && isVisible && !isSplitView) openRow(selectedId);
    }, [selectedId, isVisible, isSplitView, openRow]),
  );
  return { selectedId: isSplitView ? selectedId : null, openRow };
}
