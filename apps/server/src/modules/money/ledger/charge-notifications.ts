import { formatBalance, formatCents, formatDate, formatUnitName, type OpenCharge } from '@hoa/contract';
import { chunk, lowerFirst } from 'es-toolkit';
import { sql, type NotNull } from 'kysely';
import { SLICE_LENGTH } from '../../../concurrency/slices';
import type { Actor } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';
import type { JobQueue } from '../../../jobs/job-queue';
import { buildPayLink } from '../../platform/links';
import { enqueueNotifications, type Notification } from '../../platform/notifications';
import { selectBalanceCents } from './balances';
import { LEDGER_ENTRY_COLUMNS, toLedgerEntry } from './entries';
import { selectIsOnHold } from './plans-and-holds';

interface PostedCharge extends OpenCharge {
  duesChargeId: string | null;
  unitLabel: string;
  balanceCents: number;
  isAutopayEnrolled: boolean;
}

/** The memo of an automatic fee is "For March dues". */
function listReasons({ duesChargeId, memo }: PostedCharge): string[] {
  return duesChargeId === null
    ? []
    : [
        `This fee is ${lowerFirst(memo)}, which weren't paid in time. If you did pay in time, tell the board.`,
      ];
}

/** The title of most charges is the board's memo, which may name an amount. */
function getPushTitle({ type, title }: PostedCharge): string {
  if (type === 'dues') {
    return `${title} are posted`;
  }
  return type === 'late_fee' ? 'A late fee was added' : 'You have a new charge';
}

function listParagraphs(charge: PostedCharge): string[] {
  const { type, amountCents, outstandingCents, balanceCents, isAutopayEnrolled } = charge;
  if (outstandingCents === 0) {
    return ['The credit on your account covers this, so there is nothing to pay.'];
  }
  if (balanceCents <= 0) {
    return ['Your credit will pay this when it is due, unless dues use the credit first.'];
  }
  const autopayStep =
    type === 'dues'
      ? 'If you use autopay, there is nothing to do. Otherwise, use the link below or pay the way you usually do.'
      : 'Autopay takes only dues, so please pay this yourself. The link below shows the ways to pay.';
  const nextStep = isAutopayEnrolled
    ? autopayStep
    : 'This is now on your account. The link below shows the ways to pay.';
  return outstandingCents < amountCents
    ? [`Your credit covers part of this, which leaves ${formatCents(outstandingCents)}.`, nextStep]
    : [nextStep];
}

function buildChargeNotification({ communityId }: Actor, charge: PostedCharge): Notification {
  const unitName = formatUnitName(charge.unitLabel);
  const isCovered = charge.outstandingCents === 0;
  const status = isCovered ? 'covered by your credit' : `due ${formatDate(charge.dueDate, 'short')}`;
  return {
    communityId,
    kind: 'dues',
    refId: charge.unitId,
    audience: { type: 'ownership', ownershipId: charge.ownershipId },
    push: { title: getPushTitle(charge), body: `${unitName}: ${status}.` },
    email: {
      subject: `${charge.title} for ${unitName}`,
      heading: charge.title,
      highlight: formatCents(charge.amountCents),
      link: charge.balanceCents > 0 ? buildPayLink(charge.ownershipId) : undefined,
      paragraphs: [...listReasons(charge), ...listParagraphs(charge)],
      details: [
        { label: 'Home', value: unitName },
        { label: 'Due', value: formatDate(charge.dueDate, 'long') },
        { label: 'Your balance', value: formatBalance(charge.balanceCents) },
      ],
    },
  };
}

async function listPostedCharges(transaction: Transaction, chargeIds: string[]): Promise<PostedCharge[]> {
  const rows = await transaction
    .selectFrom('ledgerEntries as charges')
    .select([...LEDGER_ENTRY_COLUMNS, 'duesChargeId'])
    .select([
      sql<string>`(select label from units where units.id = charges.unit_id)`.as('unitLabel'),
      selectBalanceCents(sql.ref('charges.ownershipId')).as('balanceCents'),
      sql<boolean>`exists (
        select from autopay_enrollments where ownership_id = charges.ownership_id and status = 'active'
      )`.as('isAutopayEnrolled'),
    ])
    .where(isAnyOf('id', chargeIds))
    .where(({ not }) => not(selectIsOnHold('charges.ownershipId')))
    .$narrowType<{ dueDate: NotNull }>()
    .execute();
  return rows.map(toLedgerEntry);
}

/** Tells the residents who owe each of `chargeIds` that it was posted, unless their ownership is on hold. */
export async function notifyOfCharges(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  chargeIds: string[],
): Promise<void> {
  for (const sliceIds of chunk(chargeIds, SLICE_LENGTH)) {
    const charges = await listPostedCharges(transaction, sliceIds);
    const notifications = charges.map((charge) => buildChargeNotification(actor, charge));
    await enqueueNotifications(transaction, jobQueue, notifications);
  }
}
