import { setTimeout as setNodeTimeout } from 'node:timers';
import { DEFAULT_TEST_TIME } from '@salon/server/test/factories';
import { configure } from '@testing-library/react-native';
import { setCurrentTime } from './server';

jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));

// Jest has no layout, so FlashList would render no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
}));

// expo-router's testing library installs this mock, which lacks useFrameCallback and resets shared values on each render.
jest.mock('react-native-reanimated/mock', () => {
  const { useState } = jest.requireActual('react');
  const reanimated = jest.requireActual('react-native-reanimated/mock');
  return {
    ...reanimated,
    useFrameCallback: () => undefined,
    useSharedValue: (initialValue) => useState(reanimated.useSharedValue(initialValue))[0],
  };
});

// Each Modal mounts this, and it sets state from a timer, outside act().
jest.mock('react-native/Libraries/LogBox/LogBoxNotificationContainer', () => ({
  __esModule: true,
  default: () => null,
}));

// React captures a stack trace for each element in development, and Jest raises the limit from 10 frames to 100.
Error.stackTraceLimit = 10;

// React reads this clock several times per component, and the preset's `jest.fn(Date.now)` would record every call.
performance.now = Date.now;

// The cache's 1 s throttle and a request's retry delay can outlast a test, and Jest gives a worker 500 ms to exit.
globalThis.setTimeout = (...parameters) => setNodeTimeout(...parameters).unref();

configure({ asyncUtilTimeout: 15_000 });

// Responses from the real server and real timers update the screen at any time, so no act() scope can contain them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

beforeEach(() => setCurrentTime(DEFAULT_TEST_TIME));
