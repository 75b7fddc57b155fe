import { NOTIFICATION_KIND_LABELS } from '@hoa/contract';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context';
import { sendHtmlPage, type PageContent } from '../../http/html-page';
import type { Route } from '../../http/route';
import { getCommunity } from '../communities';
import { upsertPreference } from './preferences';
import { RESUBSCRIBE_PATH, UNSUBSCRIBE_PATH, verifySubscriptionToken } from './subscriptions';

/** `topic` names the e-mails, such as "announcements from Maple Court". */
interface SubscriptionChange {
  url: string;
  isEnabled: boolean;
  describePrompt(topic: string): PageContent;
  describeResult(topic: string, token: string): PageContent;
}

const UNSUBSCRIBE: SubscriptionChange = {
  url: UNSUBSCRIBE_PATH,
  isEnabled: false,
  describePrompt: (topic) => ({
    heading: 'Stop these e-mails?',
    message: `You'll no longer get ${topic} by e-mail. Notices and receipts are always sent.`,
    action: { label: 'Unsubscribe' },
  }),
  describeResult: (topic, token) => ({
    heading: "You're unsubscribed",
    message: `We won't e-mail you ${topic} anymore.`,
    action: { label: 'Subscribe again', url: `${RESUBSCRIBE_PATH}?token=${token}` },
  }),
};

const RESUBSCRIBE: SubscriptionChange = {
  url: RESUBSCRIBE_PATH,
  isEnabled: true,
  describePrompt: (topic) => ({
    heading: 'Get these e-mails again?',
    message: `You'll get ${topic} by e-mail.`,
    action: { label: 'Subscribe' },
  }),
  describeResult: (topic) => ({ heading: "You're subscribed", message: `We'll e-mail you ${topic} again.` }),
};

const INVALID_LINK_PAGE: PageContent = {
  heading: "This link doesn't work",
  message: 'Use the link at the bottom of a newer e-mail, or choose your e-mails under Settings in the app.',
};

/** Mail scanners fetch links, so a GET only asks. The page's button and a mail client's one-click request both POST. */
function registerSubscriptionPage(app: FastifyInstance, context: Context, change: SubscriptionChange): void {
  app.route<{ Querystring: { token: unknown } }>({
    method: ['GET', 'POST'],
    url: change.url,
    async handler(request, reply) {
      const token = String(request.query.token);
      const subscription = await verifySubscriptionToken(context, token);
      if (subscription === undefined) {
        return sendHtmlPage(reply.status(400), INVALID_LINK_PAGE);
      }
      const community = await getCommunity(context.database, subscription.communityId);
      const topic = `${NOTIFICATION_KIND_LABELS[subscription.kind].toLowerCase()} from ${community.name}`;
      if (request.method !== 'POST') {
        return sendHtmlPage(reply, change.describePrompt(topic));
      }
      await upsertPreference(context.database, {
        ...subscription,
        channel: 'email',
        isEnabled: change.isEnabled,
      });
      return sendHtmlPage(reply, change.describeResult(topic, token));
    },
  });
}

export const subscriptionPagesRoute: Route = (app, context) => {
  // The plugin scope keeps the rest of the API from accepting form posts. The form's fields are not used.
  void app.register((scope, _options, done) => {
    scope.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, () =>
      Promise.resolve(),
    );
    registerSubscriptionPage(scope, context, UNSUBSCRIBE);
    registerSubscriptionPage(scope, context, RESUBSCRIBE);
    done();
  });
};
