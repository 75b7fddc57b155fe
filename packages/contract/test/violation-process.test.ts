import { describe, expect, test } from 'vitest';
import {
  getActionRefusal,
  getViolationNextStep,
  getViolationRules,
  listViolationMilestones,
  VIOLATION_PROCESS,
} from '../src';

const NOTICE = {
  id: 'notice',
  issuedOn: '2027-03-01',
  deliveredOn: '2027-03-01',
  openedOn: '2027-03-01',
  mailedOn: null,
  mailingMethod: null,
  isEmailed: true,
  needsMailing: false,
  isCertified: false,
  hearingRequestDays: 30,
};
const UNMAILED_NOTICE = { ...NOTICE, deliveredOn: null, openedOn: null, needsMailing: true };
const REQUEST = {
  id: 'hearing',
  request: { date: '2027-03-05', source: 'app', authorName: 'Ana Ortiz' },
  schedule: null,
  decision: null,
};
const FIX_REPORT = { id: 'report', reportedOn: '2027-03-30' };
const FINE = { amountCents: 5000, outstandingCents: 5000, dueDate: '2027-05-01' };

function buildRules(stateCode, associationType = 'hoa') {
  return getViolationRules({ stateCode, associationType, liftedLimits: [] });
}

/** An escalated violation whose notice was delivered on March 1 with the cure date March 15. */
function buildFacts(fields) {
  return {
    status: 'escalated',
    cureBy: '2027-03-15',
    isFormerOwner: false,
    notice: NOTICE,
    hearing: null,
    fixReport: null,
    fine: null,
    unmailedLetter: null,
    rules: buildRules(null),
    today: '2027-04-01',
    ...fields,
  };
}

/** A hearing on March 25 whose notice was mailed on March 11. */
function buildHearing(scheduleFields, outcome) {
  const schedule = {
    date: '2027-03-25',
    time: '18:30',
    location: 'Clubhouse',
    deliveredOn: '2027-03-11',
    hasStarted: true,
    ...scheduleFields,
  };
  return {
    ...REQUEST,
    schedule,
    decision: outcome ? { date: '2027-03-26', outcome, heardBy: ['Grace Kim'] } : null,
  };
}

function getRefusalCode(action, fields) {
  return getActionRefusal(VIOLATION_PROCESS, buildFacts(fields), action)?.code ?? null;
}

describe('a fine', () => {
  test.each([
    ['on day 30 of the response period', { today: '2027-03-31' }, 'response_period_open'],
    ['on day 31', {}, null],
    [
      'on day 31 from the issue of a notice that was mailed a day later',
      { notice: { ...NOTICE, deliveredOn: '2027-03-02' } },
      'response_period_open',
    ],
    ['before the notice is mailed', { notice: UNMAILED_NOTICE }, 'notice_not_delivered'],
    ['after an e-mail that nobody opened', { notice: { ...NOTICE, openedOn: null } }, 'notice_not_delivered'],
    ['on the cure date', { cureBy: '2027-04-01' }, 'cure_date_not_passed'],
    ['before escalation', { status: 'noticed' }, 'violation_not_escalated'],
    ['after a request for a hearing', { hearing: REQUEST }, 'hearing_required'],
    ['after a hearing without a decision', { hearing: buildHearing() }, 'hearing_required'],
    ['after a hearing that gave more time', { hearing: buildHearing({}, 'more_time') }, 'hearing_required'],
    ["after a hearing's fine was waived", { hearing: buildHearing({}, 'fine') }, null],
    ['while a reported fix is unanswered', { fixReport: FIX_REPORT }, 'fix_reported'],
    ['after a sale', { isFormerOwner: true }, 'unit_sold'],
    ['once the violation is fixed', { status: 'cured' }, 'violation_finished'],
  ])('%s', (_description, fields, expectedCode) => {
    expect(getRefusalCode('fine', fields)).toBe(expectedCode);
  });

  test('that is not allowed yet says from when it is', () => {
    const { message } = getActionRefusal(VIOLATION_PROCESS, buildFacts({ today: '2027-03-20' }), 'fine');

    expect(message).toBe("You can fine from Apr 1, once the owner's time to ask for a hearing has run out.");
  });

  test.each([
    ['CA', 'hoa', 'hearing_required'],
    ['CA', 'condominium', 'hearing_required'],
    ['FL', 'hoa', 'hearing_required'],
    ['FL', 'condominium', 'hearing_required'],
    ['NC', 'hoa', 'hearing_required'],
    ['NC', 'condominium', 'hearing_required'],
    ['VA', 'hoa', 'hearing_required'],
    ['VA', 'condominium', 'hearing_required'],
    ['TX', 'hoa', 'notice_not_certified'],
    ['TX', 'condominium', null],
    ['AZ', 'hoa', null],
    ['CO', 'hoa', null],
    ['MD', 'hoa', null],
    ['UT', 'hoa', null],
    ['OH', 'hoa', null],
  ])(
    'in %s, %s, after an e-mailed notice and no request, has the refusal %s',
    (stateCode, associationType, expectedCode) => {
      expect(getRefusalCode('fine', { rules: buildRules(stateCode, associationType) })).toBe(expectedCode);
    },
  );

  test.each([
    ['2027-03-31', 'cure_date_not_passed'],
    ['2027-04-01', null],
  ])('in Colorado, with shorter periods, has on %s the refusal %s', (today, expectedCode) => {
    const notice = { ...NOTICE, hearingRequestDays: 10 };

    expect(getRefusalCode('fine', { notice, rules: buildRules('CO'), today })).toBe(expectedCode);
  });
});

test.each([
  [{ deliveredOn: '2027-03-11' }, null],
  [{ deliveredOn: '2027-03-12' }, 'hearing_notice_late'],
  [{ deliveredOn: null }, 'hearing_notice_not_delivered'],
  [{ hasStarted: false }, 'hearing_not_held'],
])('the decision of a hearing on March 25 with %j has the refusal %s', (scheduleFields, expectedCode) => {
  expect(getRefusalCode('decide', { hearing: buildHearing(scheduleFields) })).toBe(expectedCode);
});

test('a decision is allowed after its letter was due', () => {
  expect(getRefusalCode('decide', { hearing: buildHearing(), today: '2027-06-01' })).toBeNull();
});

describe('the next step', () => {
  const upcoming = { hasStarted: false };
  const unmailed = { hasStarted: false, deliveredOn: null };

  test.each([
    ['Mail the notice.', null, 'due', { notice: UNMAILED_NOTICE }],
    ['Fix due Mar 15.', '2027-03-15', 'waiting', { status: 'noticed', today: '2027-03-15' }],
    ["Check whether it's fixed.", '2027-03-15', 'due', { status: 'noticed', today: '2027-03-16' }],
    ['No fine before Apr 1.', '2027-04-01', 'waiting', { today: '2027-03-31' }],
    ['Add a fine, or close this.', null, 'due', {}],
    ['Issue another notice.', null, 'due', { rules: buildRules('TX') }],
    ['Set a hearing date.', null, 'due', { hearing: REQUEST }],
    [
      'Mail the hearing notice by Mar 11.',
      '2027-03-11',
      'due',
      { hearing: buildHearing(unmailed), today: '2027-03-11' },
    ],
    ['Move the hearing.', '2027-03-11', 'late', { hearing: buildHearing(unmailed), today: '2027-03-12' }],
    ['Hearing on Mar 25.', '2027-03-25', 'waiting', { hearing: buildHearing(upcoming), today: '2027-03-12' }],
    ['Record the decision.', '2027-04-01', 'due', { hearing: buildHearing() }],
    ['Record the decision.', '2027-04-01', 'late', { hearing: buildHearing(), today: '2027-04-02' }],
    [
      'Mail the decision by Apr 1.',
      '2027-04-01',
      'due',
      { status: 'closed', unmailedLetter: { mailBy: '2027-04-01' } },
    ],
    ["Check the owner's fix.", null, 'due', { hearing: REQUEST, fixReport: FIX_REPORT }],
    ["Mail the fine's letter.", null, 'due', { fine: { ...FINE, isAwaitingDelivery: true } }],
    ['Waiting for the fix.', '2027-05-01', 'waiting', { fine: FINE }],
    ['Close this: the home was sold.', null, 'due', { isFormerOwner: true }],
  ])('for the board is "%s" (%s, %s)', (title, date, status, fields) => {
    expect(getViolationNextStep(buildFacts(fields), 'board')).toMatchObject({ title, date, status });
  });

  test.each([
    ['Please fix this by Mar 15.', /ask for a hearing through Mar 31/, { today: '2027-03-10' }],
    [
      'Please fix this by Mar 18.',
      /30 days from the day this is mailed/,
      { notice: UNMAILED_NOTICE, today: '2027-03-04' },
    ],
    ['The fix was due Mar 15.', /can lead to a fine/, {}],
    ['The fix was due Mar 15.', /can't be fined without a hearing/, { rules: buildRules('CA') }],
    ['The board will set a hearing date.', /14 days/, { hearing: REQUEST }],
    ['Your hearing is on Mar 25.', /no fine/, { hearing: buildHearing(upcoming), today: '2027-03-12' }],
    [
      'The board will set a new hearing date.',
      /14 days/,
      { hearing: buildHearing({ deliveredOn: '2027-03-12' }) },
    ],
    ['Waiting for the decision.', /due by Apr 1/, { hearing: buildHearing() }],
    ['Pay the fine by May 1.', /fix/, { fine: FINE }],
  ])('for the owner is "%s", with %s', (title, messagePattern, fields) => {
    expect(getViolationNextStep(buildFacts(fields), 'owner')).toMatchObject({
      title,
      message: expect.stringMatching(messagePattern),
    });
  });
});

test('the timeline of a scheduled hearing marks the hearing as current', () => {
  const facts = buildFacts({ hearing: buildHearing({ hasStarted: false }), today: '2027-03-12' });

  expect(listViolationMilestones(facts)).toEqual([
    { title: 'Notice delivered', detail: 'Mar 1 · e-mail', status: 'done' },
    { title: 'Hearing requested', detail: 'Mar 5 · by Ana Ortiz', status: 'done' },
    { title: 'Hearing', detail: 'Thu, Mar 25 · 6:30 PM · Clubhouse', status: 'current' },
    { title: 'Decision letter', detail: 'Due by Apr 1', status: 'upcoming' },
  ]);
});

test('the timeline of a fixed violation has no upcoming steps', () => {
  const milestones = listViolationMilestones(buildFacts({ status: 'cured', today: '2027-03-10' }));

  expect(milestones.map(({ title }) => title)).toEqual(['Notice delivered', 'Fixed']);
});
