import { ANDROID_CHANNEL_IDS, SILENT_NOTIFICATION_KINDS } from '@hoa/contract';
import { partition, Semaphore, withTimeout, zip } from 'es-toolkit';
import {
  Expo,
  type ExpoPushErrorReceipt,
  type ExpoPushMessage,
  type ExpoPushReceipt,
  type ExpoPushTicket,
} from 'expo-server-sdk';
import * as v from 'valibot';
import type {
  PushFailure,
  PushMessage,
  PushReceipt,
  PushSender,
  PushTicket,
} from '../interfaces/push-sender';

interface ExpoOptions {
  accessToken?: string;
  timeoutMs?: number;
}

type TicketEntry = [token: string, ticket: PushTicket];

const DEFAULT_TIMEOUT_MS = 30_000;
/** The limit that the SDK applies to one client. */
const MAX_CONCURRENT_REQUESTS = 6;

/** Expo refuses a whole request whose tokens belong to several projects, and lists the tokens of each. */
const mixedProjectsErrorSchema = v.object({
  code: v.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: v.record(v.string(), v.array(v.string())),
});

const requestSemaphore = new Semaphore(MAX_CONCURRENT_REQUESTS);

function toExpoMessage(message: PushMessage): ExpoPushMessage {
  return SILENT_NOTIFICATION_KINDS.includes(message.data.kind)
    ? { ...message, priority: 'high', channelId: ANDROID_CHANNEL_IDS.silent }
    : { ...message, priority: 'high', channelId: ANDROID_CHANNEL_IDS.audible, sound: 'default' };
}

/** Drops the error's `message`, which quotes the device token. */
function toFailure({ details }: ExpoPushErrorReceipt): PushFailure {
  const errorCode = details?.error ?? 'Unknown';
  if (errorCode === 'DeviceNotRegistered') {
    return { status: 'unregistered' };
  }
  return errorCode === 'MessageRateExceeded' ? { status: 'deferred' } : { status: 'rejected', errorCode };
}

function toTicket(ticket: ExpoPushTicket): PushTicket {
  return ticket.status === 'ok' ? { status: 'accepted', receiptId: ticket.id } : toFailure(ticket);
}

function toReceipt(receipt: ExpoPushReceipt): PushReceipt {
  return receipt.status === 'ok' ? { status: 'delivered' } : toFailure(receipt);
}

function assignTicket(messages: PushMessage[], ticket: PushTicket): TicketEntry[] {
  return messages.map((message) => [message.to, ticket]);
}

/** The SDK cannot abort a request. A shared client would queue calls behind a stalled one and send them after their timeout. */
async function callExpo<Result>(
  options: ExpoOptions,
  sendRequest: (client: Expo) => Promise<Result>,
): Promise<Result> {
  const client = new Expo({ accessToken: options.accessToken });
  await requestSemaphore.acquire();
  try {
    return await withTimeout(() => sendRequest(client), options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  } finally {
    requestSemaphore.release();
  }
}

async function requestTickets(options: ExpoOptions, messages: PushMessage[]): Promise<TicketEntry[]> {
  if (messages.length === 0) {
    return [];
  }
  const tickets = await callExpo(options, (client) =>
    client.sendPushNotificationsAsync(messages.map(toExpoMessage)),
  );
  return zip(messages, tickets).map(([message, ticket]) => [message.to, toTicket(ticket)]);
}

/** A failed request defers only its own messages, because those of another project may have been sent. */
async function requestTicketsByProject(
  options: ExpoOptions,
  messages: PushMessage[],
  tokensByProject: Record<string, string[]>,
): Promise<TicketEntry[]> {
  const requests = Object.values(tokensByProject).map((tokens) => {
    const projectMessages = messages.filter((message) => tokens.includes(message.to));
    return requestTickets(options, projectMessages).catch(() =>
      assignTicket(projectMessages, { status: 'deferred' }),
    );
  });
  return (await Promise.all(requests)).flat();
}

/**
 * A displayed push runs no code in an app that is not in the foreground, so a revocation is repeated as data alone.
 * Phones may drop such a message, and the app also learns from the API, so a failure is not retried.
 */
async function sendBackgroundCopies(options: ExpoOptions, messages: PushMessage[]): Promise<void> {
  const requests = messages
    .filter(({ data }) => data.kind === 'access_revoked')
    .map(({ to, data }) =>
      callExpo(options, (client) =>
        client.sendPushNotificationsAsync([{ to, data, contentAvailable: true }]),
      ),
    );
  await Promise.allSettled(requests);
}

export function createExpoPushSender(options: ExpoOptions): PushSender {
  return {
    async sendPushes(messages) {
      const [validMessages, invalidMessages] = partition(messages, (message) =>
        Expo.isExpoPushToken(message.to),
      );
      const tickets = await requestTickets(options, validMessages).catch((error: unknown) => {
        if (v.is(mixedProjectsErrorSchema, error)) {
          return requestTicketsByProject(options, validMessages, error.details);
        }
        throw error;
      });
      await sendBackgroundCopies(options, validMessages);
      return new Map([...tickets, ...assignTicket(invalidMessages, { status: 'unregistered' })]);
    },

    async getReceipts(receiptIds) {
      const receipts = await callExpo(options, (client) =>
        client.getPushNotificationReceiptsAsync(receiptIds),
      );
      return new Map(Object.entries(receipts).map(([receiptId, receipt]) => [receiptId, toReceipt(receipt)]));
    },
  };
}
