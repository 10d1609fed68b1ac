import { CHANGE_EVENTS_PATH, UNAUTHENTICATED_CLOSE_CODE, type ServerMessage } from '@salon/api/change-events';
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import ReconnectingWebSocket from 'partysocket/ws';
import { useEffect } from 'react';
import { useDependencies } from '../dependencies';
import { useSession } from '../session/session-context';

const MIN_RECONNECTION_DELAY_MS = 1000;

/** Keeps the owner's queries current. The first element of a query key is the `resource` of its change events. */
export function useChangeEvents(): void {
  const { apiUrl, WebSocket } = useDependencies();
  const { sessionStore } = useSession();
  const queryClient = useQueryClient();

  useEffect(() => {
    const url = apiUrl.replace(/^http/, 'ws') + CHANGE_EVENTS_PATH;
    const socket = new ReconnectingWebSocket(url, [], { WebSocket, minReconnectionDelay: MIN_RECONNECTION_DELAY_MS });

    socket.onopen = () => socket.send(JSON.stringify({ accessToken: sessionStore.getSession()?.accessToken }));
    socket.onmessage = ({ data }: MessageEvent<string>) => {
      const message = JSON.parse(data) as ServerMessage;
      // Any record may have changed before `ready`.
      void queryClient.invalidateQueries({ queryKey: message.type === 'ready' ? [] : [message.resource] });
    };
    socket.onclose = ({ code }) => {
      // The refetch refreshes the access token for the next connection attempt.
      if (code === UNAUTHENTICATED_CLOSE_CODE) void queryClient.invalidateQueries();
    };

    // The operating system drops a socket in the background or on a network change, often without a close event.
    const reconnectIfActive = (isActive: boolean): void => (isActive ? socket.reconnect() : undefined);
    const unsubscribeFromFocus = focusManager.subscribe(reconnectIfActive);
    const unsubscribeFromConnectivity = onlineManager.subscribe(reconnectIfActive);

    return () => {
      unsubscribeFromFocus();
      unsubscribeFromConnectivity();
      socket.close();
    };
  }, [apiUrl, WebSocket, sessionStore, queryClient]);
}
