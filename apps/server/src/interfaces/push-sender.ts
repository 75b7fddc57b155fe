import type { PushData } from '@hoa/contract';

export const MAX_PUSH_BATCH_SIZE = 100;

export interface PushMessage {
  to: string;
  title: string;
  body: string;
  data: PushData;
}

/** `unregistered` means that the token is permanently invalid. Only a `deferred` message may succeed later. */
export type PushFailure =
  { status: 'unregistered' } | { status: 'deferred' } | { status: 'rejected'; errorCode: string };

/** The push service's immediate result for one message. */
export type PushTicket = { status: 'accepted'; receiptId: string } | PushFailure;

/** The later result of handing an accepted message to Apple or Google. */
export type PushReceipt = { status: 'delivered' } | PushFailure;

/** Each method takes at most `MAX_PUSH_BATCH_SIZE` items, and throws when the whole call should be retried. */
export interface PushSender {
  /** Returns the tickets by device token. */
  sendPushes(messages: PushMessage[]): Promise<Map<string, PushTicket>>;
  /** Returns the receipts by id, without those that are not available. */
  getReceipts(receiptIds: string[]): Promise<Map<string, PushReceipt>>;
}
