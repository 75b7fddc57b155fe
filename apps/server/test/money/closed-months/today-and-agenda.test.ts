import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createAccountingFixture } from '../journal/support';
import { closeOpenMonth, createClosedMarch, createOpenMarch, sendReopening } from './support';

async function listTodayTitles(board) {
  const { items } = await board.call(endpoints.rebuildDailyReport);
  return items.filter(({ isDone }) => !isDone).map(({ title }) => title);
}

async function listAgenda(board, { id: meetingId }) {
  return (await board.call(endpoints.getMeeting, { meetingId })).agendaItems.map(({ summary }) => summary);
}

describe('Today', () => {
  test('says nothing before the month has ended', async () => {
    const { board } = await createAccountingFixture();

    expect(await listTodayTitles(board)).toEqual([]);
  });

  test('asks to close a month that has ended', async () => {
    const { board } = await createOpenMarch();

    expect(await listTodayTitles(board)).toEqual(['Close March']);
  });

  test('marks that as done, and asks for the review', async () => {
    const { board, accounting } = await createOpenMarch();
    const { id: reportId } = await board.call(endpoints.rebuildDailyReport);

    await closeOpenMonth(accounting);

    expect((await board.call(endpoints.getDailyReport, { reportId })).items).toMatchObject([
      { kind: 'month_to_close', isDone: true },
      { kind: 'report_to_review', isDone: false },
    ]);
  });

  test('asks for nothing after the review', async () => {
    const { board, sam, closedMonthId } = await createClosedMarch();

    await sam.call(endpoints.reviewClosedMonth, { closedMonthId });

    expect(await listTodayTitles(board)).toEqual([]);
  });

  test('asks a board of one for no review', async () => {
    const { board, sam } = await createClosedMarch();

    await board.call(endpoints.updateMember, { membershipId: sam.membershipId, role: 'resident' });

    expect(await listTodayTitles(board)).toEqual([]);
  });
});

describe('the agenda', () => {
  const createMeeting = (board, date) => board.call(endpoints.createMeeting, { date });

  test('of the next meeting gets the report when the month closes', async () => {
    const { board, accounting } = await createOpenMarch();
    const meetings = [];
    for (const date of ['2027-03-18', '2027-05-20', '2027-04-15']) {
      meetings.push(await createMeeting(board, date));
    }

    await closeOpenMonth(accounting);

    const agendas = await Promise.all(meetings.map((meeting) => listAgenda(board, meeting)));
    expect(agendas).toEqual([[], [], ["Treasurer's report, March 2027"]]);
  });

  test('of a meeting that is planned later gets it, and the one after does not', async () => {
    const { board } = await createClosedMarch();

    const aprilMeeting = await createMeeting(board, '2027-04-15');
    const mayMeeting = await createMeeting(board, '2027-05-20');

    expect(aprilMeeting.agendaItems).toMatchObject([{ kind: 'treasurer_report', isConfidential: false }]);
    expect(mayMeeting.agendaItems).toMatchObject([{ kind: 'previous_minutes' }]);
  });

  test('loses a report that is reopened', async () => {
    const { board, closedMonthId } = await createClosedMarch();
    const meeting = await createMeeting(board, '2027-04-15');

    await sendReopening(board, closedMonthId);

    expect(await listAgenda(board, meeting)).toEqual([]);
  });
});
