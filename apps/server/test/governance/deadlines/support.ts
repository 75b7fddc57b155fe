import { endpoints } from '@hoa/contract';
import { createBoardMember, createCommunityWithResident } from '../../support';

/** Creates a deadline that is assigned to Sam Okafor. Today is March 10, 2027. */
export async function createFixtureWithDeadline(fields = {}) {
  const fixture = await createCommunityWithResident();
  const sam = await createBoardMember(fixture.unit, { name: 'Sam Okafor' });
  const { id: deadlineId } = await fixture.board.call(endpoints.createDeadline, {
    title: 'Pool permit',
    dueOn: '2027-03-31',
    recurrenceMonths: 12,
    assigneeMembershipId: sam.membershipId,
    ...fields,
  });
  return { ...fixture, sam, deadlineId };
}

export async function listOpenDeadlines(board) {
  return (await board.call(endpoints.listDeadlines)).items;
}
