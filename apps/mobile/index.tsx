import './src/adapters/intl-polyfills';
import './src/adapters/message-event-polyfill';
import { registerRootComponent } from 'expo';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import SqliteStorage from 'expo-sqlite/kv-store';
import type { ReactNode } from 'react';
import { Linking, Share } from 'react-native';
import { nativeConnectivity } from './src/adapters/native-connectivity';
import { listNativeContacts } from './src/adapters/native-contacts';
import { showNativeDialog } from './src/adapters/native-dialog';
import { fetchWholeResponse } from './src/adapters/native-fetch';
import { deleteNativeSharedFiles, pickNativeFile, shareNativeFile } from './src/adapters/native-files';
import { nativeHaptics } from './src/adapters/native-haptics';
import { openNativeHostedPage } from './src/adapters/native-hosted-page';
import { NativePickerDialog } from './src/adapters/native-picker-dialog';
import { nativePush } from './src/adapters/native-push';
import { secureStorage } from './src/adapters/secure-storage';
import { AppRoot } from './src/app-root';
import type { AppDependencies } from './src/dependencies';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set to the origin of the server when the app is bundled');

const dependencies: AppDependencies = {
  apiUrl,
  fetch: fetchWholeResponse,
  WebSocket,
  secureStorage,
  storage: SqliteStorage,
  connectivity: nativeConnectivity,
  haptics: nativeHaptics,
  push: nativePush,
  hideSplashScreen: SplashScreen.hide,
  showDialog: showNativeDialog,
  PickerDialog: NativePickerDialog,
  copyText: setStringAsync,
  shareText: (message) => Share.share({ message }),
  shareFile: shareNativeFile,
  deleteSharedFiles: deleteNativeSharedFiles,
  pickFile: pickNativeFile,
  listContacts: listNativeContacts,
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
  openHostedPage: openNativeHostedPage,
  createUuid: randomUUID,
  getCurrentTime: () => new Date(),
  getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
};

function App(): ReactNode {
  return <AppRoot dependencies={dependencies} />;
}

// The app renders nothing until it has restored the session and the cache.
void SplashScreen.preventAutoHideAsync();
registerRootComponent(App);
