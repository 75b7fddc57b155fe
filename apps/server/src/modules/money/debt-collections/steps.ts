// The past-due letter, the final notice and the referral, and their undo.

import { randomUUID } from 'node:crypto';
import {
  buildHttpRequest,
  COLLECTION_STEP_NAMES,
  endpoints,
  formatCents,
  formatDate,
  formatUnitName,
  getOldestDueDate,
  sumOutstandingCents,
  type CalendarDate,
  type CollectionLetterKind,
  type DebtCollection,
  type EndpointRequest,
  type EndpointResponse,
  type LetterPreview,
  type LetterSummary,
  type OpenCharge,
} from '@hoa/contract';
import type { Insertable } from 'kysely';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isRepeatedCreate } from '../../../db/idempotency';
import type { DB } from '../../../db/schema';
import { ConflictError, ValidationError } from '../../../errors';
import type { FileResponse } from '../../../http/file-transfer';
import { assertPreviewCurrent } from '../../../previews';
import { getCommunity } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import {
  addressLetter,
  buildLetterPreview,
  getAccessibleLetter,
  issueLetter,
  openLetterPreview,
  setMatterStatus,
  type AddressedLetter,
} from '../../platform/letters';
import { sendAccountUpdate } from './account-updates';
import { buildCollectionLetter } from './letter-texts';
import {
  assertActionAllowed,
  getDebtCollectionDetail,
  getDebtorOfRecord,
  listOverdueCharges,
  lockDebtCollection,
  type DebtorKey,
} from './queries';

type LetterKey = DebtorKey & { kind: CollectionLetterKind };
type NewStep = Pick<
  Insertable<DB['collectionSteps']>,
  'id' | 'kind' | 'ownershipId' | 'letterId' | 'voteDate' | 'attorneyName'
>;

async function insertStep(
  transaction: Transaction,
  { communityId, userId, now, today }: Member,
  step: NewStep,
  charges: OpenCharge[],
): Promise<void> {
  await transaction
    .insertInto('collectionSteps')
    .values({
      ...step,
      communityId,
      takenOn: today,
      chargeIds: charges.map(({ id }) => id),
      amountCents: sumOutstandingCents(charges),
      createdBy: userId,
      createdAt: now,
    })
    .execute();
}

/** Throws when `collection` cannot get a letter of `kind` today. */
async function buildStepDraft(
  database: Database,
  member: Member,
  collection: DebtCollection,
  kind: CollectionLetterKind,
): Promise<{ letter: AddressedLetter; charges: OpenCharge[] }> {
  assertActionAllowed(collection, `send_${kind}`);
  const community = await getCommunity(database, member.communityId);
  const charges = await listOverdueCharges(database, collection);
  const draft = buildCollectionLetter(kind, { community, collection, charges });
  return { letter: await addressLetter(database, member, draft), charges };
}

function buildStepPreview(context: Context, member: Member, letter: AddressedLetter): Promise<LetterPreview> {
  const { unitId, ownershipId, kind } = letter;
  const input = { communityId: member.communityId, unitId, ownershipId, kind };
  const pdfUrl = buildHttpRequest(endpoints.downloadCollectionLetterPreview, input).path;
  return buildLetterPreview(context, member, letter, { pdfUrl });
}

async function buildLetterForPreview(
  database: Database,
  member: Member,
  key: LetterKey,
): Promise<AddressedLetter> {
  const collection = await getDebtCollectionDetail(database, member, key);
  return (await buildStepDraft(database, member, collection, key.kind)).letter;
}

export async function getCollectionLetterPreview(
  context: Context,
  member: Member,
  key: LetterKey,
): Promise<LetterPreview> {
  return buildStepPreview(context, member, await buildLetterForPreview(context.database, member, key));
}

export async function downloadCollectionLetterPreview(
  context: Context,
  member: Member,
  key: LetterKey,
): Promise<FileResponse> {
  return openLetterPreview(context, member, await buildLetterForPreview(context.database, member, key));
}

export async function issueCollectionLetter(
  context: Context,
  member: Member,
  input: DebtorKey & EndpointRequest<typeof endpoints.issueCollectionLetter>,
): Promise<LetterSummary> {
  const { id = randomUUID(), kind } = input;
  const letterId = await context.database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'letters', input.id)) {
      return id;
    }
    const collection = await lockDebtCollection(transaction, member, input);
    const { letter, charges } = await buildStepDraft(transaction, member, collection, kind);
    assertPreviewCurrent(await buildStepPreview(context, member, letter), input.previewHash);
    const issuedLetter = await issueLetter(transaction, context, member, letter, id);
    if (issuedLetter.isNew) {
      const { ownershipId, unitLabel, overdueCents } = collection;
      await insertStep(transaction, member, { id, kind, ownershipId, letterId: id }, charges);
      const summary = `Issued a ${COLLECTION_STEP_NAMES[kind]} to ${formatUnitName(unitLabel)}: ${formatCents(overdueCents)}`;
      await recordAuditEvent(transaction, member, 'notices', summary, {
        type: 'letter',
        id: issuedLetter.id,
      });
    }
    return issuedLetter.id;
  });
  return getAccessibleLetter(context.database, member, letterId);
}

function assertVoteDate(collection: DebtCollection, voteDate: CalendarDate): void {
  const earliestDate = getOldestDueDate(collection);
  if (voteDate < earliestDate || voteDate > collection.today) {
    throw new ValidationError({
      voteDate: `Choose a date from ${formatDate(earliestDate, 'long')} to today.`,
    });
  }
}

export async function createReferral(
  database: Database,
  member: Member,
  input: DebtorKey & EndpointRequest<typeof endpoints.createReferral>,
): Promise<EndpointResponse<typeof endpoints.createReferral>> {
  const { id = randomUUID(), voteDate, attorneyName } = input;
  await database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'collectionSteps', input.id)) {
      return;
    }
    const collection = await lockDebtCollection(transaction, member, input);
    assertActionAllowed(collection, 'refer');
    assertVoteDate(collection, voteDate);
    const { ownershipId, unitLabel, overdueCents } = collection;
    const charges = await listOverdueCharges(transaction, collection);
    await insertStep(
      transaction,
      member,
      { id, kind: 'referral', ownershipId, voteDate, attorneyName },
      charges,
    );
    const summary = `Referred ${formatUnitName(unitLabel)} to an attorney, as voted on ${formatDate(voteDate, 'medium')}: ${formatCents(overdueCents)}`;
    await recordAuditEvent(transaction, member, 'money', summary, {
      type: 'debt_collection',
      id: ownershipId,
    });
  });
  const parameters = { communityId: member.communityId, referralId: id };
  return { id, pdfUrl: buildHttpRequest(endpoints.downloadReferral, parameters).path };
}

export function withdrawCollectionStep(
  context: Context,
  member: Member,
  stepId: string,
  reason: string,
): Promise<void> {
  const { communityId, today } = member;
  return context.database.transaction().execute(async (transaction) => {
    const debtor = await getDebtorOfRecord(transaction, member, 'collectionSteps', stepId);
    const collection = await lockDebtCollection(transaction, member, debtor);
    const step = collection.steps.at(-1);
    if (step?.id !== stepId) {
      throw new ConflictError(
        'step_not_latest',
        "This is no longer the latest step, so it can't be withdrawn.",
      );
    }
    assertActionAllowed(collection, 'withdraw_step');
    await transaction
      .updateTable('collectionSteps')
      .set({ withdrawnOn: today, withdrawalReason: reason })
      .where('id', '=', stepId)
      .execute();
    const name = COLLECTION_STEP_NAMES[step.kind];
    const summary = `Withdrew the ${name} for ${formatUnitName(collection.unitLabel)}: ${reason}`;
    await recordAuditEvent(transaction, member, 'notices', summary, {
      type: 'debt_collection',
      id: collection.ownershipId,
    });
    if (step.kind === 'referral') {
      return;
    }
    await setMatterStatus(
      transaction,
      { communityId, kind: step.kind, matterId: collection.ownershipId },
      'closed',
    );
    await sendAccountUpdate(transaction, context, member, {
      ...collection,
      matterId: stepId,
      retractedLetterId: stepId,
      subject: `Please disregard the ${name}`,
      paragraphs: [
        `The board has withdrawn its ${name} of ${formatDate(step.takenOn, 'long')}, and the deadline in it no longer applies.`,
        `The reason: ${reason}`,
      ],
    });
  });
}
