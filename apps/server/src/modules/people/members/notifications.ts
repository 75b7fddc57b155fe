import { compact } from 'es-toolkit';
import type { Actor } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { JobQueue } from '../../../jobs/job-queue';
import { hasUsedAutopay } from '../../money/autopay';
import { enqueueNotification } from '../../platform/notifications';
import { getCommunity } from '../communities';

interface AccessChange {
  kind: 'access_granted' | 'access_revoked';
  /** The user whose access changed. */
  userId: string;
  /** Shown on a lock screen. */
  headline: string;
  message: string;
  /** Follows `message` for a user who has used autopay in the community. */
  autopayMessage?: string;
}

/** A user who made the change themselves gets no e-mail, but still the push, from which their other phones learn of it. */
export async function notifyAccessChange(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  { kind, userId, headline, message, autopayMessage }: AccessChange,
): Promise<void> {
  const { id: communityId, name } = await getCommunity(transaction, actor.communityId);
  const isAutopayUser = await hasUsedAutopay(transaction, { userId, communityId });
  const paragraphs = compact([message, isAutopayUser && autopayMessage]);
  const email = { subject: `${name}: ${headline}`, heading: headline, paragraphs };
  await enqueueNotification(transaction, jobQueue, {
    communityId,
    kind,
    refId: communityId,
    audience: { type: 'users', userIds: [userId] },
    push: { title: name, body: headline },
    email: userId === actor.userId ? undefined : email,
  });
}
