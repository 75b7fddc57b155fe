import { endpoints } from '@hoa/contract';
import { expect, test } from 'vitest';
import { createPdfFile } from '../../../dev/sample-files';
import { downloadCsvRows } from '../../platform/exports/support';
import { createFixtureWithDeadline, listOpenDeadlines } from './support';

function demoteSam({ board, sam }) {
  return board.call(endpoints.updateMember, { membershipId: sam.membershipId, role: 'resident' });
}

test('refuses an assignee who is not on the board', async () => {
  const { board, resident, deadlineId } = await createFixtureWithDeadline();

  const { body } = await board.send(endpoints.updateDeadline, {
    deadlineId,
    assigneeMembershipId: resident.membershipId,
  });

  expect(body.code).toBe('not_on_board');
});

test.each([
  ['is demoted', demoteSam],
  ['is removed', ({ board, sam }) => board.call(endpoints.removeMember, { membershipId: sam.membershipId })],
  ['deletes their account', ({ sam }) => sam.call(endpoints.deleteAccount)],
])('a deadline stays without an assignee who %s', async (_description, leaveBoard) => {
  const fixture = await createFixtureWithDeadline();

  await leaveBoard(fixture);

  expect(await listOpenDeadlines(fixture.board)).toMatchObject([{ title: 'Pool permit', assignee: null }]);
});

test('the audit log names each deadline that lost its assignee', async () => {
  const fixture = await createFixtureWithDeadline();

  await demoteSam(fixture);

  const { items } = await fixture.board.call(endpoints.listAuditEvents, { category: 'deadlines' });
  expect(items[0].summary).toBe('Unassigned the deadline “Pool permit”, because Sam Okafor left the board');
});

test('a deadline stays when its document is deleted', async () => {
  const { board, deadlineId } = await createFixtureWithDeadline();
  const { id: documentId } = await board.call(endpoints.uploadDocument, {
    title: 'Permit',
    category: 'other',
    file: createPdfFile(),
  });
  await board.call(endpoints.updateDeadline, { deadlineId, documentId });

  await board.call(endpoints.deleteDocument, { documentId });

  expect(await listOpenDeadlines(board)).toMatchObject([{ document: null }]);
});

test('the next occurrence keeps the document', async () => {
  const { board, deadlineId } = await createFixtureWithDeadline();
  const { id: documentId } = await board.call(endpoints.uploadDocument, {
    title: 'Permit',
    category: 'other',
    file: createPdfFile(),
  });
  await board.call(endpoints.updateDeadline, { deadlineId, documentId });

  await board.call(endpoints.completeDeadline, { deadlineId });

  expect(await listOpenDeadlines(board)).toMatchObject([{ document: { id: documentId, name: 'Permit' } }]);
});

test('the export names the assignee', async () => {
  const { community } = await createFixtureWithDeadline();

  expect(await downloadCsvRows(community, 'Deadlines.csv')).toMatchObject([
    {
      Deadline: 'Pool permit',
      Due: '2027-03-31',
      Repeats: 'Every year',
      'Assigned to': 'Sam Okafor',
      'Done by': '',
    },
  ]);
});
