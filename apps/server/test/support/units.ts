import { endpoints } from '@hoa/contract';
import { createResident } from '../../dev/factories';

/** Adds an owner who is not on the app. */
export function addRosterOwner(unit, fields) {
  return unit.community.board.call(endpoints.createResident, {
    unitId: unit.id,
    name: 'Marco Reyes',
    ...fields,
  });
}

export async function createBoardMember(unit, fields) {
  const member = await createResident(unit, fields);
  await unit.community.board.call(endpoints.updateMember, {
    membershipId: member.membershipId,
    role: 'board',
  });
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
