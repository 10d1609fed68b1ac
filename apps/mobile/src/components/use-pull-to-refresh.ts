import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns the props for a `RefreshControl` or a list. The spinner shows for a pull, not for a background refetch. */
export function usePullToRefresh(refetch?: () => Promise<unknown>): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);

  function onRefresh(): void {
    // An offline refetch does not settle until the connection returns.
    if (!refetch || !onlineManager.isOnline()) return;
    setRefreshing(true);
    void refetch().finally(() => setRefreshing(false));
  }

  return { refreshing, onRefresh };
}
