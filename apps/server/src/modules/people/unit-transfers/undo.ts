import {
  formatBalance,
  formatNames,
  formatUnitName,
  type EndpointRequest,
  type endpoints,
  type Resident,
  type SaleUndoPreview,
} from '@hoa/contract';
import { sql } from 'kysely';
import type { Context, Member } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { DB } from '../../../db/schema';
import { ConflictError } from '../../../errors';
import type { JobQueue } from '../../../jobs/job-queue';
import { addPreviewHash, assertPreviewCurrent, runAndRollBack } from '../../../previews';
import { returnVotersToSeller } from '../../governance/voter-rolls';
import { reopenBills } from '../../money/bills';
import { sendScheduledDuesToNewOwner } from '../../money/dues';
import { startLedgerMeasurement } from '../../money/ledger';
import { sendInstallmentsToNewOwner } from '../../money/special-assessments';
import { recordAuditEvent } from '../../platform/audit-log';
import { deleteRoutineLetters } from '../../platform/letters';
import { enqueueNotifications, type Notification } from '../../platform/notifications';
import { returnApplicationsToSeller } from '../../property/applications';
import { returnRequestsToSeller } from '../../property/requests';
import {
  lockViolationsOfUnit,
  reopenHearingsOfSeller,
  returnViolationsToSeller,
} from '../../property/violations';
import { getOwnership, listResidents, lockCommunity, lockOwnership, lockOwnerships } from '../communities';
import { recalculateSellerLedger, restoreSellerCharges, returnEntriesToSeller } from './entries';
import { deleteUnitTransfer, getStoredSale, type SaleChanges, type SaleScope } from './queries';
import { restoreRoster } from './residents';

interface UndoScope extends SaleScope {
  changes: SaleChanges;
  buyerResidents: Resident[];
}

/** The tables in which a row of the buyer's that the sale did not give them prevents an undo, each with the reason. */
export const UNDO_REFUSALS = {
  ledgerEntries: "The buyer's ledger has entries from after the sale.",
  paymentAttempts: 'An online payment was started for the buyer.',
  autopayEnrollments: 'The buyer has set up autopay.',
  resaleStatements: 'A resale statement was issued for the buyer.',
  collectionSteps: 'The buyer was sent a past-due letter.',
  paymentPlans: 'The buyer was given a payment plan.',
  collectionHolds: "The buyer's account has been on hold.",
  unitNotes: "The board has notes on the buyer's debt.",
  letters: 'The buyer was sent a notice.',
  agendaItems: "The buyer's account is on a meeting's agenda.",
  voters: 'The buyer has voted.',
} satisfies Partial<Record<keyof DB, string>>;

function createRefusalError(reason: string): ConflictError {
  return new ConflictError(
    'sale_not_undoable',
    `${reason} To make the seller the owner again, record a sale to them.`,
  );
}

function listOwners(residents: Resident[]): Resident[] {
  return residents.filter(({ residentType }) => residentType === 'owner');
}

/** Takes every lock of an undo, and throws unless the sale is the unit's latest and the buyer has not joined. */
async function lockUndo(
  transaction: Transaction,
  jobQueue: JobQueue,
  member: Member,
  transferId: string,
): Promise<UndoScope> {
  await lockCommunity(transaction, member.communityId);
  const sale = await getStoredSale(transaction, member.communityId, transferId);
  const { unitId, sellerOwnershipId, buyerOwnershipId, changes } = sale;
  await lockViolationsOfUnit(transaction, member.communityId, unitId);
  await lockOwnerships(transaction, [sellerOwnershipId, buyerOwnershipId]);
  const seller = await lockOwnership(transaction, member, { unitId, ownershipId: sellerOwnershipId });
  const buyer = await getOwnership(transaction, member, { unitId, ownershipId: buyerOwnershipId });
  const buyerResidents = await listResidents(transaction, buyerOwnershipId);
  if (buyer.closedOn !== null) {
    throw createRefusalError('The home has been sold again since.');
  }
  const joinedBuyer = listOwners(buyerResidents).find(({ membershipId }) => membershipId !== null);
  if (joinedBuyer !== undefined) {
    throw createRefusalError(`${joinedBuyer.name} has joined the app.`);
  }
  return { transaction, jobQueue, member, seller, buyerOwnershipId, changes, buyerResidents };
}

async function assertNoBuyerRecords({ transaction, buyerOwnershipId }: SaleScope): Promise<void> {
  const cases = Object.entries(UNDO_REFUSALS).map(
    ([table, reason]) =>
      sql`when exists (select from ${sql.table(table)} where ownership_id = ${buyerOwnershipId}) then ${reason}`,
  );
  const { reason } = await transaction
    .selectNoFrom(sql<string | null>`case ${sql.join(cases, sql` `)} end`.as('reason'))
    .executeTakeFirstOrThrow();
  if (reason !== null) {
    throw createRefusalError(reason);
  }
}

/** Returns the titles of the requests, applications and violations that were added after the sale. */
async function returnRecordsToSeller(scope: UndoScope): Promise<string[]> {
  const { transaction, jobQueue, member, seller, buyerOwnershipId, changes } = scope;
  const ownerships = { sellerOwnershipId: seller.ownershipId, buyerOwnershipId };
  const requestTitles = await returnRequestsToSeller(transaction, jobQueue, member, {
    ...ownerships,
    copies: changes.requests,
  });
  const violationTitles = await returnViolationsToSeller(transaction, member, {
    ...ownerships,
    copies: changes.violations,
  });
  await reopenHearingsOfSeller(transaction, member, seller.ownershipId);
  const applicationTitles = await returnApplicationsToSeller(transaction, member, ownerships);
  return [...requestTitles, ...applicationTitles, ...violationTitles].sort();
}

/** Returns what the undo did. */
async function applyUndo(scope: UndoScope): Promise<SaleUndoPreview> {
  const { transaction, seller, changes } = scope;
  const measureLedger = await startLedgerMeasurement(transaction, seller.ownershipId);
  const returnedEntries = await returnEntriesToSeller(scope, changes);
  await deleteRoutineLetters(transaction, scope.member, scope.buyerOwnershipId);
  const reissueVoters = await returnVotersToSeller(transaction, scope.jobQueue, scope.member, {
    unitId: seller.unitId,
    sellerOwnershipId: seller.ownershipId,
    buyerOwnershipId: scope.buyerOwnershipId,
  });
  await assertNoBuyerRecords(scope);
  await reopenBills(transaction, scope.member, seller.ownershipId);
  await restoreSellerCharges(scope, returnedEntries);
  await recalculateSellerLedger(scope, returnedEntries);
  const addedRecordTitles = await returnRecordsToSeller(scope);
  await deleteUnitTransfer(scope);
  const restoredMemberNames = await restoreRoster(scope, changes, scope.buyerResidents);
  await reissueVoters();
  const { wasAutopayEnrolled } = changes;
  return addPreviewHash({
    ledger: await measureLedger(),
    restoredMemberNames,
    wasAutopayEnrolled,
    addedRecordTitles,
  });
}

function buildSellerNotification({ member, seller, changes }: UndoScope, balanceCents: number): Notification {
  const unitName = formatUnitName(seller.unitLabel);
  return {
    communityId: member.communityId,
    kind: 'payment_problem',
    refId: seller.unitId,
    audience: { type: 'ownership', ownershipId: seller.ownershipId },
    email: {
      subject: `The sale of ${unitName} was undone`,
      heading: "You're listed as the owner again",
      paragraphs: [
        `The board has undone the sale that it recorded for ${unitName}. Please disregard your final statement.`,
        ...(changes.wasAutopayEnrolled
          ? ['Your autopay is off. To use it, set it up again in the app.']
          : []),
      ],
      details: [
        { label: 'Home', value: unitName },
        { label: 'Your balance', value: formatBalance(balanceCents) },
      ],
    },
  };
}

function buildBuyerNotification({ member, seller, buyerResidents }: UndoScope): Notification {
  const unitName = formatUnitName(seller.unitLabel);
  return {
    communityId: member.communityId,
    kind: 'invitation',
    refId: member.communityId,
    audience: { type: 'addresses', emails: listOwners(buyerResidents).flatMap(({ email }) => email ?? []) },
    email: {
      subject: `The sale of ${unitName} was undone`,
      heading: "You're no longer listed as the owner",
      paragraphs: [
        `The board has undone the sale that it recorded for ${unitName}. Please disregard the invitation and any bills or receipts for it.`,
        'If you did buy this home, get in touch with a board member.',
      ],
    },
  };
}

export function previewSaleUndo(
  { database, jobQueue }: Context,
  member: Member,
  transferId: string,
): Promise<SaleUndoPreview> {
  return database.transaction().execute(async (transaction) => {
    const scope = await lockUndo(transaction, jobQueue, member, transferId);
    return runAndRollBack(transaction, () => applyUndo(scope));
  });
}

export function undoSale(
  { database, jobQueue }: Context,
  member: Member,
  transferId: string,
  { reason, previewHash }: EndpointRequest<typeof endpoints.undoSale>,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const scope = await lockUndo(transaction, jobQueue, member, transferId);
    const result = await applyUndo(scope);
    assertPreviewCurrent(result, previewHash);

    const buyerNames = formatNames(listOwners(scope.buyerResidents).map(({ name }) => name));
    const description = `${formatUnitName(scope.seller.unitLabel)} to ${buyerNames || 'its buyer'}`;
    await recordAuditEvent(transaction, member, 'members', `Undid the sale of ${description}: ${reason}`, {
      type: 'unit',
      id: scope.seller.unitId,
    });
    await enqueueNotifications(transaction, jobQueue, [
      buildSellerNotification(scope, result.ledger.balanceCents),
      buildBuyerNotification(scope),
    ]);
    // Letters since the sale went to the buyer.
    await sendScheduledDuesToNewOwner(transaction, jobQueue, member, scope.seller.unitId);
    await sendInstallmentsToNewOwner(transaction, jobQueue, member, scope.seller.unitId);
  });
}
