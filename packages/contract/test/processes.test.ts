import { expect, test } from 'vitest';
import { canDecideMatter, getActionRefusal, getDeadlineStatus, listOfferedActions } from '../src';

const LOCKED_REFUSAL = { code: 'locked', message: 'Unlock it first.' };
const GATE_PROCESS = {
  getStage: ({ isOpen }) => (isOpen ? 'open' : 'closed'),
  transitions: [
    {
      action: 'open',
      from: ['closed'],
      to: 'open',
      getRefusal: ({ isLocked }) => (isLocked ? LOCKED_REFUSAL : null),
    },
    { action: 'close', from: ['open'], to: 'closed' },
  ],
  stageMessages: { open: 'It is already open.', closed: 'It is already closed.' },
};

test.each([
  [{ isOpen: false, isLocked: false }, null],
  [{ isOpen: false, isLocked: true }, LOCKED_REFUSAL],
  [{ isOpen: true }, { code: 'invalid_transition', message: 'It is already open.' }],
])('in the state %j, the refusal of an action is %j', (state, expectedRefusal) => {
  expect(getActionRefusal(GATE_PROCESS, state, 'open')).toEqual(expectedRefusal);
});

test('an action is offered while its condition is not met yet', () => {
  expect(listOfferedActions(GATE_PROCESS, { isOpen: false, isLocked: true })).toEqual(['open']);
});

test.each([
  ['2027-03-10', 'due'],
  ['2027-03-11', 'late'],
])('on %s, a step with a deadline of 2027-03-10 is %s', (today, expectedStatus) => {
  expect(getDeadlineStatus('2027-03-10', today)).toBe(expectedStatus);
});

test.each([
  ['board', false, true, true],
  ['board', true, true, false],
  ['board', true, false, true],
  ['resident', false, true, false],
])(
  'with role=%s, isOwnUnit=%s and hasBoardMemberFromOtherUnit=%s, canDecideMatter is %s',
  (role, isOwnUnit, hasBoardMemberFromOtherUnit, expectedResult) => {
    expect(canDecideMatter({ role }, { isOwnUnit, hasBoardMemberFromOtherUnit })).toBe(expectedResult);
  },
);
