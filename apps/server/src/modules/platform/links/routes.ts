import { formatUnitName } from '@hoa/contract';
import { pick } from 'es-toolkit';
import type { Context } from '../../../context';
import type { Route } from '../../../http/route';
import { enqueueNotification } from '../notifications';
import type { Link } from './links';
import { defineRenewalPage } from './pages';

function sendLinkToOwners(
  { database, jobQueue }: Context,
  link: Link,
  { heading, label }: { heading: string; label: string },
): Promise<void> {
  const unitName = formatUnitName(link.unitLabel);
  return database.transaction().execute((transaction) =>
    enqueueNotification(transaction, jobQueue, {
      communityId: link.actor.communityId,
      kind: 'new_link',
      refId: link.unitId,
      audience: { type: 'ownership', ownershipId: link.ownershipId },
      email: {
        subject: `${heading} for ${unitName}`,
        heading,
        paragraphs: [
          `Someone opened a link for ${unitName} that had ended, and asked for a new one. If that wasn't you, there is nothing to do.`,
        ],
        link: { label, target: pick(link, ['purpose', 'ownershipId', 'recordId']) },
      },
    }),
  );
}

export const linkRoutes: Route[] = [
  defineRenewalPage('pay', (context, link) =>
    sendLinkToOwners(context, link, { heading: 'Your new pay link', label: 'View and pay' }),
  ),
  defineRenewalPage('letter', (context, link) =>
    sendLinkToOwners(context, link, { heading: 'A new link to your letter', label: 'Read the letter' }),
  ),
];
