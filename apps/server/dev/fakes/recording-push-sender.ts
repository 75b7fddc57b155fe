import { randomUUID } from 'node:crypto';
import type { PushMessage, PushSender } from '../../src/interfaces/push-sender';

export interface RecordingPushSender extends PushSender {
  sentMessages: PushMessage[];
}

export function createRecordingPushSender(): RecordingPushSender {
  const sentMessages: PushMessage[] = [];
  return {
    sentMessages,
    sendPushes(messages) {
      sentMessages.push(...messages);
      return Promise.resolve(
        new Map(messages.map((message) => [message.to, { status: 'accepted', receiptId: randomUUID() }])),
      );
    },
    getReceipts(receiptIds) {
      return Promise.resolve(new Map(receiptIds.map((receiptId) => [receiptId, { status: 'delivered' }])));
    },
  };
}
