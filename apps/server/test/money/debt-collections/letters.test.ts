import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import {
  createExpiredFinalNotice,
  createOverdueRepair,
  createReferral,
  issueCollectionLetter,
  mailCollectionLetter,
} from '../../../dev/collection-factories';
import { addRosterOwner, createCharge, getSentEmails, recordCheck, runJob } from '../../support';
import { extractPdfText } from '../../support/pdf';
import { createUnitFixture, reversePayment, setDate } from '../ledger/support';
import { listEmails } from '../payments/support';
import { createDebtor, getStage, listKindsToMail } from './support';

async function readPdf(board, { pdfUrl }) {
  return extractPdfText((await board.download(pdfUrl)).bytes);
}

function withdrawStep(board, { id }) {
  return board.send(endpoints.withdrawCollectionStep, { stepId: id, reason: 'A check was mislaid' });
}

async function createReferableDebtor() {
  const fixture = await createDebtor();
  await createOverdueRepair(fixture.unit, 120);
  return { ...fixture, finalNotice: await createExpiredFinalNotice(fixture.unit) };
}

describe('the past-due letter', () => {
  test('itemizes what is overdue', async () => {
    const { board, unit } = await createDebtor();
    await createCharge(unit, { type: 'other', memo: 'Pool key', dueDate: '2027-04-15' });

    const text = await readPdf(board, await issueCollectionLetter(unit, 'past_due_letter'));

    expect(text).toContain('Please pay $450.00 within 30 days, by April 19, 2027.');
    expect(text).toMatch(/February dues Feb 1, 2027 \$200\.00.*Late fee for March dues.*Total \$450\.00/);
    expect(text).not.toContain('Pool key');
  });

  test('shows on the account that its owner has responded', async () => {
    const { board, unit, resident } = await createDebtor();
    const { id: letterId } = await issueCollectionLetter(unit, 'past_due_letter');

    await resident.call(endpoints.createLetterResponse, { letterId, text: 'Can I have a payment plan?' });

    const { steps } = await board.call(endpoints.getDebtCollection, { unitId: unit.id });
    expect(steps).toMatchObject([{ id: letterId, hasResponse: true }]);
  });

  test('goes by mail as well as by e-mail', async () => {
    const { server, board, unit } = await createDebtor();

    await issueCollectionLetter(unit, 'past_due_letter');

    expect(await listKindsToMail(board)).toEqual(['past_due_letter']);
    expect(await listEmails(server, 'A past-due letter')).toMatchObject([{ to: 'dana@example.com' }]);
  });

  test('is issued once when two requests arrive together', async () => {
    const { unit } = await createDebtor();

    const [first, second] = await Promise.all([
      issueCollectionLetter(unit, 'past_due_letter'),
      issueCollectionLetter(unit, 'past_due_letter'),
    ]);

    expect(second.id).toBe(first.id);
  });

  test('is refused when a payment came after its preview', async () => {
    const { board, unit } = await createDebtor();
    const request = { unitId: unit.id, kind: 'past_due_letter' };
    const { previewHash } = await board.call(endpoints.getCollectionLetterPreview, request);
    await recordCheck(unit, { amountCents: 5000, receivedOn: '2027-03-20' });

    const { body } = await board.send(endpoints.issueCollectionLetter, { ...request, previewHash });

    expect(body.code).toBe('preview_outdated');
  });

  test('leaves To mail once it is paid', async () => {
    const { server, board, unit } = await createDebtor();
    await issueCollectionLetter(unit, 'past_due_letter');
    await recordCheck(unit, { amountCents: 45000, receivedOn: '2027-03-20' });

    await runJob(server, 'debt-collections');

    expect(await listKindsToMail(board)).toEqual([]);
  });

  test('does not count for a later debt', async () => {
    const { server, unit } = await createDebtor();
    await mailCollectionLetter(unit, 'past_due_letter');
    await recordCheck(unit, { amountCents: 45000, receivedOn: '2027-03-20' });
    setDate(server, '2027-09-20');

    await createOverdueRepair(unit, 365);

    expect(await getStage(unit)).toBe('overdue');
  });

  test('counts again when the payment is returned', async () => {
    const { server, board, unit } = await createDebtor();
    const { id: letterId } = await mailCollectionLetter(unit, 'past_due_letter');
    const check = await recordCheck(unit, { amountCents: 45000, receivedOn: '2027-03-20' });
    await runJob(server, 'debt-collections');

    await reversePayment(unit, check);
    await runJob(server, 'debt-collections');

    expect(await getStage(unit)).toBe('past_due_letter');
    expect(await board.call(endpoints.getLetter, { letterId })).toMatchObject({ matterStatus: 'open' });
  });
});

describe('the final notice', () => {
  test.each([
    ['2027-04-24', 409],
    ['2027-04-25', 200],
  ])('counts from the mailing on March 25: on %s it gets %i', async (date, expectedStatusCode) => {
    const { server, board, unit } = await createDebtor();
    const { id } = await issueCollectionLetter(unit, 'past_due_letter');
    setDate(server, date);
    await board.call(endpoints.createMailing, {
      letterIds: [id],
      mailedOn: '2027-03-25',
      method: 'first_class',
    });

    const response = await board.send(endpoints.issueCollectionLetter, {
      unitId: unit.id,
      kind: 'final_notice',
    });

    expect(response.statusCode).toBe(expectedStatusCode);
  });

  test('allows 45 days, offers a plan, and warns of a referral and a lien', async () => {
    const { board, finalNotice } = await createReferableDebtor();

    expect(await readPdf(board, finalNotice)).toMatch(
      /within 45 days.*to an attorney.*a lien on your home.*ask for a payment plan/,
    );
  });

  test('is not delivered by first-class mail', async () => {
    const { server, board, unit } = await createReferableDebtor();
    const { id } = await issueCollectionLetter(unit, 'final_notice');
    await board.call(endpoints.createMailing, {
      letterIds: [id],
      mailedOn: '2027-03-20',
      method: 'first_class',
    });
    setDate(server, '2027-06-20');

    const { body } = await board.send(endpoints.createReferral, { unitId: unit.id, voteDate: '2027-06-20' });

    expect(body.code).toBe('letter_not_delivered');
  });
});

describe('the referral', () => {
  test('is one PDF with the vote, the proof of mailing, the ledger and the letters', async () => {
    const { board, unit } = await createReferableDebtor();

    const text = await readPdf(board, await createReferral(unit));

    expect(text).toMatch(
      /Board's vote.*March 20, 2027.*Proof of mailing.*tracking number 9407.*Starting balance.*Your account is past due.*Your account is still past due/,
    );
  });

  test.each(['2027-03-21', '2026-03-20'])('refuses a vote on %s', async (voteDate) => {
    const { board, unit } = await createReferableDebtor();

    const { body } = await board.send(endpoints.createReferral, { unitId: unit.id, voteDate });

    expect(body.fieldErrors).toEqual({ voteDate: 'Choose a date from November 20, 2026 to today.' });
  });
});

describe('withdrawing', () => {
  test('a referral returns the debt to the final notice', async () => {
    const { board, unit } = await createReferableDebtor();

    await withdrawStep(board, await createReferral(unit));

    expect(await getStage(unit)).toBe('final_notice');
  });

  test('is refused for a step that another has followed', async () => {
    const { board, unit, finalNotice } = await createReferableDebtor();
    await createReferral(unit);

    expect((await withdrawStep(board, finalNotice)).body.code).toBe('step_not_latest');
  });

  test('a letter tells the owner to disregard it', async () => {
    const { server, board, unit } = await createDebtor();

    await withdrawStep(board, await issueCollectionLetter(unit, 'past_due_letter'));

    expect(await listEmails(server, 'An account update')).toMatchObject([
      { text: expect.stringContaining('Please disregard the past-due letter') },
    ]);
  });

  test('a letter that never reached its owner leaves nothing to send', async () => {
    const { server, board, unit } = await createUnitFixture();
    await addRosterOwner(unit, { mailingAddress: '40 Maple Court' });
    await createOverdueRepair(unit, 30);

    await withdrawStep(board, await issueCollectionLetter(unit, 'past_due_letter'));

    expect(await listKindsToMail(board)).toEqual([]);
    expect(await getSentEmails(server)).toEqual([]);
  });

  test('a letter lets the same letter be issued again that day', async () => {
    const { board, unit } = await createDebtor();
    await withdrawStep(board, await issueCollectionLetter(unit, 'past_due_letter'));

    await issueCollectionLetter(unit, 'past_due_letter');

    expect(await getStage(unit)).toBe('past_due_letter');
  });
});
