import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../dependencies';

export const nativeConnectivity: Connectivity = {
  // `isConnected` is null while unknown, and a request is then worth trying.
  subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
