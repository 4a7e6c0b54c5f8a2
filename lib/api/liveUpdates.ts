import { io } from 'socket.io-client';

import type { LiveEvent, RemotePhoto } from './types';

const MAX_RECONNECTION_DELAY_MS = 30_000;

/** Connects, and reconnects after a network failure. Returns the function that disconnects. */
export function openLiveConnection(
  apiUrl: string,
  getToken: () => Promise<string | null>,
  listener: (event: LiveEvent) => void
): () => void {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    auth: (sendAuth) => void getToken().then((token) => sendAuth({ token })),
    forceNew: true,
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
  });
  socket.on('connect', () => listener({ type: 'connected' }));
  socket.on('connect_error', ({ message }) => {
    if (message === 'invalid_token') listener({ type: 'tokenRejected' });
  });
  // The server closes the connection of a revoked token.
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') listener({ type: 'tokenRejected' });
  });
  socket.on('listingChanged', ({ groupId }: { groupId: string }) =>
    listener({ type: 'listingChanged', groupId })
  );
  socket.on('photoProcessed', (photo: RemotePhoto) => listener({ type: 'photoProcessed', photo }));
  return () => void socket.disconnect();
}
