import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useLayout } from '../useLayout.js';
import { useSession } from '../useSession.js';

/**
 * Opens a list's row beside the list in a split view, and as the screen `routeName` otherwise. When a rotation ends the
 * split view, the selected row of a list that `isVisible` stays open, as that screen.
 */
export function useListSelection(routeName, entity, { isVisible = true } = {}) {
  const navigation = useNavigation();
  const { isSplitView } = useLayout();
  const { database } = useSession().syncClient;
  const [selectedId, setSelectedId] = useState(null);

  const openRow = useCallback(
    (id) => {
      setSelectedId(isSplitView ? id : null);
      if (!isSplitView) navigation.navigate(routeName, { [`${entity}Id`]: id });
    },
    [isSplitView, navigation, routeName, entity],
  );
  useFocusEffect(
    useCallback(() => {
      if (isVisible && !isSplitView && database.getRow(entity, selectedId)) openRow(selectedId);
    }, [isVisible, isSplitView, database, entity, selectedId, openRow]),
  );
  return { selectedId: isSplitView ? selectedId : null, openRow };
}
