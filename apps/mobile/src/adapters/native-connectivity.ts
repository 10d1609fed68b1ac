import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../dependencies';

// On iOS, NetInfo would request a Google URL every minute to set `isInternetReachable`, which the app does not read.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeConnectivity: Connectivity = {
  // `isConnected` is null while unknown, and a request is then worth trying.
  subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
