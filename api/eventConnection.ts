import { getRetryDelayMs } from '@/lib/backoff';
import type { ServerEvent } from '@/types/api';
import type { EventSocket, OpenEventSocket } from '@/types/services';

type EventConnectionOptions = {
  baseUrl: string;
  openSocket: OpenEventSocket;
  getToken: () => string | null;
  onEvent: (event: ServerEvent) => void;
  /** The connection is back after a failure, during which events were lost. */
  onRecovered: () => void;
};

export type EventConnection = ReturnType<typeof createEventConnection>;

/** Keeps one socket to `WS /events` open between `connect` and `disconnect`. */
export function createEventConnection(options: EventConnectionOptions) {
  const url = `${options.baseUrl.replace(/^http/, 'ws')}/events`;
  let socket: EventSocket | null = null;
  let isOpen = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let watchedCaseId: string | null = null;

  /** The token travels in a message, because proxies log URLs. */
  function sendSubscription(): void {
    if (!isOpen) return;
    socket?.send({ type: 'subscribe', token: options.getToken(), caseId: watchedCaseId });
  }

  function handleOpen(): void {
    isOpen = true;
    sendSubscription();
  }

  function handleEvent(event: ServerEvent): void {
    // An open socket is not yet a success: the server can still refuse the subscription.
    if (event.type === 'subscribed' && failureCount > 0) {
      failureCount = 0;
      options.onRecovered();
    }
    options.onEvent(event);
  }

  function scheduleReconnect(): void {
    socket = null;
    isOpen = false;
    retryTimer = setTimeout(connect, getRetryDelayMs(failureCount));
    failureCount += 1;
  }

  function connect(): void {
    clearTimeout(retryTimer);
    socket ??= options.openSocket(url, {
      onOpen: handleOpen,
      onEvent: handleEvent,
      onClose: scheduleReconnect,
    });
  }

  function disconnect(): void {
    clearTimeout(retryTimer);
    socket?.close();
    socket = null;
    isOpen = false;
  }

  /** Replaces the watched case. Returns the function that stops watching. */
  function watchResults(caseId: string): () => void {
    watchedCaseId = caseId;
    sendSubscription();
    return () => {
      if (watchedCaseId !== caseId) return;
      watchedCaseId = null;
      sendSubscription();
    };
  }

  return { connect, disconnect, sendSubscription, watchResults };
}
