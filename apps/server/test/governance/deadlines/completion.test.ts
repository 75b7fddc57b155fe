import { endpoints } from '@hoa/contract';
import { describe, expect, test } from 'vitest';
import { createFixtureWithDeadline, listOpenDeadlines } from './support';

async function createCompletedDeadline(fields) {
  const fixture = await createFixtureWithDeadline(fields);
  const { nextOccurrence } = await fixture.sam.call(endpoints.completeDeadline, {
    deadlineId: fixture.deadlineId,
  });
  return { ...fixture, nextId: nextOccurrence?.id };
}

describe('completing', () => {
  test('records who did it and when', async () => {
    const { board } = await createCompletedDeadline();

    const { items } = await board.call(endpoints.listDeadlines, { status: 'completed' });

    expect(items).toMatchObject([{ completedOn: '2027-03-10', completedByName: 'Sam Okafor' }]);
  });

  test('creates the next occurrence with the same details', async () => {
    const { board } = await createCompletedDeadline({ note: 'Ask the county', leadDays: 45 });

    expect(await listOpenDeadlines(board)).toMatchObject([
      {
        title: 'Pool permit',
        dueOn: '2028-03-31',
        note: 'Ask the county',
        leadDays: 45,
        assignee: { name: 'Sam Okafor' },
      },
    ]);
  });

  test('creates nothing without a recurrence', async () => {
    const { board } = await createCompletedDeadline({ recurrenceMonths: 0 });

    expect(await board.call(endpoints.listDeadlines)).toMatchObject({ items: [], hasDeadlines: true });
  });

  test('by two people at once creates one next occurrence', async () => {
    const { board, sam, deadlineId } = await createFixtureWithDeadline();

    await Promise.all([board, sam].map((caller) => caller.call(endpoints.completeDeadline, { deadlineId })));

    expect(await listOpenDeadlines(board)).toMatchObject([{ dueOn: '2028-03-31' }]);
  });

  test.each([
    ['2027-02-28', '2027-03-31'],
    ['2027-02-20', '2027-03-20'],
  ])('a series of the 31st, saved with %s, continues on %s', async (dueOn, expectedDate) => {
    const { board, nextId } = await createCompletedDeadline({ dueOn: '2027-01-31', recurrenceMonths: 1 });
    await board.call(endpoints.updateDeadline, { deadlineId: nextId, dueOn });

    const { nextOccurrence } = await board.call(endpoints.completeDeadline, { deadlineId: nextId });

    expect(nextOccurrence.dueOn).toBe(expectedDate);
  });

  test('refuses a later edit, which the next occurrence would miss', async () => {
    const { board, deadlineId } = await createCompletedDeadline();

    const { body } = await board.send(endpoints.updateDeadline, { deadlineId, note: 'New fee' });

    expect(body.code).toBe('deadline_completed');
  });
});

describe('reopening', () => {
  test('deletes the next occurrence', async () => {
    const { board, deadlineId } = await createCompletedDeadline();

    await board.call(endpoints.reopenDeadline, { deadlineId });

    expect(await listOpenDeadlines(board)).toMatchObject([{ id: deadlineId, completedOn: null }]);
  });

  test('keeps a next occurrence that was edited', async () => {
    const { board, deadlineId, nextId } = await createCompletedDeadline();
    await board.call(endpoints.updateDeadline, { deadlineId: nextId, note: 'New fee' });

    await board.call(endpoints.reopenDeadline, { deadlineId });

    expect(await listOpenDeadlines(board)).toMatchObject([{ id: deadlineId }, { note: 'New fee' }]);
  });

  test('and completing an old occurrence does not fork its series', async () => {
    const { board, deadlineId, nextId } = await createCompletedDeadline();
    await board.call(endpoints.completeDeadline, { deadlineId: nextId });
    await board.call(endpoints.reopenDeadline, { deadlineId });

    await board.call(endpoints.completeDeadline, { deadlineId });

    expect(await listOpenDeadlines(board)).toMatchObject([{ dueOn: '2029-03-31' }]);
  });

  test('is in the audit log', async () => {
    const { board, deadlineId } = await createCompletedDeadline();

    await board.call(endpoints.reopenDeadline, { deadlineId });

    const { items } = await board.call(endpoints.listAuditEvents, { category: 'deadlines' });
    expect(items.map(({ summary }) => summary)).toEqual(
      ['Reopened', 'Completed', 'Added'].map(
        (verb) => `${verb} the deadline “Pool permit”, due Mar 31, 2027`,
      ),
    );
  });
});
