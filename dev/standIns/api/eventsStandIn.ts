import type { ServerEvent, SubscribeMessage } from '@/types/api';
import type { EventSocketListeners, OpenEventSocket } from '@/types/services';

type SocketRecord = {
  url: string;
  listeners: EventSocketListeners;
  messages: SubscribeMessage[];
  isClosed: boolean;
};

/** The server's side of `WS /events`. A socket stays connecting until `acceptSocket` is called. */
export class EventsStandIn {
  /** Every socket that the app opened, oldest first. */
  readonly sockets: SocketRecord[] = [];

  readonly openSocket: OpenEventSocket = (url, listeners) => {
    const socket: SocketRecord = { url, listeners, messages: [], isClosed: false };
    this.sockets.push(socket);
    return {
      send: (message) => socket.messages.push(message),
      close: () => {
        socket.isClosed = true;
      },
    };
  };

  getCurrentSocket(): SocketRecord {
    const socket = this.sockets.at(-1);
    if (!socket || socket.isClosed) throw new Error('The app has no open event socket.');
    return socket;
  }

  acceptSocket(): void {
    this.getCurrentSocket().listeners.onOpen();
    this.sendEvent({ type: 'subscribed' });
  }

  sendEvent(event: ServerEvent): void {
    this.getCurrentSocket().listeners.onEvent(event);
  }

  dropSocket(): void {
    const socket = this.getCurrentSocket();
    socket.isClosed = true;
    socket.listeners.onClose();
  }
}
