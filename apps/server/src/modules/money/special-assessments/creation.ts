import { randomUUID } from 'node:crypto';
import {
  endpoints,
  formatCents,
  formatCount,
  formatUnitName,
  LIMITS,
  splitAmongUnits,
  splitIntoInstallments,
  sumCents,
  summarizeShares,
  type CalendarDate,
  type EndpointRequest,
  type PlannedAssessmentPart,
  type SpecialAssessment,
  type SpecialAssessmentPreview,
} from '@hoa/contract';
import { keyBy, pick, sumBy, zip } from 'es-toolkit';
import { mapInSlices } from '../../../concurrency/slices';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { isRepeatedCreate } from '../../../db/idempotency';
import { insertRows } from '../../../db/insert-rows';
import { ValidationError } from '../../../errors';
import { addPreviewHash, assertPreviewCurrent } from '../../../previews';
import { lockCommunity, lockOwnerships, type Ownership } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { buildBatchPreview, enqueueLetters, type LetterDraft } from '../../platform/letters';
import { listSelectedOwnerships } from '../dues';
import { assertSharesUsable, getShares } from '../shares';
import { buildAssessmentLetter } from './letters';
import { listDueInstallments, postInstallment } from './posting';
import { findDuplicateAssessment, getSpecialAssessment } from './queries';

type AssessmentInput = EndpointRequest<typeof endpoints.previewSpecialAssessment>;
type PlannedPart = PlannedAssessmentPart & { ownership: Ownership };

interface AssessmentPlan extends Omit<SpecialAssessmentPreview, 'letter'> {
  parts: PlannedPart[];
}

async function splitAssessment(
  units: Omit<PlannedPart, 'installmentsCents'>[],
  { totalCents, allocationMethod, dueDates }: AssessmentInput,
): Promise<PlannedPart[]> {
  const unitAmounts = zip(units, splitAmongUnits(totalCents, allocationMethod, units));
  const parts = await mapInSlices(unitAmounts, ([unit, amountCents]) => ({
    ...unit,
    installmentsCents: splitIntoInstallments(amountCents, dueDates.length),
  }));
  const partOverLimit = parts.find((part) => Math.max(...part.installmentsCents) > LIMITS.amountCents);
  if (partOverLimit !== undefined) {
    throw new ValidationError({
      totalCents: `One payment of ${formatUnitName(partOverLimit.label)} would be over the limit of ${formatCents(LIMITS.amountCents)}.`,
    });
  }
  return parts;
}

async function planAssessment(
  database: Database,
  communityId: string,
  input: AssessmentInput,
): Promise<AssessmentPlan> {
  const isByShare = input.allocationMethod === 'share';
  const ownerships = keyBy(
    await listSelectedOwnerships(database, communityId, input.selection),
    ({ unitId }) => unitId,
  );
  // A split by share warns when the shares of all units do not total 100.
  const unitIds = isByShare ? undefined : Object.keys(ownerships);
  const { units: shareUnits } = await getShares(database, communityId, unitIds);
  if (isByShare) {
    assertSharesUsable(shareUnits.filter(({ unitId }) => unitId in ownerships));
  }
  const units = shareUnits.flatMap(({ unitId: id, unitLabel: label, ownerNames, assessmentShare }) => {
    const ownership = ownerships[id];
    return ownership
      ? { id, label, ownerNames, ownership, assessmentShare: isByShare ? assessmentShare : null }
      : [];
  });
  const parts = await splitAssessment(units, input);
  const duplicate = await findDuplicateAssessment(database, communityId, input);
  return addPreviewHash({
    parts,
    installments: input.dueDates.map((dueDate, index) => ({
      dueDate,
      amountCents: sumBy(parts, (part) => part.installmentsCents[index] ?? 0),
    })),
    shares: isByShare ? summarizeShares(shareUnits.map((unit) => unit.assessmentShare)) : null,
    duplicateMemo: duplicate?.memo ?? null,
  });
}

/** A unit that owes nothing gets no letter. */
function buildLetters(
  id: string,
  input: AssessmentInput,
  plan: AssessmentPlan,
  today: CalendarDate,
): Promise<LetterDraft[]> {
  const owingParts = plan.parts.filter((part) => sumCents(part.installmentsCents) > 0);
  const assessment = {
    ...input,
    id,
    shares: summarizeShares(plan.parts.map((part) => part.assessmentShare)),
  };
  return mapInSlices(owingParts, (part) => buildAssessmentLetter(assessment, part, today));
}

export async function previewSpecialAssessment(
  context: Context,
  member: Member,
  input: AssessmentInput,
): Promise<SpecialAssessmentPreview> {
  const plan = await planAssessment(context.database, member.communityId, input);
  const drafts = await buildLetters(randomUUID(), input, plan, member.today);
  return { ...plan, letter: await buildBatchPreview(context.database, context, member, drafts, {}) };
}

async function insertAssessment(
  transaction: Transaction,
  { communityId, userId, now }: Member,
  input: AssessmentInput & { id: string },
  { installments, parts }: AssessmentPlan,
): Promise<void> {
  await transaction
    .insertInto('specialAssessments')
    .values({
      ...pick(input, ['id', 'memo', 'note', 'totalCents', 'allocationMethod', 'isForReserves']),
      installmentCount: installments.length,
      communityId,
      createdBy: userId,
      createdAt: now,
    })
    .execute();
  const key = { communityId, specialAssessmentId: input.id };
  const installmentRows = installments.map((installment, index) => ({
    ...key,
    ...installment,
    number: index + 1,
  }));
  const partRows = parts.map((part) => ({
    ...key,
    ...pick(part, ['assessmentShare', 'installmentsCents']),
    unitId: part.id,
  }));
  await insertRows(transaction, 'assessmentInstallments', installmentRows);
  await insertRows(transaction, 'assessmentParts', partRows);
}

export function createSpecialAssessment(
  { database, jobQueue }: Context,
  member: Member,
  input: EndpointRequest<typeof endpoints.createSpecialAssessment>,
): Promise<SpecialAssessment> {
  const { communityId, today } = member;
  const { id = randomUUID() } = input;
  return database.transaction().execute(async (transaction) => {
    if (await isRepeatedCreate(transaction, member, 'specialAssessments', input.id)) {
      return getSpecialAssessment(transaction, communityId, id);
    }
    await lockCommunity(transaction, communityId);
    const plan = await planAssessment(transaction, communityId, input);
    assertPreviewCurrent(plan, input.previewHash);
    const ownerships = plan.parts.map((part) => part.ownership);
    const ownershipIds = ownerships.map((ownership) => ownership.ownershipId);
    await lockOwnerships(transaction, ownershipIds);

    await insertAssessment(transaction, member, { ...input, id }, plan);
    const summary = `Assessed ${formatCount(ownerships.length, 'unit')} ${formatCents(input.totalCents)} in all: ${input.memo}`;
    await recordAuditEvent(transaction, member, 'money', summary, { type: 'special_assessment', id });
    // The letter tells the owners of these charges.
    for (const installment of await listDueInstallments(transaction, member, id)) {
      await postInstallment(transaction, member, installment, ownerships);
    }
    await enqueueLetters(transaction, jobQueue, member, await buildLetters(id, input, plan, today));
    return getSpecialAssessment(transaction, communityId, id);
  });
}
