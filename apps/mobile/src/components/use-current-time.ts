import { SECOND_MS } from '@salon/domain/duration';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useDependencies } from '../dependencies';

const UPDATE_INTERVAL_MS = 30 * SECOND_MS;

/** Returns the device's time, updated twice a minute and when the app returns to the foreground. */
export function useCurrentTime(): Date {
  const { getCurrentTime } = useDependencies();
  const [currentTime, setCurrentTime] = useState(getCurrentTime);

  useEffect(() => {
    const updateTime = (): void => setCurrentTime(getCurrentTime());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribeFromFocus = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribeFromFocus();
    };
  }, [getCurrentTime]);

  return currentTime;
}
