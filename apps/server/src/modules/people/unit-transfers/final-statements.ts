import { formatBalance, formatUnitName, getCalendarDate } from '@hoa/contract';
import type { Context } from '../../../context';
import type { Transaction } from '../../../db/connection';
import { defineQueue, scheduleByCommunity, type Worker } from '../../../jobs/job-queue';
import { PDF_CONTENT_TYPE, renderPdf } from '../../../pdf';
import {
  buildStatementLetter,
  describeBalance,
  getStatementOfOwnership,
  type PrintableStatement,
} from '../../money/statements';
import { storeFile } from '../../platform/files';
import { buildPayLink } from '../../platform/links';
import { enqueueNotification, type Notification } from '../../platform/notifications';
import { getCommunity } from '../communities';

interface Seller {
  communityId: string;
  unitId: string;
  ownershipId: string;
}

const TITLE = 'Final statement';

/** Returns undefined when the sale was undone, or an earlier attempt at the job has committed. */
function lockUnsentSale(transaction: Transaction, transferId: string): Promise<Seller | undefined> {
  return transaction
    .selectFrom('unitTransfers')
    .innerJoin('ownerships', 'ownerships.id', 'unitTransfers.sellerOwnershipId')
    .select(['unitTransfers.communityId', 'unitId', 'sellerOwnershipId as ownershipId'])
    .where('unitTransfers.id', '=', transferId)
    .where('statementFileId', 'is', null)
    .forUpdate('unitTransfers')
    .executeTakeFirst();
}

function buildNotification(
  { communityId, unitId, ownershipId }: Seller,
  statement: PrintableStatement,
  filePath: string,
): Notification {
  const unitName = formatUnitName(statement.unitLabel);
  return {
    communityId,
    kind: 'final_statement',
    refId: unitId,
    audience: { type: 'ownership', ownershipId },
    email: {
      subject: `${TITLE} for ${unitName}`,
      heading: 'Your final statement',
      highlight: formatBalance(statement.closingBalanceCents),
      paragraphs: [
        `The board has recorded the sale of ${unitName}. Your statement is attached.`,
        describeBalance(statement),
      ],
      link: statement.closingBalanceCents > 0 ? buildPayLink(ownershipId) : undefined,
      attachments: [{ fileName: `${TITLE}.pdf`, filePath }],
    },
  };
}

async function sendFinalStatement(
  { database, jobQueue, taskPool, fileStore, settings, clock }: Context,
  { transferId }: { transferId: string; communityId: string },
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const seller = await lockUnsentSale(transaction, transferId);
    if (seller === undefined) {
      return;
    }
    const community = await getCommunity(transaction, seller.communityId);
    const now = clock.getNow();
    const today = getCalendarDate(now, community.timeZone);
    const statement = await getStatementOfOwnership(transaction, seller, today);
    const letters = [await buildStatementLetter(statement, community, today)];
    const actor = { communityId: community.id, userId: null, now, today };
    const file = await storeFile(transaction, { fileStore, settings }, actor, 'statements', {
      content: await renderPdf({ taskPool }, actor, { title: TITLE, createdAt: now, letters }),
      contentType: PDF_CONTENT_TYPE,
    });
    await transaction
      .updateTable('unitTransfers')
      .set({ statementFileId: file.id })
      .where('id', '=', transferId)
      .execute();
    await enqueueNotification(transaction, jobQueue, buildNotification(seller, statement, file.path));
  });
}

/** The PDF is rendered here, so that a sale does not hold the community lock meanwhile. */
export const finalStatementQueue = defineQueue('final-statements', sendFinalStatement, scheduleByCommunity);

export const unitTransferWorkers: Worker[] = [finalStatementQueue];
