import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createNotice, createViolation } from '../../../dev/violation-factories';
import { downloadCsvRows } from '../../platform/exports/support';
import {
  createCommunityWithResident,
  getBalanceCents,
  getLedger,
  getSentEmails,
  setClock,
} from '../../support';

/** A violation whose cure date and response period ended with March 31, a minute ago in New York. */
async function createOverdueViolation() {
  const { server, board, resident, unit } = await createCommunityWithResident({
    now: '2027-03-01T17:00:00Z',
  });
  const { id: noticeId, violationId } = await createNotice(unit, { cureBy: '2027-03-31' });
  await resident.call(endpoints.markNoticeRead, { noticeId });
  setClock(server, '2027-04-01T04:01:00Z');
  return {
    server,
    unit,
    violationId,
    setStatus: (status, fields) =>
      board.send(endpoints.setViolationStatus, { violationId, status, ...fields }),
    addFine: (amountCents) => board.send(endpoints.addViolationFine, { violationId, amountCents }),
  };
}

test.each([
  ['cured', 409],
  ['escalated', 409],
  ['closed', 200],
])('answers a move from draft to %s with %i', async (status, expectedStatusCode) => {
  const { board, unit } = await createCommunityWithResident();
  const { id: violationId } = await createViolation(unit);

  const { statusCode } = await board.send(endpoints.setViolationStatus, { violationId, status });

  expect(statusCode).toBe(expectedStatusCode);
});

test.each([
  ['escalated', 'cured', 200],
  ['escalated', 'closed', 200],
  ['cured', 'closed', 200],
  ['cured', 'escalated', 409],
  ['closed', 'cured', 409],
])('answers a move from %s to %s with %i', async (firstStatus, secondStatus, expectedStatusCode) => {
  const { setStatus } = await createOverdueViolation();
  await setStatus(firstStatus);

  expect((await setStatus(secondStatus)).statusCode).toBe(expectedStatusCode);
});

test('marks a violation cured before its cure date', async () => {
  const { board, unit } = await createCommunityWithResident();
  const { violationId } = await createNotice(unit, { cureBy: '2027-03-31' });

  const violation = await board.call(endpoints.setViolationStatus, { violationId, status: 'cured' });

  expect(violation.status).toBe('cured');
});

test("refuses to escalate in the last minute of the cure date in the community's time zone", async () => {
  const { server, setStatus } = await createOverdueViolation();
  setClock(server, '2027-04-01T03:59:00Z');

  expect((await setStatus('escalated')).body.code).toBe('cure_date_not_passed');
});

test('posts the fine of an escalation to the ledger, linked to its violation', async () => {
  const { unit, violationId, setStatus } = await createOverdueViolation();

  await setStatus('escalated', { fineCents: 5000 });

  expect((await getLedger(unit)).items).toMatchObject([
    { type: 'fine', amountCents: 5000, dueDate: '2027-05-01', violationId },
  ]);
});

test('posts one fine for two concurrent escalations', async () => {
  const { unit, setStatus } = await createOverdueViolation();

  await Promise.all([
    setStatus('escalated', { fineCents: 5000 }),
    setStatus('escalated', { fineCents: 5000 }),
  ]);

  expect(await getBalanceCents(unit)).toBe(5000);
});

test('refuses a second fine', async () => {
  const { setStatus, addFine } = await createOverdueViolation();
  await setStatus('escalated', { fineCents: 5000 });

  expect((await addFine(7500)).body.message).toBe('This violation already has a $50.00 fine.');
});

test('accepts a corrected fine after the first is voided', async () => {
  const { unit, setStatus, addFine } = await createOverdueViolation();
  const { body } = await setStatus('escalated', { fineCents: 50000 });
  await unit.community.board.call(endpoints.voidLedgerEntry, { entryId: body.fine.entryId, reason: 'Typo' });

  await addFine(5000);

  expect(await getBalanceCents(unit)).toBe(5000);
});

async function createViolationWithWaivedFine() {
  const fixture = await createOverdueViolation();
  const { body } = await fixture.setStatus('escalated', { fineCents: 5000 });
  const { board } = fixture.unit.community;
  setClock(fixture.server, '2027-04-02T15:00:00Z');
  await board.call(endpoints.voidLedgerEntry, { entryId: body.fine.entryId, reason: 'First offense' });
  return fixture;
}

test('lists a waiver in the history between two fines', async () => {
  const { server, addFine } = await createViolationWithWaivedFine();
  setClock(server, '2027-04-03T15:00:00Z');

  const { body } = await addFine(2500);

  expect(body.history.slice(-3)).toMatchObject([
    { kind: 'fined', detail: '$50.00' },
    { kind: 'fine_waived', detail: '$50.00 · First offense', authorName: 'Grace Kim' },
    { kind: 'fined', detail: '$25.00' },
  ]);
});

test('exports a waiver with the history', async () => {
  const { unit } = await createViolationWithWaivedFine();

  const rows = await downloadCsvRows(unit.community, 'Violations/History.csv');

  expect(rows.at(-1)).toMatchObject({ Change: 'Fine waived', Details: '$50.00 · First offense' });
});

test('refuses a fine before escalation', async () => {
  const { addFine } = await createOverdueViolation();

  expect((await addFine(5000)).body.code).toBe('violation_not_escalated');
});

test('e-mails the owner about a fine', async () => {
  const { server, setStatus } = await createOverdueViolation();

  await setStatus('escalated', { fineCents: 5000 });

  expect((await getSentEmails(server)).map(({ subject }) => subject)).toContain('Fine for Unit 4B');
});

test.each([
  ['cured', 'The board has marked this as fixed.'],
  ['escalated', 'The date for fixing this has passed.'],
  ['closed', 'The board will take no further action on this.'],
])('tells the owner once that a violation is %s', async (status, expectedText) => {
  const { server, setStatus } = await createOverdueViolation();

  await setStatus(status);
  await setStatus(status);

  expect((await getSentEmails(server)).filter(({ text }) => text.includes(expectedText))).toMatchObject([
    { to: 'dana@example.com' },
  ]);
});

test("keeps the board's note out of what the owner is told", async () => {
  const { server, setStatus } = await createOverdueViolation();

  await setStatus('closed', { note: 'Watch this one.' });

  expect((await getSentEmails(server)).at(-1).text).not.toContain('Watch this one.');
});

test('tells the owner of a waiver', async () => {
  const { server } = await createViolationWithWaivedFine();

  expect((await getSentEmails(server)).map(({ text }) => text).join()).toContain('waived the fine of $50.00');
});

test('issues a new letter for a fine that is waived and added again on the same day', async () => {
  const { unit, setStatus, addFine } = await createOverdueViolation();
  const { body } = await setStatus('escalated', { fineCents: 5000 });
  await unit.community.board.call(endpoints.voidLedgerEntry, {
    entryId: body.fine.entryId,
    reason: 'Mistake',
  });

  const { letters, fine } = (await addFine(5000)).body;

  expect(letters).toMatchObject([{ id: fine.entryId, matterStatus: 'open' }, { isReplaced: true }]);
});
