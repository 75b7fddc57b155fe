import { formatBalance, formatCents, formatDuesTitle, formatUnitName } from '@hoa/contract';
import { groupBy, sumBy } from 'es-toolkit';
import type { Actor } from '../../../context';
import type { Transaction } from '../../../db/connection';
import type { JobQueue } from '../../../jobs/job-queue';
import { enqueueNotifications, type Notification } from '../../platform/notifications';
import { listBalances, type BulkEntry } from './bulk-void-queries';
import type { DuesCharge } from './posting';

interface BulkVoid {
  title: string;
  reason: string;
  entries: BulkEntry[];
  newDues: DuesCharge[];
}

/** One ownership's part of a `BulkVoid`. */
interface OwnerVoid extends BulkVoid {
  ownershipId: string;
  unitId: string;
  unitLabel: string;
  balanceCents: number;
}

interface Wording {
  /** It leaves out the title, which is the board's memo and may name an amount. */
  pushTitle: string;
  heading: string;
  text: string;
}

function getWording({ title, entries, newDues }: OwnerVoid): Wording {
  const amount = formatCents(sumBy(entries, (entry) => entry.amountCents));
  return newDues.length === 0
    ? {
        pushTitle: 'A charge was canceled',
        heading: `Canceled: ${title}`,
        text: `The board canceled this charge of ${amount}, so you don't owe it.`,
      }
    : {
        pushTitle: 'Your dues were corrected',
        heading: `Corrected: ${title}`,
        text: `The board replaced your bill of ${amount} with the one below. Your time to pay starts again today.`,
      };
}

function listPaymentNotes({ entries }: OwnerVoid): string[] {
  const paidCents = sumBy(entries, (entry) => entry.amountCents - entry.outstandingCents);
  return paidCents === 0
    ? []
    : [
        `The ${formatCents(paidCents)} that you already paid stays on your account, and counts toward whatever is due.`,
      ];
}

function buildVoidNotification({ communityId }: Actor, ownerVoid: OwnerVoid): Notification {
  const { pushTitle, heading, text } = getWording(ownerVoid);
  const unitName = formatUnitName(ownerVoid.unitLabel);
  return {
    communityId,
    kind: 'dues',
    refId: ownerVoid.unitId,
    audience: { type: 'ownership', ownershipId: ownerVoid.ownershipId },
    push: { title: pushTitle, body: `See the details for ${unitName}.` },
    email: {
      subject: `${heading} for ${unitName}`,
      heading,
      paragraphs: [text, ...listPaymentNotes(ownerVoid)],
      details: [
        { label: 'Home', value: unitName },
        { label: 'Reason', value: ownerVoid.reason },
        ...ownerVoid.newDues.map((dues) => ({
          label: formatDuesTitle(dues.period),
          value: formatCents(dues.amountCents),
        })),
        { label: 'Your balance', value: formatBalance(ownerVoid.balanceCents) },
      ],
    },
  };
}

/** Sends each ownership one message, which also announces any dues that replace its void ones. */
export async function notifyOfBulkVoid(
  transaction: Transaction,
  jobQueue: JobQueue,
  actor: Actor,
  bulkVoid: BulkVoid,
): Promise<void> {
  const entriesByOwnership = groupBy(bulkVoid.entries, (entry) => entry.ownershipId);
  const duesByOwnership = groupBy(bulkVoid.newDues, (dues) => dues.ownershipId);
  const balances = await listBalances(transaction, Object.keys(entriesByOwnership));
  const notifications = balances.map((balance) =>
    buildVoidNotification(actor, {
      ...bulkVoid,
      ...balance,
      entries: entriesByOwnership[balance.ownershipId] ?? [],
      newDues: duesByOwnership[balance.ownershipId] ?? [],
    }),
  );
  await enqueueNotifications(transaction, jobQueue, notifications);
}
