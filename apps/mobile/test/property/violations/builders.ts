import { getViolationNextStep, getViolationRules, getViolationStage } from '@hoa/contract';
import { buildLetter } from '../../platform/letters/builders';
import { TODAY, UNIT_ID } from '../../support';

export const PHOTO = { id: 'photo-1', url: '/photo-1', thumbnailUrl: '/photo-1?size=thumbnail' };

export const RULE_FIELDS = {
  category: 'Trash bins',
  bylawRef: 'Bylaws § 7.3',
  ruleText: 'Bins go in by nightfall.',
  correctiveAction: 'Bring them in.',
};

/** `fields` can also hold those of `facts`. The facts, stage and next step follow from them, as on the server. */
export function buildViolation(fields = {}) {
  const violation = {
    ...RULE_FIELDS,
    id: 'violation-1',
    revision: 0,
    status: 'draft',
    unitId: UNIT_ID,
    unitLabel: '4B',
    ownerNames: ['Dana Reyes'],
    isFormerOwner: false,
    description: 'Two bins were at the curb.',
    observedOn: '2027-03-08',
    cureBy: '2027-03-31',
    needsMailing: false,
    photos: [PHOTO],
    fine: null,
    notices: [],
    responses: [],
    history: [],
    earlierViolations: [],
    letters: [],
    fixReports: [],
    limitSettings: { stateCode: null, associationType: null, liftedLimits: [] },
    canDecide: true,
    hearing: null,
    fixReport: null,
    unmailedLetter: null,
    today: TODAY,
    ...fields,
  };
  const facts = {
    ...violation,
    notice: violation.notices[0] ?? null,
    rules: getViolationRules(violation.limitSettings),
  };
  return {
    ...violation,
    facts,
    stage: getViolationStage(facts),
    nextStep: getViolationNextStep(facts, 'board'),
  };
}

export function buildNotice(fields = {}) {
  return buildLetter({
    violationId: 'violation-1',
    violationStatus: 'noticed',
    isEmailed: true,
    hearingRequestDays: 30,
    category: 'Trash bins',
    observedOn: '2027-03-08',
    cureBy: '2027-03-31',
    photos: [PHOTO],
    ...fields,
  });
}
