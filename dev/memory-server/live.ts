import type { LiveEvent } from '../../app/api/schema';
import type { OpenSocket, SocketHandlers } from '../../app/services/socket';

/** The server's end of the live WebSocket. It sends only what a test tells it to. */
export function createLiveEndpoint() {
  const clients = new Set<SocketHandlers>();
  const receivedMessages: string[] = [];

  const openSocket: OpenSocket = (_url, handlers) => {
    clients.add(handlers);
    void Promise.resolve().then(() => clients.has(handlers) && handlers.onOpen());
    return {
      send: (text) => void receivedMessages.push(text),
      close: () => void clients.delete(handlers),
    };
  };

  return {
    openSocket,
    receivedMessages,
    countConnections: () => clients.size,
    sendEvent: (event: LiveEvent) =>
      clients.forEach((client) => client.onMessage(JSON.stringify(event))),
    closeConnections(code: number) {
      const closedClients = [...clients];
      clients.clear();
      closedClients.forEach((client) => client.onClose(code));
    },
  };
}
