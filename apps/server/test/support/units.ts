import { endpoints } from '@hoa/contract';
import { createResident } from '../../dev/factories';
import { setMembershipRole } from '../../src/modules/people/communities';

/** Adds an owner who is not on the app. */
export function addRosterOwner(unit, fields) {
  return unit.community.board.call(endpoints.createResident, {
    unitId: unit.id,
    name: 'Marco Reyes',
    ...fields,
  });
}

/** Sets the role directly, so that no notification of a promotion is among the test's e-mails. */
export async function createBoardMember(unit, fields) {
  const member = await createResident(unit, fields);
  await setMembershipRole(unit.community.server.context.database, member.membershipId, 'board');
  return member;
}

export async function listResidents(unit) {
  return (await unit.community.board.call(endpoints.getUnit, { unitId: unit.id })).residents;
}

export function sellUnit(unit, closingDate, fields) {
  return unit.community.board.call(endpoints.transferUnit, {
    unitId: unit.id,
    closingDate,
    buyer: { name: 'Ines Duarte' },
    ...fields,
  });
}
