// A fine is a ledger entry and a letter with the same id. The letter is a `fine_notice` or a `hearing_decision`.

import { randomUUID } from 'node:crypto';
import {
  addCalendarDays,
  endpoints,
  FINE_DUE_DAYS,
  formatCents,
  formatCheckInstructions,
  formatDate,
  formatUnitName,
  getCheckInstructions,
  getHearingRequestDeadline,
  type CalendarDate,
  type Community,
  type EndpointRequest,
  type LetterPreview,
  type Violation,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { ConflictError, ValidationError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { assertPreviewCurrent } from '../../../previews';
import { postCharges } from '../../money/ledger';
import {
  assertCanDecideMatter,
  assertFineWithinLimit,
  getCommunity,
  lockOwnerships,
} from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import {
  addressLetter,
  buildLetterPreview,
  issueLetter,
  listKeyFacts,
  listLettersOfMatter,
  setMatterStatus,
  type AddressedLetter,
  type LetterDraft,
} from '../../platform/letters';
import { getViolation } from './detail';
import { recordViolationEvent } from './history';
import { assertDecisionAllowed, getViolationRecord, lockViolation, type ViolationRecord } from './record';
import { sendViolationUpdate } from './updates';

type FineInput = EndpointRequest<typeof endpoints.addViolationFine>;

/** The parts of a letter that say what is owed, by when and how to pay it. */
export function buildFineTerms(
  community: Community,
  { unitLabel, today }: ViolationRecord,
  amountCents: number,
): Required<Pick<LetterDraft, 'details' | 'deadline' | 'sections'>> {
  const dueDate = addCalendarDays(today, FINE_DUE_DAYS);
  const checkText = formatCheckInstructions(getCheckInstructions(community, unitLabel));
  const payment = `Please pay ${formatCents(amountCents)} by ${formatDate(dueDate, 'long')}, as you pay your dues. No automatic payment covers it.`;
  return {
    details: [{ label: 'Fine', value: formatCents(amountCents) }],
    deadline: { label: 'Pay by', date: dueDate },
    sections: [
      { heading: 'How to pay', text: `${payment}\n${checkText}` },
      {
        heading: 'What is left to do',
        text:
          'The matter itself still needs to be corrected. Please tell the board once it is. ' +
          'If you think this fine is a mistake, or you need more time to pay, write to the board.',
      },
    ],
  };
}

/** Posts the fine and issues `letter`, which states it. The caller holds the locks of the violation and its ownership. */
export async function postFine(
  transaction: Transaction,
  context: Context,
  member: Member,
  { id: violationId, unitId, unitLabel, ownershipId, category }: ViolationRecord,
  { amountCents, letter }: { amountCents: number; letter: AddressedLetter },
): Promise<{ id: string }> {
  const id = randomUUID();
  const dueDate = addCalendarDays(letter.issuedOn, FINE_DUE_DAYS);
  const amount = formatCents(amountCents);
  await postCharges(transaction, member, [
    { id, type: 'fine', violationId, unitId, ownershipId, amountCents, dueDate, memo: category },
  ]);
  await recordViolationEvent(transaction, member, { violationId, kind: 'fined', detail: amount });
  await recordAuditEvent(
    transaction,
    member,
    'money',
    `Fined ${formatUnitName(unitLabel)} ${amount}: ${category}`,
    { type: 'violation', id: violationId },
  );
  return issueLetter(transaction, context, member, letter, id);
}

function describeGrounds({ facts, unitLabel }: ViolationRecord): string {
  const { notice, hearing, cureBy, today } = facts;
  const formatLongDate = (date: CalendarDate | null | undefined): string => formatDate(date ?? today, 'long');
  return [
    `On ${formatLongDate(notice?.issuedOn)}, the board wrote to you about this matter at ${formatUnitName(unitLabel)}.`,
    `It was to be corrected by ${formatLongDate(cureBy)}, and the board has found that it was not.`,
    hearing === null
      ? `The time to ask for a hearing ended on ${formatLongDate(getHearingRequestDeadline(facts))}.`
      : `The hearing on ${formatLongDate(hearing.schedule?.date)} decided on a fine.`,
  ].join(' ');
}

/** Throws unless `member` can fine `violation` that amount today without a further hearing. */
async function buildFineLetter(
  database: Database,
  member: Member,
  violation: ViolationRecord,
  amountCents: number,
): Promise<AddressedLetter> {
  const { id: matterId, ownershipId, category, fine, facts } = violation;
  if (fine !== null) {
    throw new ConflictError(
      'violation_already_fined',
      `This violation already has a ${formatCents(fine.amountCents)} fine.`,
    );
  }
  await assertDecisionAllowed(database, member, violation, 'fine');
  assertFineWithinLimit(violation.limitSettings, amountCents, 'amountCents');
  const decidedCents = facts.hearing?.decision?.fineCents ?? Infinity;
  if (amountCents > decidedCents) {
    throw new ValidationError({
      amountCents: `The hearing decided on ${formatCents(decidedCents)}. A higher fine needs another hearing.`,
    });
  }
  const [waivedLetter] = await listLettersOfMatter(database, member, { kind: 'fine_notice', matterId });
  const terms = buildFineTerms(await getCommunity(database, member.communityId), violation, amountCents);
  const grounds = compact([
    describeGrounds(violation),
    `The board has therefore added a fine of ${formatCents(amountCents)} to your account.`,
    waivedLetter && `It replaces the fine in notice ${waivedLetter.number}, which you no longer owe.`,
  ]);
  return addressLetter(database, member, {
    ...terms,
    kind: 'fine_notice',
    ownershipId,
    matterId,
    title: 'Notice of a fine',
    subject: category,
    sections: [
      { heading: 'Why there is a fine', text: grounds.join('\n') },
      { heading: 'The rule that applies', text: violation.bylawRef, quote: violation.ruleText },
      ...terms.sections,
    ],
    email: {
      subject: `Fine for ${formatUnitName(violation.unitLabel)}`,
      heading: 'The board has added a fine',
      paragraphs: ['The attached letter says why, and how to pay.'],
      details: [{ label: 'About', value: category }, ...listKeyFacts(terms.details, terms.deadline)],
    },
  });
}

export async function previewFine(
  context: Context,
  member: Member,
  violationId: string,
  amountCents: number,
): Promise<LetterPreview> {
  const violation = await getViolationRecord(context.database, member, violationId);
  return buildLetterPreview(
    context,
    member,
    await buildFineLetter(context.database, member, violation, amountCents),
    {},
  );
}

/** Repeating the amount of the existing fine changes nothing, so a retry is safe. The caller holds the locks of `postFine`. */
export async function issueFine(
  transaction: Transaction,
  context: Context,
  member: Member,
  violation: ViolationRecord,
  { amountCents, previewHash }: FineInput,
): Promise<void> {
  if (violation.fine?.amountCents === amountCents) {
    return;
  }
  const letter = await buildFineLetter(transaction, member, violation, amountCents);
  assertPreviewCurrent(await buildLetterPreview(context, member, letter, {}), previewHash);
  await postFine(transaction, context, member, violation, { amountCents, letter });
}

export async function addViolationFine(
  context: Context,
  member: Member,
  violationId: string,
  input: FineInput,
): Promise<Violation> {
  await context.database.transaction().execute(async (transaction) => {
    const violation = await lockViolation(transaction, member, violationId);
    await lockOwnerships(transaction, [violation.ownershipId]);
    await issueFine(transaction, context, member, violation, input);
  });
  return getViolation(context.database, member, violationId);
}

/** Follows the void of a violation's fine: it withdraws the fine's letter and tells the owners. */
export async function recordFineWaiver(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  { id, violationId, amountCents }: { id: string; violationId: string; amountCents: number },
): Promise<void> {
  const violation = await getViolationRecord(transaction, member, violationId);
  await assertCanDecideMatter(transaction, member, violation.ownershipId);
  await setMatterStatus(
    transaction,
    { communityId: member.communityId, matterId: violationId, id },
    'closed',
  );
  await sendViolationUpdate(transaction, jobQueue, member, violation, {
    heading: 'Your fine was waived',
    paragraphs: [
      `The board has waived the fine of ${formatCents(amountCents)}. Anything that you paid toward it stays on your account.`,
    ],
  });
}
