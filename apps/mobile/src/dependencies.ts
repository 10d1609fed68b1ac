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
  /** Resolves to the value of the chosen action, or to `null` when cancelled. */
  showDialog: <Value extends string>(options: DialogOptions<Value>) => Promise<Value | null>;
  PickerDialog: ComponentType<PickerDialogProps>;
  copyText: (text: string) => Promise<unknown>;
  shareText: (text: string) => Promise<unknown>;
  sharePngImage: (fileName: string, base64: string) => Promise<void>;
  shareCsvFile: (file: { filename: string; content: string }) => Promise<void>;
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
