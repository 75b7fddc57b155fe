import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createMeeting } from '../meetings/support';
import { createFixtureWithDeadline } from './support';

describe('the daily report of March 10', () => {
  test.each([
    ['2027-03-21', []],
    ['2027-03-20', [{ kind: 'deadline_due', detail: 'Due in 10 days' }]],
    ['2027-03-10', [{ kind: 'deadline_due', detail: 'Due today' }]],
    ['2027-03-09', [{ kind: 'deadline_passed', detail: '1 day late' }]],
  ])('lists a deadline of %s with 10 days of lead time as %j', async (dueOn, expectedItems) => {
    const { board } = await createFixtureWithDeadline({ dueOn, leadDays: 10 });

    expect((await board.call(endpoints.rebuildDailyReport)).items).toMatchObject(expectedItems);
  });

  test("has the assignee's office, and not their name", async () => {
    const { board, sam } = await createFixtureWithDeadline();
    await board.call(endpoints.updateBoardMember, {
      membershipId: sam.membershipId,
      office: 'Treasurer',
      termEndsOn: null,
    });

    const { items } = await board.call(endpoints.rebuildDailyReport);

    expect(items).toMatchObject([{ summary: 'Pool permit · Due in 21 days · Treasurer' }]);
  });

  test('shows a completed deadline as done on Today', async () => {
    const { board, deadlineId } = await createFixtureWithDeadline();
    await board.call(endpoints.rebuildDailyReport);

    await board.call(endpoints.completeDeadline, { deadlineId });

    const { dailyReport } = await board.call(endpoints.getBoardDashboard);
    expect(dailyReport.items).toMatchObject([{ refId: deadlineId, isDone: true }]);
  });
});

describe('the agenda of March 18', () => {
  test.each([
    ['2027-03-29', []],
    ['2027-03-28', [{ kind: 'deadline', detail: 'Due Mar 28', isAlwaysConfidential: true }]],
  ])('lists a deadline of %s with 10 days of lead time as %j', async (dueOn, expectedItems) => {
    const { board } = await createFixtureWithDeadline({ dueOn, leadDays: 10 });

    expect((await createMeeting(board)).agendaItems).toMatchObject(expectedItems);
  });

  test('gives residents only a count of its deadlines', async () => {
    const { board } = await createFixtureWithDeadline();
    const { id: meetingId } = await createMeeting(board);

    expect(await board.call(endpoints.getMinutesPreview, { meetingId })).toMatchObject({
      agendaItems: [],
      confidentialSummary: 'For privacy, these minutes leave out 1 deadline.',
    });
  });
});
