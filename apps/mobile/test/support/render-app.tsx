import { act, renderRouter } from 'expo-router/testing-library';
import { DependenciesContext } from '../../src/dependencies';
import { SessionStore } from '../../src/session/session-store';
import { createTestDevice } from './test-device';

/** Starts the real app at `url`, signed in when given a `session`. Pass the same `device` again to restart it. */
export async function renderApp({ url = '/', session = undefined, device = createTestDevice() } = {}) {
  if (session) await new SessionStore(device.dependencies.secureStorage).saveSession(session);

  const { unmount } = renderRouter('src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <DependenciesContext value={device.dependencies}>{children}</DependenciesContext>,
  });
  // renderRouter turns fake timers on, which would stall real requests.
  jest.useRealTimers();
  await act(() => Promise.resolve());

  return { device, closeApp: unmount };
}
