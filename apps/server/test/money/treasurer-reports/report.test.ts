import { PDFDocument } from '@cantoo/pdf-lib';
import { endpoints } from '@hoa/contract';
import { unzipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { createPhotoFile } from '../../support/files';
import { createCharge, recordCheck, setClock } from '../../support';
import { extractPdfText } from '../../support/pdf';
import {
  closeOpenMonth,
  createClosedMarch,
  createOpenMarch,
  downloadPages,
  reconcileAllRecords,
  sendReopening,
} from '../closed-months/support';
import { createExpense } from '../journal/support';

async function createStatementFile(passwords) {
  const document = await PDFDocument.create();
  document.addPage().drawText('First Federal statement');
  if (passwords !== undefined) {
    document.encrypt(passwords);
  }
  return new File([await document.save()], 'statement.pdf');
}

async function closeAndFindPage({ board, accounting }, title) {
  const { pdfUrl } = await closeOpenMonth(accounting);
  return (await downloadPages(board, pdfUrl)).find((page) => page.startsWith(title));
}

test('keeps its text when names change later', async () => {
  const { board, accounting, getCategoryId } = await createOpenMarch();
  const { vendorId } = await createExpense(accounting);
  const { pdfUrl } = await closeOpenMonth(accounting);
  const originalPages = await downloadPages(board, pdfUrl);

  await board.call(endpoints.updateVendor, { vendorId, name: 'Another name' });
  await board.call(endpoints.updateGlAccount, { glAccountId: getCategoryId('Landscaping'), name: 'Grounds' });
  await board.call(endpoints.updateCommunity, { name: 'Oak Ridge' });

  expect(await downloadPages(board, pdfUrl)).toEqual(originalPages);
});

test('is the same file after its signers change their names', async () => {
  const { server, board, sam, march } = await createClosedMarch();
  await sam.call(endpoints.reviewClosedMonth, { closedMonthId: march.id });
  const { bytes: originalBytes } = await board.download(march.pdfUrl);

  setClock(server, '2027-04-05T17:00:00Z');
  await board.call(endpoints.updateMe, { name: 'Grace Lee' });
  await sam.call(endpoints.updateMe, { name: 'Sam Adeyemi' });

  expect((await board.download(march.pdfUrl)).bytes.equals(originalBytes)).toBe(true);
});

test('has the year to date from the second month on', async () => {
  const fixture = await createClosedMarch();

  setClock(fixture.server, '2027-05-01T17:00:00Z');

  expect(await closeAndFindPage(fixture, 'Income statement, year to date')).toContain('Apr 30, 2027');
});

test('cannot be changed in the database', async () => {
  const { database } = await createClosedMarch();

  await expect(database.updateTable('treasurerReports').set({ content: '{}' }).execute()).rejects.toThrow(
    'append-only',
  );
});

test('names its reviewer on the first page', async () => {
  const { sam, march } = await createClosedMarch();

  await sam.call(endpoints.reviewClosedMonth, { closedMonthId: march.id });

  expect((await downloadPages(sam, march.pdfUrl))[0]).toContain('Reviewed April 2, 2027, by Sam Okafor');
});

test('stays with the board after a reopening, and says so on every page', async () => {
  const { board, march } = await createClosedMarch();

  await sendReopening(board, march.id);

  expect(
    (await downloadPages(board, march.pdfUrl)).filter((page) => !page.includes('Reopened since')),
  ).toEqual([]);
});

test('is in the export', async () => {
  const { board } = await createClosedMarch();

  const files = unzipSync((await board.send(endpoints.exportCommunity)).bytes);

  expect(await extractPdfText(files["Accounting/Treasurer's reports/2027-03.pdf"])).toContain(
    'Balance sheet',
  );
});

test("works a later statement back to the month's last day", async () => {
  const fixture = await createOpenMarch();
  await createExpense(fixture.accounting, { paidOn: '2027-04-01', amountCents: 18000 });
  const statement = { statementDate: '2027-04-02', statementBalanceCents: 1000000 };
  await fixture.board.call(endpoints.createReconciliation, {
    bankAccountId: fixture.operatingId,
    ...statement,
  });

  expect(await closeAndFindPage(fixture, 'Bank reconciliations')).toContain(
    'Apr 2 $9,820.00 Less what the books have after Mar 31 $180.00 Balance in the books, Mar 31 $10,000.00',
  );
});

describe('an attached statement', () => {
  async function closeWithStatement(file) {
    const { board, accounting } = await createOpenMarch();
    const { id: reconciliationId } = await reconcileAllRecords(accounting, '2027-03-31');
    const attachment = await board.call(endpoints.createAttachment, { file });
    await board.call(endpoints.updateReconciliation, { reconciliationId, attachmentIds: [attachment.id] });
    return { board, reconciliationId, pdfUrl: (await closeOpenMonth(accounting)).pdfUrl };
  }

  async function attachAndDownload(file) {
    const { board, pdfUrl } = await closeWithStatement(file);
    return downloadPages(board, pdfUrl);
  }

  test('stays in the report when its reconciliation loses it', async () => {
    const { board, reconciliationId, pdfUrl } = await closeWithStatement(await createStatementFile());

    await board.call(endpoints.updateReconciliation, { reconciliationId, attachmentIds: [] });

    expect((await downloadPages(board, pdfUrl)).at(-1)).toContain('First Federal statement');
  });

  test('stays in the export when its reconciliation loses it', async () => {
    const { board, reconciliationId } = await closeWithStatement(await createStatementFile());

    await board.call(endpoints.updateReconciliation, { reconciliationId, attachmentIds: [] });

    const files = unzipSync((await board.send(endpoints.exportCommunity)).bytes);
    expect(Object.keys(files)).toContain('Accounting/Bank statements/2027-03 replaced.pdf');
  });

  test.each([
    ['follows the report', undefined, 'First Federal statement'],
    ['follows it although the bank forbade changes', { ownerPassword: 'bank' }, 'First Federal statement'],
    [
      'with a password gets a page that says so',
      { userPassword: 'secret' },
      "This file can't be shown here.",
    ],
  ])('%s', async (_description, passwords, expectedText) => {
    const pages = await attachAndDownload(await createStatementFile(passwords));

    expect(pages.at(-1)).toContain(expectedText);
  });

  test('that is a photo gets a page', async () => {
    const pages = await attachAndDownload(await createPhotoFile({ width: 60, height: 80 }));

    expect(pages.slice(-2)).toEqual([expect.stringContaining('General ledger'), '']);
  });
});

describe('aging', () => {
  test('is as of the last day, whatever was paid since', async () => {
    const fixture = await createOpenMarch();
    await createCharge(fixture.unit, { type: 'other', amountCents: 15000, dueDate: '2026-12-01' });
    await createCharge(fixture.unit, { type: 'other', amountCents: 5000, dueDate: '2027-03-20' });
    await recordCheck(fixture.unit, { amountCents: 20000, receivedOn: '2027-04-01' });

    expect(await closeAndFindPage(fixture, 'Aging')).toContain('Unit 4B – $50.00 – – $150.00 $200.00');
  });

  test('counts a check that was returned only in the next month', async () => {
    const fixture = await createOpenMarch();
    await createCharge(fixture.unit, { type: 'other', amountCents: 15000, dueDate: '2026-12-01' });
    const { id: entryId } = await recordCheck(fixture.unit, { amountCents: 15000, receivedOn: '2027-03-10' });
    await createCharge(fixture.unit, { type: 'other', amountCents: 5000, dueDate: '2027-03-20' });
    await fixture.board.call(endpoints.reversePayment, { entryId, reason: 'Bounced' });

    expect(await closeAndFindPage(fixture, 'Aging')).toContain('Unit 4B – $50.00 – – – $50.00');
  });
});
