import { endpoints } from '@hoa/contract';
import { describe, expect, test, vi } from 'vitest';
import { createCommunityWithOwner, createPaperUnit } from '../../platform/letters/support';
import { addRosterOwner, createCharge, createUnit, recordCheck, sellUnit } from '../../support';
import {
  getClearance,
  getQrCodeBounds,
  getWindowBounds,
  isCrossedByFold,
  joinText,
  listTextBoxes,
  REQUIRED_CLEARANCE,
} from '../../support/envelope';
import { extractPdfPages } from '../../support/pdf';
import { decodeQrCode } from '../../support/qr-code';
import { createUnitFixture, runBillingJobs } from '../ledger/support';
import { getPageText, readPayPage } from '../pay-links/support';
import {
  BILL_DATE,
  createBilledUnit,
  createOwnedUnit,
  listBillsToMail,
  listDuesEmails,
  runBillJob,
} from './support';

/** Doris Vance has only a mailing address, and April's bill is in To mail. */
async function createPaperBill() {
  const fixture = await createCommunityWithOwner();
  await runBillJob(fixture.server);
  return fixture;
}

async function printLetters(board) {
  return (await board.send(endpoints.downloadLettersToMail, { isOneSided: true })).bytes;
}

async function readScannedPage(server, pdfBytes) {
  return getPageText(await server.app.inject(await decodeQrCode(pdfBytes)));
}

async function readEnvelopeWindow(pdfBytes) {
  const bounds = getWindowBounds({ right: 0, up: 0 });
  const boxes = await listTextBoxes(pdfBytes);
  return joinText(boxes.filter((box) => getClearance(box, bounds) >= REQUIRED_CLEARANCE));
}

test("a printed bill's QR code opens the pay page", async () => {
  const { server, board } = await createPaperBill();

  const pageText = await readScannedPage(server, await printLetters(board));

  expect(pageText).toContain('Unit 4B Amount due $200.00 Due Apr 1');
});

test("a bill's pay page names the part that is overdue", async () => {
  const { unit } = await createPaperBill();
  await createCharge(unit, { type: 'fine', amountCents: 5000, dueDate: '2027-02-01' });

  expect(await readPayPage(unit)).toContain('$250.00 Includes $50.00 due since Feb 1');
});

test('a bill that is opened after a reset has a QR code that works', async () => {
  const { server, board, unit } = await createPaperBill();
  const [bill] = await listBillsToMail(board);
  await board.call(endpoints.resetLinks, { unitId: unit.id });

  const { bytes } = await board.send(endpoints.downloadLetter, { letterId: bill.id });

  expect(await readScannedPage(server, bytes)).toContain('Pay $200.00');
});

test('a bill prints on one page, as it was issued', async () => {
  const { board, unit } = await createPaperBill();
  await createCharge(unit, { type: 'fine', amountCents: 5000 });

  const pages = await extractPdfPages(await printLetters(board));

  expect(pages).toEqual([
    expect.stringContaining('April dues $200.00 Earlier balance $0.00 Amount due $200.00'),
  ]);
});

test('a bill keeps the names and the address that it was issued with', async () => {
  const { board, unit } = await createPaperBill();
  const issuedPages = await extractPdfPages(await printLetters(board));

  await board.call(endpoints.updateCommunity, { name: 'Oak Row', mailingAddress: 'PO Box 77' });
  await board.call(endpoints.updateUnit, { unitId: unit.id, label: '9Z' });

  expect(await extractPdfPages(await printLetters(board))).toEqual(issuedPages);
});

test("an envelope's window shows a bill's address", async () => {
  const { board } = await createPaperBill();

  const visibleText = await readEnvelopeWindow(await printLetters(board));

  expect(visibleText).toBe('Doris Vance 8 Elm Street Columbus, OH 43215');
});

test("no fold crosses a bill's QR code", async () => {
  const { board } = await createPaperBill();

  const bounds = await getQrCodeBounds(await printLetters(board));

  expect(isCrossedByFold(bounds)).toBe(false);
});

test('sending bills renders no PDF', async () => {
  const { server } = await createCommunityWithOwner();
  const runTask = vi.spyOn(server.context.taskPool, 'runTask');

  await runBillJob(server);

  expect(runTask).not.toHaveBeenCalled();
});

test('a unit with neither an owner nor an address has no bill to mail', async () => {
  const { server, board } = await createUnitFixture();

  await runBillJob(server);

  expect(await listBillsToMail(board)).toEqual([]);
});

test('the bill of an owner with e-mail needs no paper', async () => {
  const { board } = await createBilledUnit();

  expect(await listBillsToMail(board)).toEqual([]);
});

test("the board's note is in the e-mail, which has no PDF", async () => {
  const { server, board } = await createOwnedUnit();
  await board.call(endpoints.updateLetterWording, {
    kind: 'bill',
    passages: [{ key: 'note', text: 'The pool opens May 1.' }],
  });

  await runBillJob(server);

  expect(await listDuesEmails(server)).toMatchObject([
    { text: expect.stringContaining('The pool opens May 1.'), attachments: [] },
  ]);
});

describe('To mail', () => {
  test.each([
    ['is paid', (unit) => recordCheck(unit, { amountCents: 20000, receivedOn: BILL_DATE })],
    [
      "is a seller's",
      (unit) => sellUnit(unit, BILL_DATE, { buyer: { name: 'Ines Duarte', email: 'ines@example.com' } }),
    ],
  ])('loses a bill that %s', async (_, changeUnit) => {
    const { server, board, unit } = await createPaperBill();
    await changeUnit(unit);

    await runBillJob(server);

    expect(await listBillsToMail(board)).toEqual([]);
  });

  test("has the seller's bill again after a sale is undone", async () => {
    const { server, board, unit } = await createPaperBill();
    const [sellerBill] = await listBillsToMail(board);
    const sale = await sellUnit(unit, BILL_DATE);
    await runBillJob(server);

    await board.call(endpoints.undoSale, { transferId: sale.id, reason: 'Wrong unit' });

    expect(await listBillsToMail(board)).toMatchObject([{ id: sellerBill.id }]);
  });

  test("can group a period's bills, since they share their title and subject", async () => {
    const { server, board, community } = await createCommunityWithOwner();
    await createPaperUnit(community, '5A');

    await runBillJob(server);

    const expectedLetter = { title: 'April bill', subject: 'Dues for April' };
    expect((await board.call(endpoints.listLettersToMail)).letters).toMatchObject([
      expectedLetter,
      expectedLetter,
    ]);
  });

  test('holds only the newest bill', async () => {
    const { server, board } = await createPaperBill();
    await runBillingJobs(server, '2027-04-01');

    await runBillJob(server, '2027-04-21');

    expect(await listBillsToMail(board)).toMatchObject([{ title: 'May bill' }]);
  });
});

describe('statements for paper owners', () => {
  /** 4B has only a mailing address, 5A has e-mail, and 6A has e-mail but prefers paper. All three owe. */
  async function createOwingOwners() {
    const fixture = await createCommunityWithOwner();
    await createCharge(fixture.unit);
    for (const [label, deliveryPreference] of Object.entries({ '5A': 'electronic', '6A': 'paper' })) {
      const unit = await createUnit(fixture.community, { label });
      await addRosterOwner(unit, {
        email: `owner-${label}@example.com`,
        mailingAddress: 'PO Box 1',
        deliveryPreference,
      });
      await createCharge(unit);
    }
    return fixture;
  }

  test('leave out the owners whom e-mail reaches', async () => {
    const { board } = await createOwingOwners();

    const { bytes } = await board.send(endpoints.downloadOwingStatements, {
      isPaperOnly: true,
      isOneSided: true,
    });

    expect(await extractPdfPages(bytes)).toEqual([
      expect.stringContaining('Unit 4B'),
      expect.stringContaining('Unit 6A'),
    ]);
  });

  test("have the address in an envelope's window", async () => {
    const { board } = await createOwingOwners();

    const { bytes } = await board.send(endpoints.downloadOwingStatements, { isPaperOnly: true });

    expect(await readEnvelopeWindow(bytes)).toBe('Doris Vance 8 Elm Street Columbus, OH 43215');
  });

  test('are counted', async () => {
    const { board } = await createOwingOwners();

    expect(await board.call(endpoints.countPaperStatements)).toEqual({ statementCount: 2 });
  });

  test('have a QR code that opens the pay page', async () => {
    const { server, board } = await createOwingOwners();

    const { bytes } = await board.send(endpoints.downloadOwingStatements, { isPaperOnly: true });

    expect(await readScannedPage(server, bytes)).toContain('Unit 4B Amount due $200.00');
  });
});
