import {
  addCalendarDays,
  describeCheckPayment,
  formatCents,
  formatCount,
  formatDate,
  type Instant,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import { sql } from 'kysely';
import type { Actor } from '../../../context';
import type { Database } from '../../../db/connection';
import { selectCommunityDate } from '../../../db/expressions';
import type { EmailContent } from '../../../email/email-content';
import {
  listPaperAddressees,
  listUnmailedLetters,
  setMatterStatus,
  type LetterDraft,
} from '../../platform/letters';
import { hasOutstandingAmount } from '../ledger';
import {
  buildLateFeeReminder,
  buildOverdueReminder,
  type OverdueReminder,
  type Payee,
  type UnpaidDues,
} from './notifications';

/** Returns those of `ownershipIds` that get reminders on paper. Without an address, only an owner who asked does. */
export async function findPaperOwnershipIds(
  database: Database,
  { communityId }: Actor,
  ownershipIds: string[],
): Promise<Set<string>> {
  const addressees = await listPaperAddressees(database, communityId, 'reminder', ownershipIds);
  const mailableAddressees = addressees.filter(
    ({ prefersPaper, mailingAddress }) => prefersPaper || mailingAddress !== null,
  );
  return new Set(mailableAddressees.map(({ ownershipId }) => ownershipId));
}

/** Returns the ownerships that have a reminder in To mail. */
export async function findUnmailedOwnershipIds(database: Database, actor: Actor): Promise<Set<string>> {
  const letters = await listUnmailedLetters(database, actor, 'reminder');
  return new Set(letters.map(({ ownershipId }) => ownershipId));
}

/** The letter says what `email` says. */
function buildDraft(
  { heading, paragraphs }: EmailContent,
  checkInstructions: string,
  fields: Pick<LetterDraft, 'ownershipId' | 'matterId' | 'details' | 'mailBy'>,
): LetterDraft {
  const sections = [
    ...paragraphs.map((text) => ({ heading: '', text })),
    { heading: 'To pay by check', text: checkInstructions, isBesidePayLink: true },
  ];
  return { ...fields, kind: 'reminder', title: 'Payment reminder', subject: heading, sections };
}

export function buildOverdueLetter(payee: Payee, reminder: OverdueReminder): LetterDraft {
  const { ownershipId, overdueCents, daysOverdue, amountDue, isOnPlan = false } = reminder;
  const amountCents = amountDue?.amountCents ?? overdueCents;
  const checkInstructions = describeCheckPayment(payee.community, reminder.unitLabel);
  return buildDraft(buildOverdueReminder(payee, reminder).email, checkInstructions, {
    ownershipId,
    matterId: ownershipId,
    details: compact([
      (isOnPlan || amountCents !== overdueCents) && { label: 'Amount due', value: formatCents(amountCents) },
      !isOnPlan && { label: 'Past due', value: formatCents(overdueCents) },
      !isOnPlan && { label: 'Oldest charge', value: `${formatCount(daysOverdue, 'day')} late` },
    ]),
  });
}

export function buildLateFeeLetter(payee: Payee, dues: UnpaidDues): LetterDraft {
  const lastOnTimeDate = addCalendarDays(dues.lateFeeDate, -1);
  const checkInstructions = describeCheckPayment(payee.community, dues.unitLabel);
  return buildDraft(buildLateFeeReminder(payee, dues).email, checkInstructions, {
    ownershipId: dues.ownershipId,
    matterId: dues.id,
    details: [
      { label: 'Left to pay', value: formatCents(dues.outstandingCents) },
      { label: 'Pay by', value: formatDate(lastOnTimeDate, 'long') },
      { label: 'Late fee', value: formatCents(dues.lateFeeCents) },
    ],
    mailBy: lastOnTimeDate,
  });
}

/** Takes a reminder out of To mail once its charges are paid, or its day to pay has passed. */
export async function cancelObsoleteReminders(database: Database, now: Instant): Promise<void> {
  const isPaid = sql<boolean>`not exists (
    select from ledger_entries
    where ledger_entries.ownership_id = letters.ownership_id and ledger_entries.kind = 'charge' and ${hasOutstandingAmount}
      and (ledger_entries.id = matter_id or (matter_id = letters.ownership_id and due_date < issued_on))
  )`;
  const letters = await database
    .selectFrom('letters')
    .innerJoin('communities', 'communities.id', 'letters.communityId')
    .select(['communityId', 'matterId', isPaid.as('isPaid')])
    .where('needsMailingFrom', 'is not', null)
    .where('kind', '=', 'reminder')
    .where((builder) => builder.or([isPaid, builder('mailBy', '<', selectCommunityDate(now))]))
    .execute();
  for (const { isPaid: isLetterPaid, ...matter } of letters) {
    await setMatterStatus(database, { ...matter, kind: 'reminder' }, isLetterPaid ? 'paid' : 'closed');
  }
}
