import { CHANGE_EVENTS_PATH, UNAUTHENTICATED_CLOSE_CODE, type ServerMessage } from '@salon/api/change-events';
import { useQueryClient } from '@tanstack/react-query';
import ReconnectingWebSocket from 'partysocket/ws';
import { useEffect } from 'react';
import { useDependencies } from '../dependencies';
import { useSession } from '../session/session-context';
import { USER_REFRESH_KEY } from '../session/use-user-refresh';
import { subscribeToResume } from '../subscribe-to-resume';
import { ChangeRefetcher } from './change-refetcher';

const MIN_RECONNECTION_DELAY_MS = 1000;

/** Keeps the owner's queries current. The first element of a query key is the `resource` of its change events. */
export function useChangeEvents(): void {
  const { apiUrl, WebSocket } = useDependencies();
  const { api, sessionStore } = useSession();
  const queryClient = useQueryClient();

  useEffect(() => {
    const refetcher = new ChangeRefetcher(api, queryClient);
    const url = apiUrl.replace(/^http/, 'ws') + CHANGE_EVENTS_PATH;
    const socket = new ReconnectingWebSocket(url, [], { WebSocket, minReconnectionDelay: MIN_RECONNECTION_DELAY_MS });

    socket.onopen = () => socket.send(JSON.stringify({ accessToken: sessionStore.getSession()?.accessToken }));
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      const message = JSON.parse(data) as ServerMessage;
      if (message.type === 'changed') return refetcher.addEvent(message);
      // Any record may have changed before `ready`.
      void queryClient.invalidateQueries();
    };
    socket.onclose = ({ code }) => {
      // The refetch refreshes the access token for the next connection attempt.
      if (code === UNAUTHENTICATED_CLOSE_CODE) void queryClient.invalidateQueries({ queryKey: USER_REFRESH_KEY });
    };

    // The operating system drops a socket in the background or on a network change, often without a close event.
    const unsubscribe = subscribeToResume(() => socket.reconnect());

    return () => {
      unsubscribe();
      refetcher.stop();
      socket.close();
    };
  }, [apiUrl, WebSocket, api, sessionStore, queryClient]);
}
