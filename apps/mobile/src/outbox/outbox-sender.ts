import { ApiError, isRetryableError } from '../api/errors';
import { createObservable } from '../observable';
import { findNextItem, type OutboxItem } from './items';
import type { OutboxStore } from './outbox-store';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

export type SenderState =
  | { status: 'idle' }
  | { status: 'sending'; itemId: string; fraction: number }
  | { status: 'waiting_to_retry'; itemId: string };

/** Resolves once the server has confirmed `item`. */
export type SendItem = (item: OutboxItem, onProgress: (fraction: number) => void) => Promise<void>;

/** Sends the items of a store one at a time, in order. */
export interface OutboxSender {
  getState: () => SenderState;
  subscribe: (onChange: () => void) => () => void;
  start: () => void;
  stop: () => void;
  /** Sends at once, without waiting for the retry delay. */
  flushQueue: () => void;
}

/** Any other failure, such as a captive portal's redirect or HTML page, says nothing about the item. */
function isClientError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.status !== null && error.status >= 400 && !isRetryableError(error)
  );
}

export function createOutboxSender(
  store: OutboxStore,
  sendItem: SendItem,
  isOnline: () => boolean,
): OutboxSender {
  const state = createObservable<SenderState>({ status: 'idle' });
  let isStarted = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function flushQueue(): void {
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    void sendNextItem();
  }

  function handleFailure(item: OutboxItem, error: unknown): void {
    if (!isClientError(error)) {
      state.setValue({ status: 'waiting_to_retry', itemId: item.id });
      retryTimer = setTimeout(() => void sendNextItem(), retryDelayMs);
      retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    } else if (error.status !== 401) {
      store.setRejection(item.id, error.message);
      flushQueue();
    }
  }

  async function sendNextItem(): Promise<void> {
    const item = findNextItem(store.getItems());
    if (item === undefined || !isStarted || !isOnline() || state.getValue().status === 'sending') {
      return;
    }
    clearTimeout(retryTimer);
    let isSettled = false;
    const reportProgress = (fraction: number): void => {
      // A native progress event can arrive after the upload's result.
      if (!isSettled) {
        state.setValue({ status: 'sending', itemId: item.id, fraction });
      }
    };
    reportProgress(0);
    const [result] = await Promise.allSettled([sendItem(item, reportProgress)]);
    isSettled = true;
    state.setValue({ status: 'idle' });
    if (!isStarted) {
      // The user's next session owns the stored items now, and sends this one again.
      return;
    }
    if (result.status === 'fulfilled') {
      store.removeItems(({ id }) => id === item.id);
      flushQueue();
    } else {
      handleFailure(item, result.reason);
    }
  }

  return {
    getState: state.getValue,
    subscribe: state.subscribe,
    flushQueue,
    start() {
      isStarted = true;
      flushQueue();
    },
    stop() {
      isStarted = false;
      clearTimeout(retryTimer);
    },
  };
}
