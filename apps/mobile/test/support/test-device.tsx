import { randomUUID } from 'node:crypto';
import { TextInput } from 'react-native';
import NodeWebSocket from 'ws';
import { createFakePush } from './fake-push';
import { getCurrentTime, server } from './server';

/** A phone whose storage survives app restarts. `dependencies` is what the entry point would hand in. */
export function createTestDevice(overrides = {}) {
  const network = createNetwork();
  const openDialogs = [];

  const dependencies = {
    apiUrl: server.url,
    fetch: network.fetch,
    WebSocket: NodeWebSocket,
    secureStorage: createMemoryStorage(),
    storage: createMemoryStorage(),
    connectivity: network,
    haptics: { signalSelection: jest.fn(), signalSuccess: jest.fn() },
    push: createFakePush(),
    hideSplashScreen: jest.fn(),
    showDialog: (options) => new Promise((resolve) => openDialogs.push({ ...options, resolve })),
    PickerDialog: ({ value, onConfirm }) => <TextInput aria-label="Picker" value={value} onChangeText={onConfirm} />,
    copyText: jest.fn().mockResolvedValue(undefined),
    shareText: jest.fn().mockResolvedValue(undefined),
    shareFile: jest.fn().mockResolvedValue(undefined),
    deleteSharedFiles: jest.fn(),
    pickFile: jest.fn().mockResolvedValue(null),
    listContacts: jest.fn().mockResolvedValue([]),
    openSettings: jest.fn().mockResolvedValue(undefined),
    openUrl: jest.fn().mockResolvedValue(undefined),
    openHostedPage: jest.fn().mockResolvedValue(undefined),
    createUuid: () => randomUUID(),
    getCurrentTime,
    getLanguageTags: () => ['en-US'],
    ...overrides,
  };
  return { dependencies, network, openDialogs };
}

function createMemoryStorage() {
  const entries = new Map<string, string>();
  return {
    entries,
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
  };
}

function createNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  return {
    fetch: (url, init) => (isOnline ? fetch(url, init) : Promise.reject(new TypeError('Network request failed'))),
    subscribe(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
    setOnline(value) {
      isOnline = value;
      for (const listener of listeners) listener(value);
    },
  };
}
