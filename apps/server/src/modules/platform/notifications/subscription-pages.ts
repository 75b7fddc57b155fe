import { NOTIFICATION_KIND_LABELS } from '@hoa/contract';
import * as v from 'valibot';
import type { Context } from '../../../context';
import { HttpError } from '../../../errors';
import type { Route } from '../../../http/route';
import { definePage } from '../../../pages/page';
import { renderMessagePage, type MessagePage } from '../../../pages/templates';
import { getCommunity } from '../../people/communities';
import { upsertPreference } from './preferences';
import {
  RESUBSCRIBE_PATH,
  UNSUBSCRIBE_PATH,
  verifySubscriptionToken,
  type Subscription,
} from './subscriptions';

/** `topic` names the e-mails, such as "announcements from Maple Court". */
interface SubscriptionChange {
  url: string;
  isEnabled: boolean;
  describePrompt(topic: string): MessagePage;
  describeResult(topic: string, token: string): MessagePage;
}

const UNSUBSCRIBE: SubscriptionChange = {
  url: UNSUBSCRIBE_PATH,
  isEnabled: false,
  describePrompt: (topic) => ({
    title: 'Stop these e-mails?',
    message: `You'll no longer get ${topic} by e-mail. Notices and receipts are always sent.`,
    action: { label: 'Unsubscribe' },
  }),
  describeResult: (topic, token) => ({
    title: "You're unsubscribed",
    message: `We won't e-mail you ${topic} anymore.`,
    action: { label: 'Subscribe again', url: `${RESUBSCRIBE_PATH}?token=${token}` },
  }),
};

const RESUBSCRIBE: SubscriptionChange = {
  url: RESUBSCRIBE_PATH,
  isEnabled: true,
  describePrompt: (topic) => ({
    title: 'Get these e-mails again?',
    message: `You'll get ${topic} by e-mail.`,
    action: { label: 'Subscribe' },
  }),
  describeResult: (topic) => ({ title: "You're subscribed", message: `We'll e-mail you ${topic} again.` }),
};

const linkSchema = v.object({ token: v.fallback(v.string(), '') });

async function resolveLink(
  context: Context,
  token: string,
): Promise<{ subscription: Subscription; topic: string }> {
  const subscription = await verifySubscriptionToken(context, token);
  if (subscription === undefined) {
    throw new HttpError(
      400,
      'invalid_link',
      'Use the link at the bottom of a newer e-mail, or choose your e-mails under Settings in the app.',
    );
  }
  const community = await getCommunity(context.database, subscription.communityId);
  const topic = `${NOTIFICATION_KIND_LABELS[subscription.kind].toLowerCase()} from ${community.name}`;
  return { subscription, topic };
}

/** The page's button and a mail client's one-click request both POST. */
function defineSubscriptionPages({
  url,
  isEnabled,
  describePrompt,
  describeResult,
}: SubscriptionChange): Route[] {
  return [
    definePage({ method: 'GET', url, request: linkSchema }, async (context, { input }) => {
      const { topic } = await resolveLink(context, input.token);
      return renderMessagePage(describePrompt(topic));
    }),
    definePage({ method: 'POST', url, request: linkSchema }, async (context, { input }) => {
      const { subscription, topic } = await resolveLink(context, input.token);
      const { communityId, kind, subscriberEmails } = subscription;
      for (const subscriberEmail of subscriberEmails) {
        await upsertPreference(context.database, {
          communityId,
          kind,
          subscriberEmail,
          channel: 'email',
          isEnabled,
        });
      }
      return renderMessagePage(describeResult(topic, input.token));
    }),
  ];
}

export const subscriptionPages = [UNSUBSCRIBE, RESUBSCRIBE].flatMap(defineSubscriptionPages);
