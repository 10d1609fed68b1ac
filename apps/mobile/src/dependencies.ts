import type { PushData } from '@salon/api/push-data';
import { createContext, type ComponentType } from 'react';
import { useRequiredContext } from '@salon/ui/use-required-context';

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state and on each change. Returns a function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export interface Haptics {
  signalSelection: () => void;
  signalSuccess: () => void;
}

export interface DialogOptions<Value extends string> {
  title: string;
  message?: string;
  /** At most two: an Android dialog has three buttons, and one of them cancels. */
  actions: { value: Value; label: string; isDestructive?: boolean }[];
  cancelLabel: string;
}

export interface PickerDialogProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` for a date, `HH:MM` for a time. */
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Can be called once. */
  readBytes: () => Promise<Uint8Array>;
}

export interface DeviceContact {
  id: string;
  name: string;
  phone: string | null;
  email: string | null;
}

export interface SharedFile {
  type: 'csv' | 'json' | 'png';
  filename: string;
  /** Base64 for `png`. */
  content: string;
}

/** With `denied`, only the system settings can grant it. */
export type PushPermission = 'granted' | 'requestable' | 'denied';

export interface PushNotifications {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<unknown>;
  /** Creates or renames the Android channel. The system settings show `name`. */
  createChannel: (name: string) => Promise<unknown>;
  /** Rejects where push is unavailable, as in Expo Go on Android. */
  getToken: () => Promise<string>;
  /** Reports pushes that arrive in the foreground. Returns a function that unsubscribes. */
  subscribeToArrivals: (listener: () => void) => () => void;
  /** Reports each tap once, including the one that started the app. Returns a function that unsubscribes. */
  subscribeToTaps: (listener: (data: PushData) => void) => () => void;
}

/** Everything that the app needs from the device. An entry point hands it to `AppRoot`. */
export interface AppDependencies {
  apiUrl: string;
  fetch: typeof fetch;
  WebSocket: typeof WebSocket;
  /** Encrypted by the operating system, for the session. */
  secureStorage: KeyValueStorage;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  haptics: Haptics;
  push: PushNotifications;
  hideSplashScreen: () => void;
  /** Resolves to the value of the chosen action, or to `null` when cancelled. */
  showDialog: <Value extends string>(options: DialogOptions<Value>) => Promise<Value | null>;
  PickerDialog: ComponentType<PickerDialogProps>;
  copyText: (text: string) => Promise<unknown>;
  shareText: (text: string) => Promise<unknown>;
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes the copies that `shareFile` leaves on the device. */
  deleteSharedFiles: () => void;
  /** Resolves to `null` when cancelled. */
  pickFile: () => Promise<PickedFile | null>;
  /** Asks for permission first, and resolves to `null` without it. */
  listContacts: () => Promise<DeviceContact[] | null>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<unknown>;
  /** Opens a URL in the app that handles it, such as the dialer or WhatsApp. */
  openUrl: (url: string) => Promise<unknown>;
  /** Shows a provider's page and resolves when the user is back. Only the server knows the outcome. */
  openHostedPage: (url: string) => Promise<void>;
  createUuid: () => string;
  getCurrentTime: () => Date;
  getLanguageTags: () => string[];
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  return useRequiredContext(DependenciesContext, 'DependenciesContext');
}
