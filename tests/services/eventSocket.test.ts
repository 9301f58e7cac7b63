import { openEventSocket } from '@/services/eventSocket';

function openMockedSocket() {
  const nativeSocket: Record<string, jest.Mock | null> = { send: jest.fn(), close: jest.fn() };
  globalThis.WebSocket = jest.fn(() => nativeSocket) as unknown as typeof WebSocket;
  const listeners = { onOpen: jest.fn(), onEvent: jest.fn(), onClose: jest.fn() };
  return { nativeSocket, listeners, socket: openEventSocket('wss://api.test/events', listeners) };
}

test('sends a message as JSON', () => {
  const { nativeSocket, socket } = openMockedSocket();

  socket.send({ type: 'subscribe', token: null, caseId: null });

  expect(nativeSocket.send).toHaveBeenCalledWith('{"type":"subscribe","token":null,"caseId":null}');
});

test('parses an event', () => {
  const { nativeSocket, listeners } = openMockedSocket();

  nativeSocket.onmessage?.({ data: '{"type":"subscribed"}' });

  expect(listeners.onEvent).toHaveBeenCalledWith({ type: 'subscribed' });
});

test('reports a lost connection', () => {
  const { nativeSocket, listeners } = openMockedSocket();

  nativeSocket.onclose?.();

  expect(listeners.onClose).toHaveBeenCalled();
});

test('does not report its own close', () => {
  const { nativeSocket, listeners, socket } = openMockedSocket();

  socket.close();
  nativeSocket.onclose?.();

  expect(nativeSocket.close).toHaveBeenCalled();
  expect(listeners.onClose).not.toHaveBeenCalled();
});
