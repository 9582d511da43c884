import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns `openRecord(id)`, which pushes the screen `routeName` and keeps its identity between renders. */
export function useOpenRecord(routeName, idParameter) {
  const navigation = useNavigation();
  return useCallback((id) => navigation.push(routeName, { [idParameter]: id }), [navigation, routeName, idParameter]);
}
