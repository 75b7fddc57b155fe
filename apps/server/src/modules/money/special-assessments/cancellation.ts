import {
  endpoints,
  formatCents,
  type AssessmentCancellationPreview,
  type EndpointRequest,
  type SpecialAssessment,
} from '@hoa/contract';
import { groupBy, keyBy, sumBy, uniq, uniqBy } from 'es-toolkit';
import { sql } from 'kysely';
import { mapInSlices } from '../../../concurrency/slices';
import type { Context, Member } from '../../../context';
import type { Database, Transaction } from '../../../db/connection';
import { ConflictError } from '../../../errors';
import { addPreviewHash, assertPreviewCurrent } from '../../../previews';
import { isCurrentOwnership, lockCommunity } from '../../people/communities';
import { recordAuditEvent } from '../../platform/audit-log';
import { enqueueLetters } from '../../platform/letters';
import { lockBulkEntries, markBulkChargeVoid, type BulkEntry } from '../dues';
import { applyLateFees, voidLedgerEntries } from '../ledger';
import { listInstallments } from './detail';
import { buildCancellationLetter, type LetterOwner, type OwnerCancellation } from './letters';
import {
  getSpecialAssessment,
  isScheduledInstallment,
  selectUnitInstallments,
  type StoredAssessment,
} from './queries';

type CancellationChoice = EndpointRequest<typeof endpoints.previewAssessmentCancellation>;

interface CancellationPlan {
  assessment: StoredAssessment;
  /** The installments and the charges to void. */
  bulkChargeIds: string[];
  charges: BulkEntry[];
  owners: OwnerCancellation[];
  preview: AssessmentCancellationPreview;
}

/** Returns what is still to be posted to each current ownership, without those for which that is nothing. */
function listScheduledAmounts(
  database: Database,
  specialAssessmentId: string,
): Promise<(LetterOwner & { scheduledCents: number })[]> {
  const scheduledCents = sql<number>`sum(installments_cents[number])`;
  return selectUnitInstallments(database)
    .clearSelect()
    .clearOrderBy()
    .innerJoin('units', 'units.id', 'assessmentParts.unitId')
    .innerJoin('ownerships', 'ownerships.unitId', 'units.id')
    .select(['ownerships.id as ownershipId', 'units.id as unitId', 'label as unitLabel'])
    .select(scheduledCents.as('scheduledCents'))
    .where('specialAssessments.id', '=', specialAssessmentId)
    .where(isScheduledInstallment)
    .where(isCurrentOwnership)
    .groupBy(['ownerships.id', 'units.id'])
    .orderBy('label')
    .execute();
}

/** A seller whose charges are voided is told as well as the buyer. */
function listOwnerCancellations(
  scheduledAmounts: (LetterOwner & { scheduledCents: number })[],
  charges: BulkEntry[],
): OwnerCancellation[] {
  const scheduledByOwnership = keyBy(scheduledAmounts, ({ ownershipId }) => ownershipId);
  const chargesByOwnership = groupBy(charges, ({ ownershipId }) => ownershipId);
  const owners = uniqBy([...scheduledAmounts, ...charges], ({ ownershipId }) => ownershipId);
  return owners.map(({ ownershipId, unitId, unitLabel }) => {
    const ownCharges = chargesByOwnership[ownershipId] ?? [];
    return {
      ownershipId,
      unitId,
      unitLabel,
      scheduledCents: scheduledByOwnership[ownershipId]?.scheduledCents ?? 0,
      voidedCents: sumBy(ownCharges, (charge) => charge.amountCents),
      paidCents: sumBy(ownCharges, (charge) => charge.amountCents - charge.outstandingCents),
    };
  });
}

/** Takes every lock of a cancellation, and throws when it would change nothing. */
async function lockCancellation(
  transaction: Transaction,
  communityId: string,
  id: string,
  { shouldVoidPosted }: CancellationChoice,
): Promise<CancellationPlan> {
  await lockCommunity(transaction, communityId);
  const assessment = await getSpecialAssessment(transaction, communityId, id);
  const installments = shouldVoidPosted ? await listInstallments(transaction, id) : [];
  const bulkChargeIds = installments
    .filter(({ status }) => status === 'posted')
    .flatMap(({ bulkChargeId }) => bulkChargeId ?? []);
  const entries = await lockBulkEntries(transaction, bulkChargeIds);
  const charges = entries.filter((entry) => entry.skipReason === null);
  const owners = listOwnerCancellations(await listScheduledAmounts(transaction, id), charges);
  if (owners.length === 0) {
    throw new ConflictError('nothing_to_cancel', 'Nothing of this is left to cancel.');
  }
  const voidedCents = sumBy(owners, (owner) => owner.voidedCents);
  const preview = addPreviewHash({
    scheduledCents: sumBy(owners, (owner) => owner.scheduledCents),
    voidedCents,
    paidCents: sumBy(owners, (owner) => owner.paidCents),
    paidUnitCount: new Set(owners.filter((owner) => owner.paidCents > 0).map((owner) => owner.unitId)).size,
    remainingCents: assessment.billedCents - voidedCents,
    letterCount: owners.length,
  });
  return { assessment, bulkChargeIds, charges, owners, preview };
}

export function previewAssessmentCancellation(
  database: Database,
  { communityId }: Member,
  id: string,
  choice: CancellationChoice,
): Promise<AssessmentCancellationPreview> {
  return database.transaction().execute(async (transaction) => {
    const { preview } = await lockCancellation(transaction, communityId, id, choice);
    return preview;
  });
}

export function cancelSpecialAssessment(
  { database, jobQueue }: Context,
  member: Member,
  id: string,
  input: EndpointRequest<typeof endpoints.cancelSpecialAssessment>,
): Promise<SpecialAssessment> {
  const { reason } = input;
  return database.transaction().execute(async (transaction) => {
    const { assessment, bulkChargeIds, charges, owners, preview } = await lockCancellation(
      transaction,
      member.communityId,
      id,
      input,
    );
    assertPreviewCurrent(preview, input.previewHash);

    await transaction
      .updateTable('specialAssessments')
      .set({ cancelReason: reason })
      .where('id', '=', id)
      .execute();
    await transaction
      .updateTable('assessmentInstallments')
      .set({ status: 'canceled' })
      .where('specialAssessmentId', '=', id)
      .where(isScheduledInstallment)
      .execute();
    await voidLedgerEntries(transaction, member, charges, { reason });
    for (const bulkChargeId of bulkChargeIds) {
      await markBulkChargeVoid(transaction, member, bulkChargeId, reason);
    }
    await applyLateFees(transaction, jobQueue, member, {
      ownershipIds: uniq(charges.map((charge) => charge.ownershipId)),
    });

    const isPartial = !input.shouldVoidPosted && assessment.billedCents > 0;
    const drafts = await mapInSlices(owners, (owner) =>
      buildCancellationLetter(assessment, owner, { reason, isPartial }),
    );
    await enqueueLetters(transaction, jobQueue, member, drafts);
    const total = formatCents(preview.scheduledCents + preview.voidedCents);
    await recordAuditEvent(
      transaction,
      member,
      'money',
      `Canceled ${total} of ${assessment.memo}: ${reason}`,
      { type: 'special_assessment', id },
    );
    return getSpecialAssessment(transaction, member.communityId, id);
  });
}
