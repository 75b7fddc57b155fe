import {
  buildFileName,
  getLetterNoun,
  isDeliverableOnline,
  LETTER_POLICIES,
  type LetterKind,
  type MatterStatus,
} from '@hoa/contract';
import { compact, intersectionBy } from 'es-toolkit';
import { sql } from 'kysely';
import type { Actor, Context } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import { defineQueue, scheduleByCommunity } from '../../../jobs/job-queue';
import { buildEmailAttachments, type AttachedFile } from '../attachments';
import {
  enqueueDeliveries,
  getCombinedStatus,
  listDeliveries,
  listRecipients,
  type EmailRejection,
  type EmailRelease,
  type IdentifiedNotification,
  type NotificationEmail,
} from '../notifications';
import type { LetterRecipient } from './addressees';
import type { AddressedLetter } from './drafts';
import type { LetterRecord } from './queries';

/** A letter that the mail server refuses for every owner was never delivered, so it needs paper as from its issue. */
function recordRejection(
  { database }: Context,
  { notificationId, refId, address }: EmailRejection,
): Promise<void> {
  // In a job from an earlier release, only `refId` is the letter's id.
  const candidateIds = compact([notificationId, refId]);
  return database.transaction().execute(async (transaction) => {
    const letter = await transaction
      .selectFrom('letters')
      .select(['id', 'paperRule', 'paperNeed', sql<LetterRecipient[]>`recipients`.as('recipients')])
      .where(isAnyOf('id', candidateIds))
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (letter === undefined) {
      return;
    }
    const recipients = letter.recipients.map((recipient) =>
      recipient.email === address ? { ...recipient, hasEmail: false } : recipient,
    );
    const isUnreachable = letter.paperRule !== 'on_request' && !isDeliverableOnline(recipients);
    await transaction
      .updateTable('letters')
      .set({
        recipients: JSON.stringify(recipients),
        paperNeed: letter.paperNeed ?? (isUnreachable ? 'unreachable' : null),
      })
      .where('id', '=', letter.id)
      .execute();
  });
}

export const rejectionQueue = defineQueue('notice-rejections', recordRejection, scheduleByCommunity);

async function recordRelease(
  { database }: Context,
  { notificationId, releasedOn }: EmailRelease,
): Promise<void> {
  await database
    .updateTable('letters')
    .set({ heldDayCount: sql`greatest(${releasedOn}::date - issued_on, 0)` })
    .where('id', '=', notificationId)
    .where('heldDayCount', 'is', null)
    .execute();
}

export const letterReleaseQueue = defineQueue('letter-releases', recordRelease, scheduleByCommunity);

/** While the daily e-mail limit keeps the letter from every owner, it is not delivered. */
async function deliverLetter(
  transaction: Transaction,
  context: Context,
  notification: IdentifiedNotification,
): Promise<void> {
  const { id, communityId } = notification;
  await enqueueDeliveries(
    transaction,
    context,
    notification,
    await listRecipients(transaction, notification),
  );
  if (getCombinedStatus(await listDeliveries(transaction, communityId, [id])) === 'held') {
    await transaction.updateTable('letters').set({ heldDayCount: null }).where('id', '=', id).execute();
  }
}

export function buildLetterLink(
  { id, ownershipId }: Pick<LetterRecord, 'id' | 'ownershipId'>,
  label: string,
): NotificationEmail['link'] {
  return { label, target: { purpose: 'letter', ownershipId, recordId: id } };
}

/** The board's wording, for an e-mail that has no PDF to carry it. */
function listPassageTexts({ kind, sections }: AddressedLetter): string[] {
  return intersectionBy(sections, LETTER_POLICIES[kind].passages, ({ heading }) => heading).map(
    ({ heading, text }) => `${heading}: ${text}`,
  );
}

/** The notification has the id of `letter`. */
export async function notifyOfLetter(
  transaction: Transaction,
  context: Context,
  { communityId }: Actor,
  letter: AddressedLetter & { id: string; pdf: AttachedFile | null; enclosures: AttachedFile[] },
): Promise<void> {
  const { id, kind, email, pdf } = letter;
  if (email === undefined) {
    return;
  }
  const enclosures = buildEmailAttachments(letter.enclosures, pdf?.sizeBytes ?? 0);
  await deliverLetter(transaction, context, {
    id,
    communityId,
    kind: LETTER_POLICIES[kind].notificationKind,
    audience: { type: 'ownership', ownershipId: letter.ownershipId },
    refId: id,
    push: {
      title: letter.communityName,
      body: `You have a new ${getLetterNoun(kind).toLowerCase()} from the board.`,
    },
    ...letter.notification,
    email: {
      link: buildLetterLink(letter, 'Read and respond'),
      ...email,
      paragraphs: [...email.paragraphs, ...(pdf ? [] : listPassageTexts(letter)), ...enclosures.paragraphs],
      attachments: [
        ...(pdf ? [{ fileName: buildFileName(pdf.name, 'pdf'), filePath: pdf.path }] : []),
        ...enclosures.attachments,
      ],
      rejectionQueueName: rejectionQueue.queueName,
      releaseQueueName: letterReleaseQueue.queueName,
    },
  });
}

/** Shows `matterStatus` on every letter about `matterId`, or only on those with that `kind` or `id`. */
export async function setMatterStatus(
  database: Database,
  matter: { communityId: string; matterId: string; kind?: LetterKind; id?: string },
  matterStatus: MatterStatus,
): Promise<void> {
  // Locking in id order prevents a deadlock with a mailing.
  const letterIds = database
    .selectFrom('letters')
    .select('id')
    .where((builder) => builder.and(matter))
    .orderBy('id')
    .forNoKeyUpdate();
  await database.updateTable('letters').set({ matterStatus }).where('id', 'in', letterIds).execute();
}
