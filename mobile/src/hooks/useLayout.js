import { useWindowDimensions } from 'react-native';
import { breakpoints } from '#themes/layout.js';

export function useLayout() {
  const { width, height } = useWindowDimensions();
  return {
    hasNavigationRail: width >= breakpoints.navigationRail,
    isSplitView: width >= breakpoints.splitView && width > height,
  };
}
