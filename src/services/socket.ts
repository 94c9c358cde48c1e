/** Opens a WebSocket, sends `firstMessage` over it, and returns the function that closes it. */
export type OpenSocket = (url: string, firstMessage: string, onMessage: () => void) => () => void;

export const openWebSocket: OpenSocket = (url, firstMessage, onMessage) => {
  const socket = new WebSocket(url);
  socket.onopen = () => socket.send(firstMessage);
  socket.onmessage = onMessage;
  return () => socket.close();
};
