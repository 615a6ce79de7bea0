import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { apiUrl } from './address';

/** Makes queries refetch when the phone reconnects or the app returns to the foreground. */
export function watchConnectivity(): void {
  // By default netinfo asks Google whether the internet is reachable.
  NetInfo.configure({
    reachabilityUrl: apiUrl('/config'),
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.ok),
    useNativeReachability: false,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}
