import { focusManager, onlineManager } from '@tanstack/react-query';

/** Calls `listener` when the app returns to the foreground or reconnects. Returns a function that unsubscribes. */
export function subscribeToResume(listener: () => void): () => void {
  const notifyIfActive = (isActive: boolean): void => (isActive ? listener() : undefined);
  const unsubscribeFromFocus = focusManager.subscribe(notifyIfActive);
  const unsubscribeFromConnectivity = onlineManager.subscribe(notifyIfActive);
  return () => {
    unsubscribeFromFocus();
    unsubscribeFromConnectivity();
  };
}
