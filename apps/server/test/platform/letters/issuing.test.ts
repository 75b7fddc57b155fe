import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { drainQueues } from '../../../dev/context';
import { buildBoardActor, buildLetterDraft, createLetter } from '../../../dev/letter-factories';
import { buildBatchPreview, enqueueLetters } from '../../../src/modules/platform/letters';
import { createCommunityWithResident, createUnit, getSentEmails, sellUnit } from '../../support';
import { extractPdfText } from '../../support/pdf';
import {
  createCommunityWithOwner,
  createPaperUnit,
  getLetter,
  listNumbersToMail,
  mailLetters,
  setDate,
} from './support';

const PROXY_FORM = { name: 'Proxy form', blocks: [{ type: 'paragraph', text: 'I appoint:' }] };

function enqueueDrafts(community, drafts) {
  const { database, jobQueue } = community.server.context;
  return database
    .transaction()
    .execute((transaction) => enqueueLetters(transaction, jobQueue, buildBoardActor(community), drafts));
}

test('prints the table of a section', async () => {
  const { board, unit } = await createCommunityWithResident();
  const table = {
    columns: [{ label: 'Charge' }, { label: 'Amount', align: 'right' }],
    rows: [['March dues', '$200.00']],
    totalRow: ['Total', '$200.00'],
  };

  const { pdfUrl } = await createLetter(unit, { sections: [{ heading: 'What you owe', text: '', table }] });

  const text = await extractPdfText((await board.download(pdfUrl)).bytes);
  expect(text).toContain('What you owe Charge Amount March dues $200.00 Total $200.00');
});

test('e-mails a form as a file of its own', async () => {
  const { server, unit } = await createCommunityWithResident();

  await createLetter(unit, { forms: [PROXY_FORM] });

  const [{ attachments }] = await getSentEmails(server);
  expect(attachments.map(({ fileName }) => fileName)).toEqual(['Letter 1.pdf', 'Proxy form.pdf']);
});

test('the notice endpoints know no letter of another kind', async () => {
  const { resident, unit } = await createCommunityWithResident();

  const { id: noticeId } = await createLetter(unit);

  expect((await resident.call(endpoints.listNotices)).items).toEqual([]);
  expect((await resident.send(endpoints.getNotice, { noticeId })).statusCode).toBe(404);
});

describe('a newer letter of the same kind and matter', () => {
  test('replaces the older one', async () => {
    const { board, unit } = await createCommunityWithOwner();
    const olderLetter = await createLetter(unit);

    const newerLetter = await createLetter(unit, { matterId: olderLetter.matterId, subject: 'Corrected' });

    expect(await getLetter(board, olderLetter)).toMatchObject({
      isReplaced: true,
      replacementId: newerLetter.id,
      needsMailing: false,
    });
  });

  test("does not replace another ownership's", async () => {
    const { board, community, unit } = await createCommunityWithOwner();
    const { matterId } = await createLetter(unit);

    await createLetter(await createPaperUnit(community, '5A'), { matterId });

    expect(await listNumbersToMail(board)).toEqual([1, 2]);
  });

  test('is not replaced by an older draft that waited in the queue', async () => {
    const { server, board, community, unit } = await createCommunityWithOwner();
    const matterId = randomUUID();
    await enqueueDrafts(community, [buildLetterDraft(unit, { matterId, subject: 'Outdated' })]);
    setDate(server, '2027-03-11');
    await createLetter(unit, { matterId, subject: 'Corrected' });

    await drainQueues(server.context);

    expect((await board.call(endpoints.listLetters)).items).toMatchObject([{ subject: 'Corrected' }]);
  });
});

test('the preview of a batch counts its paper letters and missing addresses', async () => {
  const { server, database, community, unit } = await createCommunityWithResident();
  const units = [unit, await createPaperUnit(community, '5A'), await createUnit(community, { label: '6C' })];
  const drafts = units.map((addressedUnit) => buildLetterDraft(addressedUnit));

  const { batch } = await buildBatchPreview(database, server.context, buildBoardActor(community), drafts, {});

  expect(batch).toEqual({ letterCount: 3, paperCount: 2, missingAddressCount: 1 });
});

describe('undoing a sale', () => {
  async function createSale() {
    const fixture = await createCommunityWithOwner();
    const { id: transferId, buyerOwnershipId } = await sellUnit(fixture.unit, '2027-03-10');
    return {
      ...fixture,
      buyerUnit: { ...fixture.unit, ownershipId: buyerOwnershipId },
      undoSale: () => fixture.board.call(endpoints.undoSale, { transferId, reason: 'Wrong unit' }),
    };
  }

  test("deletes the buyer's routine letter and its mailing", async () => {
    const { board, buyerUnit, undoSale } = await createSale();
    await mailLetters(board, [await createLetter(buyerUnit, { forms: [PROXY_FORM] })]);

    await undoSale();

    expect((await board.call(endpoints.listLetters)).items).toEqual([]);
    expect((await board.call(endpoints.listMailings)).items).toEqual([]);
  });

  test("drops the buyer's queued letter", async () => {
    const { server, board, community, buyerUnit, undoSale } = await createSale();
    await enqueueDrafts(community, [buildLetterDraft(buyerUnit)]);
    await undoSale();

    await drainQueues(server.context);

    expect((await board.call(endpoints.listLetters)).items).toEqual([]);
  });
});
