// The browser preview: the phone app with stand-ins for what only a phone has.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { AppRoot } from '../src/app-root';
import type { AppDependencies } from '../src/dependencies';
import { browserConnectivity } from './stand-ins/browser-connectivity';
import { showBrowserDialog } from './stand-ins/browser-dialog';
import { downloadBrowserFile, pickBrowserFile } from './stand-ins/browser-files';
import { openBrowserHostedPage } from './stand-ins/browser-hosted-page';
import { BrowserPickerDialog } from './stand-ins/browser-picker-dialog';
import { browserPush } from './stand-ins/browser-push';
import { browserStorage } from './stand-ins/browser-storage';
import { sampleContacts } from './stand-ins/sample-contacts';
import { cancelClicksAfterDrags } from './stand-ins/browser-touch-cancellation';

const dependencies: AppDependencies = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
  fetch: (input, init) => fetch(input, init),
  WebSocket,
  secureStorage: browserStorage,
  storage: browserStorage,
  connectivity: browserConnectivity,
  haptics: { signalSelection: () => undefined, signalSuccess: () => undefined },
  push: browserPush,
  hideSplashScreen: () => undefined,
  showDialog: showBrowserDialog,
  PickerDialog: BrowserPickerDialog,
  copyText: (text) => navigator.clipboard.writeText(text),
  shareText: (message) => showBrowserDialog({ title: 'Share sheet', message, actions: [], cancelLabel: 'Close' }),
  shareFile: downloadBrowserFile,
  deleteSharedFiles: () => undefined,
  pickFile: pickBrowserFile,
  listContacts: () => Promise.resolve(sampleContacts),
  openSettings: () => showBrowserDialog({ title: 'System settings', actions: [], cancelLabel: 'Close' }),
  openUrl: (url) => Promise.resolve(window.open(url)),
  openHostedPage: openBrowserHostedPage,
  createUuid: () => crypto.randomUUID(),
  getCurrentTime: () => new Date(),
  getLanguageTags: () => [...navigator.languages],
};

function PreviewApp(): ReactNode {
  return <AppRoot dependencies={dependencies} />;
}

cancelClicksAfterDrags();
registerRootComponent(PreviewApp);
