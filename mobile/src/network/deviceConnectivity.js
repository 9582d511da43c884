import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

export const deviceConnectivity = {
  /** Returns the function that unsubscribes. */
  subscribe({ onNetworkChange, onForeground }) {
    // NetInfo would otherwise probe a third party's host. Sync itself shows whether the server is reachable.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    const unsubscribeFromNetwork = NetInfo.addEventListener((state) => onNetworkChange(state.isConnected !== false));
    const foregroundSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });

    return () => {
      unsubscribeFromNetwork();
      foregroundSubscription.remove();
    };
  },
};
