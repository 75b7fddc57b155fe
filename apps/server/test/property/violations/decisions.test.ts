import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { downloadCsvRows } from '../../platform/exports/support';
import { getLetter } from '../../platform/letters/support';
import { addRosterOwner, createUnit, getBalanceCents, getLedger, setClock } from '../../support';
import { createHeldHearing, createScheduledHearing, downloadPdfText } from './support';

test.each([
  ['2027-03-25T22:29:00Z', 409],
  ['2027-03-25T22:30:00Z', 200],
])('a decision at %s of a hearing at 6:30 PM in New York gets %i', async (now, expectedStatusCode) => {
  const { server, decideHearing } = await createScheduledHearing();
  setClock(server, now);

  expect((await decideHearing()).statusCode).toBe(expectedStatusCode);
});

test('two equal decisions at once post one fine, due 30 days after its letter', async () => {
  const { unit, violationId, decideHearing } = await createHeldHearing();

  const responses = await Promise.all([decideHearing(), decideHearing()]);

  expect(responses).toMatchObject([{ statusCode: 200 }, { statusCode: 200 }]);
  expect((await getLedger(unit)).items).toMatchObject([
    { type: 'fine', amountCents: 5000, dueDate: '2027-04-25', violationId },
  ]);
});

test("a fine's letter says where to send a check", async () => {
  const { board, resident, decideHearing } = await createHeldHearing();
  await board.call(endpoints.updateCommunity, { mailingAddress: 'PO Box 4127' });

  const { body } = await decideHearing();

  expect(await downloadPdfText(resident, await getLetter(resident, body.letters[0]))).toContain(
    'mail it to: PO Box 4127',
  );
});

test('a second, different decision is refused', async () => {
  const { decideHearing } = await createHeldHearing();
  await decideHearing({ outcome: 'dismissed' });

  expect((await decideHearing()).body.code).toBe('hearing_ended');
});

test('the letter says who heard it, what was decided, why, and when to pay', async () => {
  const { resident, decideHearing } = await createHeldHearing();

  const { body } = await decideHearing();

  expect(await downloadPdfText(resident, await getLetter(resident, body.letters[0]))).toMatch(
    /heard on March 25, 2027 by Grace Kim.*fine of \$50\.00.*The bins are still out\..*by April 25, 2027/,
  );
});

test('a dismissal closes the violation without a fine', async () => {
  const { unit, decideHearing } = await createHeldHearing();

  const { body } = await decideHearing({ outcome: 'dismissed' });

  expect(body.status).toBe('closed');
  expect(await getBalanceCents(unit)).toBe(0);
});

test('the time that a decision gives cannot be edited away', async () => {
  const { board, violationId, decideHearing } = await createHeldHearing();
  const { body: violation } = await decideHearing({ outcome: 'more_time', cureBy: '2027-04-30' });

  const { body } = await board.send(endpoints.updateViolation, {
    ...violation,
    violationId,
    cureBy: '2027-04-29',
  });

  expect(body.fieldErrors.cureBy).toContain('April 30, 2027');
});

test.each([
  [{ outcome: 'more_time', cureBy: '2027-03-26' }, 'cureBy'],
  [{ fineCents: null }, 'fineCents'],
  [{ fineCents: 10001 }, 'fineCents'],
  [{ heardBy: ['Dana Reyes'] }, 'heardBy'],
])('in California, the decision %j has an error on %s', async (fields, expectedFieldName) => {
  const { decideHearing } = await createHeldHearing({ stateCode: 'CA' });

  expect(Object.keys((await decideHearing(fields)).body.fieldErrors)).toEqual([expectedFieldName]);
});

test('no fine is decided while a reported fix is unanswered', async () => {
  const { resident, noticeId, decideHearing } = await createHeldHearing();
  await resident.call(endpoints.reportFix, { letterId: noticeId });

  expect((await decideHearing()).body.code).toBe('fix_reported');
});

test.each([
  [['Ruth Abrams', 'Omar Haddad'], 400],
  [['Ruth Abrams', 'Omar Haddad', 'ruth abrams'], 400],
  [['Ruth Abrams', 'Omar Haddad', 'Grace Kim'], 400],
  [['Ruth Abrams', 'Omar Haddad', 'Theo Park'], 400],
  [['Ruth Abrams', 'Omar Haddad', 'Mai Nguyen'], 200],
])('in Florida, a decision heard by %j gets %i', async (heardBy, expectedStatusCode) => {
  const { community, decideHearing } = await createHeldHearing({ stateCode: 'FL' });
  const unit = await createUnit(community, { label: '5A' });
  for (const name of ['Ruth Abrams', 'Omar Haddad', 'Mai Nguyễn']) {
    await addRosterOwner(unit, { name });
  }
  await addRosterOwner(unit, { name: 'Theo Park', residentType: 'tenant' });

  expect((await decideHearing({ heardBy })).statusCode).toBe(expectedStatusCode);
});

test('the export has the hearing and its decision', async () => {
  const { community, decideHearing } = await createHeldHearing();
  await decideHearing();

  expect(await downloadCsvRows(community, 'Violations/Hearings.csv')).toMatchObject([
    { Unit: '4B', Date: '2027-03-25', Decision: 'Fine', 'Heard by': 'Grace Kim', Fine: '50' },
  ]);
});
