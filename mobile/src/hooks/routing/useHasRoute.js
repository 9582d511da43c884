import { useNavigation } from '@react-navigation/native';

/** Returns `hasRoute(name)`: whether the signed-in role may open that screen. */
export function useHasRoute() {
  let rootNavigation = useNavigation();
  while (rootNavigation.getParent()) rootNavigation = rootNavigation.getParent();
  return (name) => rootNavigation.getState().routeNames.includes(name);
}
