import { endpoints } from '@hoa/contract';

export function previewRemoval(unit) {
  return unit.community.board.call(endpoints.previewUnitRemoval, { unitId: unit.id });
}

export function removeUnit(unit, fields = {}) {
  return unit.community.board.call(endpoints.removeUnit, {
    unitId: unit.id,
    reason: 'Not a home',
    ...fields,
  });
}

export function restoreUnit(unit, fields = {}) {
  return unit.community.board.call(endpoints.restoreUnit, { unitId: unit.id, ...fields });
}
