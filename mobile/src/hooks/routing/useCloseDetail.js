import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';
import { DetailPaneContext } from '#context/contexts.js';

/** Returns `closeDetail()`, which leaves a pushed detail screen. The detail pane of a split view has nothing to leave. */
export function useCloseDetail() {
  const navigation = useNavigation();
  const isDetailPane = useContext(DetailPaneContext);
  return function closeDetail() {
    if (!isDetailPane) navigation.goBack();
  };
}
