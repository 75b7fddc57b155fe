import { buildLetter } from '../../platform/letters/builders';
import { TODAY, UNIT_ID } from '../../support';

export const PHOTO = { id: 'photo-1', url: '/photo-1', thumbnailUrl: '/photo-1?size=thumbnail' };

export const RULE_FIELDS = {
  category: 'Trash bins',
  bylawRef: 'Bylaws § 7.3',
  ruleText: 'Bins go in by nightfall.',
  correctiveAction: 'Bring them in.',
};

export function buildViolation(fields = {}) {
  return {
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
    today: TODAY,
    ...fields,
  };
}

export function buildNotice(fields = {}) {
  return buildLetter({
    violationId: 'violation-1',
    violationStatus: 'noticed',
    category: 'Trash bins',
    observedOn: '2027-03-08',
    cureBy: '2027-03-31',
    photos: [PHOTO],
    ...fields,
  });
}
