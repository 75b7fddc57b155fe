import { endpoints } from '@hoa/contract';
import { createUser } from '../factories';
import { RENTED_UNIT_LABEL, type Demo } from './demo';

const BOARD_UNIT_LABELS = ['2B', '3B'];

const UNIT_NOTES = [
  {
    label: RENTED_UNIT_LABEL,
    daysAgo: 200,
    text: 'Rented to Jordan Ellis on a two-year lease. Call Ana first about repairs.',
  },
  { label: '4B', daysAgo: 90, text: 'The water shutoff for all of building 4 is in this garage.' },
  { label: RENTED_UNIT_LABEL, daysAgo: 12, text: 'Gave Jordan a second pool key.' },
];

export async function seedMembers(demo: Demo): Promise<void> {
  const { board, inviteCode } = demo.community;
  for (const { label, daysAgo, text } of UNIT_NOTES) {
    demo.setClockDaysAgo(daysAgo);
    await board.call(endpoints.createUnitNote, { unitId: demo.getUnit(label).id, text });
  }

  demo.setClockDaysAgo(3);
  const boardUserIds = BOARD_UNIT_LABELS.map((label) => demo.getOwner(label).user.id);
  const { items: members } = await board.call(endpoints.listMembers);
  for (const { id } of members.filter(({ userId }) => boardUserIds.includes(userId))) {
    await board.call(endpoints.updateMember, { membershipId: id, role: 'board' });
  }

  // The roster has no address for this owner, so his join waits for the board.
  demo.setClockDaysAgo(1, '18:20');
  const applicant = await createUser(demo.server, { name: 'Walter Boyd', email: 'walter.boyd@example.com' });
  await applicant.call(endpoints.joinCommunity, { inviteCode, unitId: demo.getUnit('9D').id });
}
