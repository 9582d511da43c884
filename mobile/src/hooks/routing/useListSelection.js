import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useLayout } from '../useLayout.js';

/** Opens a list's row beside the list in a split view, and as the screen `routeName` otherwise. */
export function useListSelection(routeName, idParameter) {
  const navigation = useNavigation();
  const { isSplitView } = useLayout();
  const [selectedId, setSelectedId] = useState(null);

  const openRow = useCallback(
    (id) => (isSplitView ? setSelectedId(id) : navigation.navigate(routeName, { [idParameter]: id })),
    [isSplitView, navigation, routeName, idParameter],
  );
  return { selectedId: isSplitView ? selectedId : null, openRow };
}
