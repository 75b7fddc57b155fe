import { expect, test } from 'vitest';
import {
  DEBT_COLLECTION_PROCESS,
  getActionRefusal,
  getDebtCollectionNextStep,
  listDebtCollectionMilestones,
  listOfferedActions,
} from '../src';

const HOLD = { reason: 'bankruptcy', startDate: '2027-03-01' };

function buildCollection(fields) {
  const records = { processingPaymentCents: 0, steps: [], plan: null, hold: null };
  return { today: '2027-03-10', overdueCents: 90000, daysOverdue: 129, ...records, ...fields };
}

function buildLetterFields(kind, deliveredOn) {
  return { steps: [{ id: 'letter-1', kind, takenOn: '2027-01-05', deliveredOn, voteDate: null }] };
}

function buildPlanFields(daysBehind) {
  const behindCents = daysBehind > 0 ? 15000 : 0;
  return { plan: { status: 'active', daysBehind, behindCents, nextDueDate: '2027-04-01' } };
}

test.each([
  ['send_past_due_letter', { daysOverdue: 29 }, 'too_early'],
  ['send_past_due_letter', { daysOverdue: 30 }, undefined],
  ['send_past_due_letter', { processingPaymentCents: 100 }, 'payment_processing'],
  ['send_final_notice', {}, 'invalid_transition'],
  ['send_final_notice', buildLetterFields('past_due_letter', null), 'letter_not_delivered'],
  ['send_final_notice', buildLetterFields('past_due_letter', '2027-02-08'), 'too_early'],
  ['send_final_notice', buildLetterFields('past_due_letter', '2027-02-07'), undefined],
  ['refer', buildLetterFields('past_due_letter', '2027-01-05'), 'invalid_transition'],
  ['refer', buildLetterFields('final_notice', null), 'letter_not_delivered'],
  ['refer', buildLetterFields('final_notice', '2027-01-24'), 'too_early'],
  ['refer', buildLetterFields('final_notice', '2027-01-23'), undefined],
  ['end_plan', buildPlanFields(0), 'too_early'],
  ['end_plan', buildPlanFields(29), 'too_early'],
  ['end_plan', buildPlanFields(30), undefined],
  ['start_plan', { overdueCents: 0, daysOverdue: 0 }, 'invalid_transition'],
])('%s with %j has the refusal %s', (action, fields, expectedCode) => {
  expect(getActionRefusal(DEBT_COLLECTION_PROCESS, buildCollection(fields), action)?.code).toBe(expectedCode);
});

test('a step that is too early says from when it is allowed', () => {
  const collection = buildCollection(buildLetterFields('past_due_letter', '2027-03-01'));

  expect(getActionRefusal(DEBT_COLLECTION_PROCESS, collection, 'send_final_notice').message).toBe(
    "You can do this from Apr 1, once the owner's time to pay has run out.",
  );
});

test('a hold can only be corrected or lifted', () => {
  expect(listOfferedActions(DEBT_COLLECTION_PROCESS, buildCollection({ hold: HOLD }))).toEqual([
    'set_hold',
    'lift_hold',
  ]);
});

test.each([
  ['board', 'Past-due letter from Mar 20.', 'waiting', { daysOverdue: 20 }],
  ['board', 'Send the past-due letter.', 'due', {}],
  ['board', 'Mail the past-due letter.', 'due', buildLetterFields('past_due_letter', null)],
  ['board', 'Final notice from Apr 1.', 'waiting', buildLetterFields('past_due_letter', '2027-03-01')],
  ['board', 'Vote on a referral.', 'due', buildLetterFields('final_notice', '2027-01-23')],
  ['board', 'The plan is on track.', 'waiting', buildPlanFields(0)],
  ['board', 'The plan is 29 days behind.', 'waiting', buildPlanFields(29)],
  ['board', 'Decide whether to end the plan.', 'due', buildPlanFields(30)],
  ['board', 'A payment is on its way.', 'waiting', { processingPaymentCents: 90000 }],
  ['board', 'On hold for bankruptcy.', 'waiting', { ...buildPlanFields(30), hold: HOLD }],
  ['owner', '$900.00 is past due.', 'due', {}],
  ['owner', 'Please pay by Mar 31.', 'due', buildLetterFields('past_due_letter', '2027-03-01')],
  ['owner', 'Your time to pay ended Mar 9.', 'late', buildLetterFields('final_notice', '2027-01-23')],
  ['owner', 'Please pay $150.00 to get back on track.', 'due', buildPlanFields(5)],
])('the %s is told "%s", which is %s', (reader, title, status, fields) => {
  expect(getDebtCollectionNextStep(buildCollection(fields), reader)).toMatchObject({ title, status });
});

test('a plan that is on track names dues in their grace period, and not a past date as the next', () => {
  const plan = { ...buildPlanFields(0).plan, nextDueDate: '2027-03-01' };

  expect(getDebtCollectionNextStep(buildCollection({ plan }), 'board').message).toBe(
    'The Mar 1 dues are still to be paid.',
  );
});

test("the first step says to ask an attorney about a lien's deadline", () => {
  expect(getDebtCollectionNextStep(buildCollection(), 'board').message).toContain(
    'deadline for a lien, so ask an attorney',
  );
});

test('the timeline dates the next step, and names the condition of the one after it', () => {
  const milestones = listDebtCollectionMilestones(
    buildCollection(buildLetterFields('past_due_letter', '2027-03-01')),
  );

  expect(milestones).toEqual([
    { title: 'Past-due letter', detail: 'Mailed Mar 1', status: 'done' },
    { title: 'Final notice', detail: 'From Apr 1', status: 'current' },
    {
      title: 'Referral to an attorney',
      detail: "After the notice's 45 days and a board vote",
      status: 'upcoming',
    },
  ]);
});

test('a plan replaces an unmailed letter as the current milestone', () => {
  const plan = { ...buildPlanFields(0).plan, startDate: '2027-03-05' };
  const collection = buildCollection({ ...buildLetterFields('past_due_letter', null), plan });

  const milestones = listDebtCollectionMilestones(collection);

  expect(milestones.filter(({ status }) => status === 'current')).toMatchObject([
    { title: 'Paying by plan', detail: 'Since Mar 5' },
  ]);
});
