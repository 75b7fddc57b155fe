import { ApiError, isRetryableError } from '../api/errors';
import { createObservable } from '../observable';
import { getTargetId, isMeetingChange, isMeetingItem, isUploadTo, type OutboxItem } from './items';
import type { OutboxStore } from './outbox-store';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;
const TYPING_DEBOUNCE_MS = 700;

/** Each queue is sent in order and beside the others, so that a large document delays nothing else. */
const QUEUE_NAMES = ['default', 'documents', 'meetings'] as const;
type QueueName = (typeof QUEUE_NAMES)[number];

type SenderState =
  | { status: 'idle' }
  | { status: 'sending'; itemId: string; fraction: number }
  | { status: 'waiting_to_retry'; itemId: string };

interface SenderOptions {
  /** Resolves once the server has confirmed `item`. */
  sendItem: (item: OutboxItem, onProgress: (fraction: number) => void) => Promise<void>;
  /** Not called when an edited item is refused with the same code again. */
  onRejection: (item: OutboxItem, errorCode: string) => void;
  isOnline: () => boolean;
}

export interface OutboxSender {
  getStates: () => Record<QueueName, SenderState>;
  subscribe: (onChange: () => void) => () => void;
  start: () => void;
  stop: () => void;
  /** Sends at once, without waiting for a retry delay or a pause in typing. */
  flushQueues: () => void;
  /** Sends the queue of `item` once typing has paused. */
  debounceSending: (item: OutboxItem) => void;
}

const IDLE_STATE: SenderState = { status: 'idle' };

export function getQueueName(item: OutboxItem): QueueName {
  if (isMeetingItem(item)) {
    return 'meetings';
  }
  return isUploadTo(item, 'uploadDocument') ? 'documents' : 'default';
}

/** A rejected request blocks its photos and comments, and a rejected meeting change the other changes to its target. */
function isBlockedBy(item: OutboxItem, rejectedItem: OutboxItem): boolean {
  if (isMeetingChange(item) && isMeetingChange(rejectedItem)) {
    return getTargetId(item) === getTargetId(rejectedItem);
  }
  return rejectedItem.id === item.id || rejectedItem.id === item.recordId;
}

/** Returns the oldest item of the queue that no current rejection blocks. */
function findNextItem(items: OutboxItem[], queueName: QueueName): OutboxItem | undefined {
  const rejectedItems = items.filter(({ rejection }) => rejection && !rejection.isOutdated);
  return items
    .filter((item) => getQueueName(item) === queueName)
    .find((item) => !rejectedItems.some((rejectedItem) => isBlockedBy(item, rejectedItem)));
}

/** Any other failure, such as a captive portal's redirect or HTML page, says nothing about the item. */
function isClientError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.status !== null && error.status >= 400 && !isRetryableError(error)
  );
}

export function createOutboxSender(
  store: OutboxStore,
  { sendItem, onRejection, isOnline }: SenderOptions,
): OutboxSender {
  const states = createObservable<Record<QueueName, SenderState>>({
    default: IDLE_STATE,
    documents: IDLE_STATE,
    meetings: IDLE_STATE,
  });
  const timers = new Map<QueueName, ReturnType<typeof setTimeout>>();
  let isStarted = false;

  function setState(queueName: QueueName, state: SenderState): void {
    states.setValue({ ...states.getValue(), [queueName]: state });
  }

  function scheduleSending(queueName: QueueName, delayMs: number, retryDelayMs?: number): void {
    clearTimeout(timers.get(queueName));
    const timer = setTimeout(() => void sendNextItem(queueName, retryDelayMs), delayMs);
    timers.set(queueName, timer);
  }

  async function sendWithProgress(item: OutboxItem): Promise<PromiseSettledResult<void>> {
    let isSettled = false;
    const reportProgress = (fraction: number): void => {
      // A native progress event can arrive after the upload's result.
      if (!isSettled) {
        setState(getQueueName(item), { status: 'sending', itemId: item.id, fraction });
      }
    };
    reportProgress(0);
    const [result] = await Promise.allSettled([sendItem(item, reportProgress)]);
    isSettled = true;
    return result;
  }

  async function sendNextItem(queueName: QueueName, retryDelayMs = FIRST_RETRY_DELAY_MS): Promise<void> {
    const item = findNextItem(store.getItems(), queueName);
    const isSending = states.getValue()[queueName].status === 'sending';
    if (item === undefined || isSending || !isStarted || !isOnline()) {
      return;
    }
    clearTimeout(timers.get(queueName));
    const result = await sendWithProgress(item);
    setState(queueName, IDLE_STATE);
    if (!isStarted) {
      // The user's next session owns the stored items now, and sends this one again.
      return;
    }
    if (!store.getItems().includes(item)) {
      // The item was edited or discarded while it was being sent.
      scheduleSending(queueName, TYPING_DEBOUNCE_MS);
    } else if (result.status === 'fulfilled') {
      store.removeItems(({ id }) => id === item.id);
      void sendNextItem(queueName);
    } else if (!isClientError(result.reason)) {
      setState(queueName, { status: 'waiting_to_retry', itemId: item.id });
      scheduleSending(queueName, retryDelayMs, Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS));
    } else if (result.reason.status !== 401) {
      const { code, message } = result.reason;
      store.replaceItem(item.id, { ...item, rejection: { code, message } });
      if (code !== item.rejection?.code) {
        onRejection(item, code);
      }
      void sendNextItem(queueName);
    }
  }

  function flushQueues(): void {
    QUEUE_NAMES.forEach((queueName) => void sendNextItem(queueName));
  }

  return {
    getStates: states.getValue,
    subscribe: states.subscribe,
    flushQueues,
    debounceSending: (item) => scheduleSending(getQueueName(item), TYPING_DEBOUNCE_MS),
    start() {
      isStarted = true;
      flushQueues();
    },
    stop() {
      isStarted = false;
      timers.forEach((timer) => clearTimeout(timer));
    },
  };
}
