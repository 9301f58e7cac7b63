import type { OpenEventSocket } from '@/types/services';

export const openEventSocket: OpenEventSocket = (url, listeners) => {
  const socket = new WebSocket(url);
  socket.onopen = () => listeners.onOpen();
  socket.onmessage = ({ data }) => listeners.onEvent(JSON.parse(data));
  // An error is always followed by `close`.
  socket.onclose = () => listeners.onClose();

  return {
    send: (message) => socket.send(JSON.stringify(message)),
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
};
