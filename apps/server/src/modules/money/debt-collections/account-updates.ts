import { formatUnitName, isDeliverableOnline } from '@hoa/contract';
import type { Actor, Context } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { Detail } from '../../../pdf';
import { addressLetter, issueLetter } from '../../platform/letters';

export interface AccountUpdate {
  subject: string;
  paragraphs: string[];
  details?: Detail[];
}

interface UpdateTarget {
  ownershipId: string;
  unitLabel: string;
  /** The step, plan or hold that changed. */
  matterId: string;
  /** The letter that the update takes back. If it never reached the owner, no update is sent. */
  retractedLetterId?: string;
}

async function isLetterMailed(transaction: Transaction, letterId: string): Promise<boolean> {
  const mailing = await transaction
    .selectFrom('letterMailings')
    .select('mailingId')
    .where('letterId', '=', letterId)
    .executeTakeFirst();
  return mailing !== undefined;
}

/** Tells the owners of a change with a short letter, so that it also reaches those who have only paper. */
export async function sendAccountUpdate(
  transaction: Transaction,
  context: Context,
  actor: Actor,
  {
    ownershipId,
    unitLabel,
    matterId,
    retractedLetterId,
    subject,
    paragraphs,
    details = [],
  }: AccountUpdate & UpdateTarget,
): Promise<void> {
  const unitName = formatUnitName(unitLabel);
  const letter = await addressLetter(transaction, actor, {
    kind: 'account_update',
    ownershipId,
    matterId,
    title: 'Account update',
    subject,
    details,
    sections: paragraphs.map((text) => ({ heading: '', text })),
    email: {
      subject: `An account update for ${unitName}`,
      heading: subject,
      paragraphs,
      details: [{ label: 'Home', value: unitName }, ...details],
    },
  });
  const isNeeded =
    retractedLetterId === undefined ||
    isDeliverableOnline(letter.recipients) ||
    (await isLetterMailed(transaction, retractedLetterId));
  if (isNeeded) {
    await issueLetter(transaction, context, actor, letter);
  }
}
