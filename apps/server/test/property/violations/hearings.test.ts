import { randomUUID } from 'node:crypto';
import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createNotice } from '../../../dev/violation-factories';
import { getLetter, listNumbersToMail, setDate } from '../../platform/letters/support';
import { createBoardMember, createCommunityWithResident, getSentEmails, sellUnit } from '../../support';
import { createOpenedNotice, createScheduledHearing, downloadPdfText } from './support';

const SCHEDULE = { date: '2027-03-25', time: '18:30', location: 'Clubhouse' };

function escalateWithFine({ board, violationId }) {
  return board.send(endpoints.setViolationStatus, { violationId, status: 'escalated', fineCents: 5000 });
}

describe('a request', () => {
  test.each([
    ['in the app', ({ resident, noticeId }) => resident.call(endpoints.requestHearing, { noticeId })],
    ['that the board records', ({ board, noticeId }) => board.call(endpoints.requestHearing, { noticeId })],
    [
      'in a response from version 1.0 of the app',
      ({ resident, noticeId }) =>
        resident.call(endpoints.createNoticeResponse, { noticeId, text: 'Not mine. I request a hearing.' }),
    ],
  ])('%s blocks a fine after the response period', async (_description, requestHearing) => {
    const fixture = await createOpenedNotice();
    await requestHearing(fixture);
    setDate(fixture.server, '2027-05-01');

    expect((await escalateWithFine(fixture)).body.code).toBe('hearing_required');
  });

  test('makes the violation need action on Today', async () => {
    const { board, resident, noticeId } = await createOpenedNotice();

    await resident.call(endpoints.requestHearing, { noticeId });

    expect((await board.call(endpoints.getBoardDashboard)).violationsAwaitingAction).toMatchObject({
      count: 1,
      items: [{ stage: 'hearing_requested', nextStep: { title: 'Set a hearing date.' } }],
    });
  });

  test('that is sent twice at once tells the board once', async () => {
    const { server, resident, noticeId } = await createOpenedNotice();

    await Promise.all(
      [randomUUID(), randomUUID()].map((id) => resident.call(endpoints.requestHearing, { id, noticeId })),
    );

    const emails = (await getSentEmails(server)).filter(({ to }) => to === 'grace@example.com');
    expect(emails).toMatchObject([{ subject: 'Unit 4B asked for a hearing' }]);
  });

  test('cannot be dated in the future by the board', async () => {
    const { board, noticeId } = await createOpenedNotice();

    const { body } = await board.send(endpoints.requestHearing, { noticeId, requestedOn: '2027-03-11' });

    expect(Object.keys(body.fieldErrors)).toEqual(['requestedOn']);
  });
});

describe('the response period', () => {
  test('of the setting is quoted in the notice', async () => {
    const { resident, noticeId } = await createOpenedNotice({ hearingRequestDays: 14 });

    const text = await downloadPdfText(resident, await getLetter(resident, { id: noticeId }));

    expect(text).toContain('within 14 days, by March 24, 2027');
  });

  test('of an issued notice outlasts a change of the setting', async () => {
    const fixture = await createOpenedNotice();
    await fixture.board.call(endpoints.updateCommunity, { hearingRequestDays: 7 });
    setDate(fixture.server, '2027-04-09');

    expect((await escalateWithFine(fixture)).body.code).toBe('response_period_open');
  });
});

test("a Texas HOA's notice waits for certified mail", async () => {
  const { board, noticeId } = await createOpenedNotice({ stateCode: 'TX', associationType: 'hoa' });

  expect(await getLetter(board, { id: noticeId })).toMatchObject({ isCertified: true, deliveredOn: null });
});

describe('setting a hearing on March 10', () => {
  test.each([
    ['2027-03-23', 400],
    ['2027-03-24', 200],
  ])('for %s gets %i', async (date, expectedStatusCode) => {
    const { board, violationId } = await createOpenedNotice();

    const { statusCode } = await board.send(endpoints.scheduleHearing, { ...SCHEDULE, violationId, date });

    expect(statusCode).toBe(expectedStatusCode);
  });

  test('twice puts one certified letter in To mail, with its last day', async () => {
    const { board, violationId } = await createOpenedNotice();

    await board.call(endpoints.scheduleHearing, { ...SCHEDULE, violationId });
    await board.call(endpoints.scheduleHearing, { ...SCHEDULE, violationId });

    expect((await board.call(endpoints.listLettersToMail)).letters).toMatchObject([
      { kind: 'hearing_notice', number: 2, isCertified: true, mailBy: '2027-03-11' },
    ]);
  });

  test('issues the previewed letter, with the date, place and evidence', async () => {
    const { board, resident, violationId } = await createOpenedNotice();
    const input = { ...SCHEDULE, violationId, evidence: 'A second look on March 9.' };
    const { previewHash } = await board.call(endpoints.previewHearingNotice, input);

    const { letters } = await board.call(endpoints.scheduleHearing, { ...input, previewHash });

    const text = await downloadPdfText(resident, await getLetter(resident, letters[0]));
    expect(text).toMatch(/March 25, 2027.*6:30 PM.*Clubhouse.*A second look on March 9\./);
  });

  test("gives the owner's Home the hearing as the next step", async () => {
    const { resident } = await createScheduledHearing();

    expect((await resident.call(endpoints.getResidentDashboard)).ownViolations).toMatchObject([
      { category: 'Trash bins', nextStep: { title: 'Your hearing is on Mar 25.' } },
    ]);
  });
});

describe('a hearing whose notice waits to be mailed', () => {
  test.each([
    [
      'is canceled',
      ({ board, hearingId }) => board.call(endpoints.cancelHearing, { hearingId, reason: 'You withdrew.' }),
    ],
    [
      'is fixed first',
      ({ board, violationId }) => board.call(endpoints.setViolationStatus, { violationId, status: 'cured' }),
    ],
    ['is overtaken by a sale', ({ unit }) => sellUnit(unit, '2027-03-10')],
  ])('and %s ends, leaves To mail, and the owner is told', async (_description, endHearing) => {
    const fixture = await createOpenedNotice();
    const { server, board, violationId, getViolation } = fixture;
    const { facts } = await board.call(endpoints.scheduleHearing, { ...SCHEDULE, violationId });

    await endHearing({ ...fixture, hearingId: facts.hearing.id });

    const update = (await getSentEmails(server)).find(({ subject }) => subject.startsWith('An update'));
    expect(update.text).toMatch(/hearing is canceled|will be no hearing/);
    expect((await getViolation()).facts.hearing).toBeNull();
    expect(await listNumbersToMail(board)).toEqual([]);
  });
});

test('a seller whose hearing a sale closed cannot be fined', async () => {
  const fixture = await createScheduledHearing();
  await sellUnit(fixture.unit, '2027-03-10');
  setDate(fixture.server, '2027-05-01');

  expect((await escalateWithFine(fixture)).body.code).toBe('unit_sold');
});

test("undoing a sale restores the seller's request, which needs a new date", async () => {
  const { board, unit, violationId, getViolation } = await createScheduledHearing();
  const { id: transferId } = await sellUnit(unit, '2027-03-10', { violationIds: [violationId] });

  await board.call(endpoints.undoSale, { transferId, reason: 'Wrong unit' });

  expect((await getViolation()).stage).toBe('hearing_requested');
});

test('a hearing is a confidential agenda item before the cure date has passed', async () => {
  const { board } = await createScheduledHearing();

  const { agendaItems } = await board.call(endpoints.createMeeting, { date: '2027-03-25' });

  expect(agendaItems).toMatchObject([
    { kind: 'violation', detail: 'Hearing on Thu, Mar 25 · 6:30 PM · Clubhouse', isAlwaysConfidential: true },
  ]);
});

describe('the daily report', () => {
  test.each([
    ['2027-03-17', []],
    ['2027-03-18', [{ kind: 'hearing', detail: 'Unit 4B · hearing on Mar 25' }]],
    ['2027-03-26', [{ kind: 'hearing', detail: 'Unit 4B · record the decision' }]],
  ])('of %s lists a hearing of March 25 as %j', async (date, expectedItems) => {
    const { server, board } = await createScheduledHearing();
    setDate(server, date);

    expect((await board.call(endpoints.rebuildDailyReport)).items).toMatchObject(expectedItems);
  });

  test('lists a new request beside the step that was done that morning', async () => {
    const { board, resident, noticeId } = await createOpenedNotice();
    const { id: fixReportId } = await resident.call(endpoints.reportFix, { letterId: noticeId });
    const { id: reportId } = await board.call(endpoints.rebuildDailyReport);
    await board.call(endpoints.rejectFixReport, { fixReportId, reason: 'One bin is left.' });

    await resident.call(endpoints.requestHearing, { noticeId });

    expect((await board.call(endpoints.getDailyReport, { reportId })).items).toMatchObject([
      { kind: 'hearing', isDone: false },
      { kind: 'fix_reported', isDone: true },
    ]);
  });
});

describe("a board member's own violation", () => {
  test.each([
    ['setViolationStatus', { status: 'closed' }],
    ['scheduleHearing', { ...SCHEDULE, date: '2027-12-01' }],
    ['cancelHearing', { reason: 'Not needed.' }],
    ['decideHearing', { outcome: 'dismissed', heardBy: ['Grace Kim'], reason: 'Minor.' }],
    ['updateViolation', { category: 'Trash bins', cureBy: '2027-12-01' }],
  ])('refuses their %s', async (endpointName, fields) => {
    const { server, unit, violationId, hearingId } = await createScheduledHearing();
    const coOwner = await createBoardMember(unit, { name: 'Marco Reyes' });
    setDate(server, '2027-03-26');

    const { body } = await coOwner.send(endpoints[endpointName], {
      ...fields,
      unitId: unit.id,
      violationId,
      hearingId,
    });

    expect(body.code).toBe('own_matter');
  });

  test('is theirs to decide when nobody else is on the board', async () => {
    const { board, unit } = await createCommunityWithResident();
    await board.call(endpoints.linkMyUnit, { unitId: unit.id });
    const { violationId } = await createNotice(unit);

    const { statusCode } = await board.send(endpoints.setViolationStatus, { violationId, status: 'cured' });

    expect(statusCode).toBe(200);
  });
});
