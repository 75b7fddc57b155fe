import { endpoints, USUAL_DEADLINE_KINDS } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createCommunityWithUnit } from '../../support';
import { createFixtureWithDeadline, listOpenDeadlines } from './support';

test("dates the tax return from the community's fiscal year", async () => {
  const { board } = await createCommunityWithUnit();
  await board.call(endpoints.updateCommunity, { fiscalYearStartMonth: 10 });

  await board.call(endpoints.createUsualDeadlines, { kinds: ['tax_return'] });

  expect(await listOpenDeadlines(board)).toMatchObject([{ dueOn: '2028-01-15', recurrenceMonths: 12 }]);
});

test("dates the notice from the annual meeting's local day", async () => {
  const { board } = await createCommunityWithUnit();
  await board.call(endpoints.createMeeting, { type: 'annual', date: '2027-11-19T01:00:00Z' });

  await board.call(endpoints.createUsualDeadlines, { kinds: ['meeting_notice'] });

  expect(await listOpenDeadlines(board)).toMatchObject([{ dueOn: '2027-11-04' }]);
});

test('adds each once when two requests run at the same time', async () => {
  const { board } = await createCommunityWithUnit();
  const addAllKinds = () => board.call(endpoints.createUsualDeadlines, { kinds: USUAL_DEADLINE_KINDS });

  await Promise.all([addAllKinds(), addAllKinds()]);

  expect(await listOpenDeadlines(board)).toHaveLength(6);
});

test('does not offer one that the board has typed itself', async () => {
  const { board } = await createFixtureWithDeadline({ title: 'renew the Insurance' });

  const { items } = await board.call(endpoints.listUsualDeadlines);

  expect(items.map(({ kind }) => kind)).toEqual([
    'tax_return',
    'budget',
    'meeting_notice',
    'forms_1099',
    'annual_report',
  ]);
});
