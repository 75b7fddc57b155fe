import { isDeliverableOnline } from '@hoa/contract';
import { sql } from 'kysely';
import type { Actor, Context } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { defineQueue, scheduleByCommunity } from '../../../jobs/job-queue';
import type { EmailRejection, Notification } from '../notifications';
import type { AddressedLetter, LetterRecipient } from './drafts';

/** Does nothing for a letter that has been read or mailed, or whose mailing was canceled. */
async function markLetterForMailing(transaction: Transaction, letterId: string): Promise<void> {
  await sql`
    update letters set needs_mailing = true
    where id = ${letterId}
      and not exists (select from letter_reads where letter_id = letters.id)
      and not exists (select from letter_mailings where letter_id = letters.id)
      and not is_mailing_canceled
  `.execute(transaction);
}

function recordRejection({ database }: Context, { refId: letterId, address }: EmailRejection): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const letter = await transaction
      .selectFrom('letters')
      .select('recipients')
      .where('id', '=', letterId)
      .forNoKeyUpdate()
      .$castTo<{ recipients: LetterRecipient[] }>()
      .executeTakeFirstOrThrow();
    const recipients = letter.recipients.map((recipient) =>
      recipient.email === address ? { ...recipient, hasEmail: false } : recipient,
    );
    await transaction
      .updateTable('letters')
      .set({ recipients: JSON.stringify(recipients) })
      .where('id', '=', letterId)
      .execute();
    if (!isDeliverableOnline(recipients)) {
      await markLetterForMailing(transaction, letterId);
    }
  });
}

export const rejectionQueue = defineQueue('notice-rejections', recordRejection, scheduleByCommunity);

export function buildLetterNotification(
  actor: Actor,
  letter: AddressedLetter,
  { id, number, pdfPath }: { id: string; number: number; pdfPath: string },
): Notification {
  return {
    id,
    communityId: actor.communityId,
    kind: 'notice',
    refId: id,
    audience: { type: 'ownership', ownershipId: letter.ownershipId },
    push: { title: letter.communityName, body: 'You have a new notice from the board.' },
    email: {
      ...letter.email,
      attachments: [{ fileName: `Notice ${number}.pdf`, filePath: pdfPath }],
      rejectionQueueName: rejectionQueue.queueName,
    },
  };
}
