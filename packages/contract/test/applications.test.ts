import { expect, test } from 'vitest';
import { APPLICATION_PROCESS, getActionRefusal, getApplicationNextStep, listOfferedActions } from '../src';

const IN_REVIEW = {
  status: 'in_review',
  decisionDueDate: '2027-04-09',
  questionAskedOn: null,
  decision: null,
  isFormerOwner: false,
  isOwner: true,
  canDecide: false,
  today: '2027-03-10',
};

const DENIAL = { deliveredOn: '2027-03-10', reconsiderBy: '2027-04-09', needsMailing: false };
const DENIED = { ...IN_REVIEW, status: 'denied', decision: DENIAL };

test.each([
  ['2027-03-29', 'waiting', 'Decide by Apr 9.'],
  ['2027-03-30', 'due', 'Decide by Apr 9.'],
  ['2027-04-09', 'due', 'Decide by Apr 9.'],
  ['2027-04-10', 'late', 'The decision was due Apr 9.'],
])("on %s the board's decision is %s", (today, status, title) => {
  expect(getApplicationNextStep({ ...IN_REVIEW, today }, 'board')).toMatchObject({
    status,
    title,
    date: '2027-04-09',
  });
});

test("an unanswered question is the owner's next step", () => {
  const step = getApplicationNextStep({ ...IN_REVIEW, questionAskedOn: '2027-03-08' }, 'owner');

  expect(step).toMatchObject({ title: "Answer the board's question.", status: 'due' });
});

test("a decision in To mail is the board's next step", () => {
  const decision = { ...DENIAL, deliveredOn: null, needsMailing: true };

  expect(getApplicationNextStep({ ...DENIED, decision }, 'board').title).toBe('Mail the decision letter.');
});

test.each([
  ['an owner on the last day', { today: '2027-04-09' }],
  [
    'an owner whose letter is not mailed yet',
    { today: '2027-06-01', decision: { ...DENIAL, deliveredOn: null } },
  ],
  ['the board after the last day', { today: '2027-04-10', isOwner: false, canDecide: true }],
])('a request for reconsideration is accepted from %s', (_description, fields) => {
  expect(
    getActionRefusal(APPLICATION_PROCESS, { ...DENIED, ...fields }, 'request_reconsideration'),
  ).toBeNull();
});

test('an owner who asks for reconsideration too late is told when the time ended', () => {
  const refusal = getActionRefusal(
    APPLICATION_PROCESS,
    { ...DENIED, today: '2027-04-10' },
    'request_reconsideration',
  );

  expect(refusal.message).toContain('ended on Apr 9');
});

test("a seller's application offers no action", () => {
  expect(listOfferedActions(APPLICATION_PROCESS, { ...DENIED, isFormerOwner: true })).toEqual([]);
});
