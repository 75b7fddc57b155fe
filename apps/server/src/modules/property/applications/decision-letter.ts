import {
  addCalendarDays,
  describeBoardAddress,
  endpoints,
  formatDate,
  formatNames,
  formatUnitName,
  RECONSIDERATION_DAYS,
  type ApplicationOutcome,
  type CalendarDate,
  type Community,
  type EndpointRequest,
  type LetterSection,
} from '@hoa/contract';
import { compact } from 'es-toolkit';
import type { LetterDraft } from '../../platform/letters';
import type { ApplicationRecord } from './record';

export type DecisionInput = EndpointRequest<typeof endpoints.decideApplication>;

interface DecisionFacts {
  application: ApplicationRecord;
  input: DecisionInput;
  fileNames: string[];
  community: Community;
}

const TITLES: Record<ApplicationOutcome, string> = {
  approved: 'Your application is approved',
  denied: 'Your application is denied',
  undecided: 'Your application is back in review',
};

function formatOutcome({ outcome, text }: DecisionInput): string {
  if (outcome === 'approved') {
    return text === '' ? 'Approved' : 'Approved with conditions';
  }
  return outcome === 'denied' ? 'Denied' : 'Not decided yet';
}

function getReconsiderationDeadline(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, RECONSIDERATION_DAYS);
}

function listCorrectionSections({
  application: { decision },
  input: { correction },
}: DecisionFacts): LetterSection[] {
  if (decision === null || correction === undefined) {
    return [];
  }
  const text =
    `The board's letter of ${formatDate(decision.decidedOn, 'long')} had a mistake, and this letter replaces it. ` +
    'We are sorry for the confusion. If you have already acted on that letter, please tell the board right away.';
  return [{ heading: 'A correction', text, quote: correction.reason }];
}

function describeReview({ status }: ApplicationRecord): string {
  return status === 'reconsidering'
    ? 'As you asked, the board has looked at your application again. It'
    : 'Thank you for your application. The board';
}

function buildChangeSection(heading: string, { application, fileNames }: DecisionFacts): LetterSection {
  const text =
    fileNames.length > 0
      ? `As described here and in the files that you sent (${formatNames(fileNames)}):`
      : '';
  return { heading, text, quote: application.description };
}

function listApprovalSections(facts: DecisionFacts): LetterSection[] {
  const { application, input } = facts;
  const conditions = input.text === '' ? '' : ', on the conditions below';
  return [
    {
      heading: "The board's decision",
      text: `${describeReview(application)} has approved this change to ${formatUnitName(application.unitLabel)}${conditions}.`,
    },
    { heading: 'Conditions', text: input.text },
    buildChangeSection('What is approved', facts),
    {
      heading: 'Before you start',
      text:
        'This approval covers only the work described here, so please apply again if your plans change. ' +
        'It does not replace a permit that your city or county may require. Keep this letter: a buyer may ask for it.',
    },
  ];
}

function listDenialSections(facts: DecisionFacts): LetterSection[] {
  const { application, input, community } = facts;
  const lastDate = formatDate(getReconsiderationDeadline(application.today), 'long');
  return [
    {
      heading: "The board's decision",
      text:
        `${describeReview(application)} cannot approve this change to ${formatUnitName(application.unitLabel)} ` +
        'as it is proposed. Please do not start the work.',
    },
    { heading: 'The rule that applies', text: input.rule ?? '' },
    { heading: 'The reason', text: input.text },
    buildChangeSection('What you applied for', facts),
    {
      heading: 'How to ask for reconsideration',
      text:
        `You may ask the board to reconsider within ${RECONSIDERATION_DAYS} days, by ${lastDate}. ` +
        `Open your application in the HOA Board app, or write to ${describeBoardAddress(community.mailingAddress)}, ` +
        'and say what it should look at again. You are also welcome to apply with a different plan at any time.',
    },
  ];
}

function listRevocationSections({ application: { decisionDueDate, today } }: DecisionFacts): LetterSection[] {
  const timing = decisionDueDate < today ? 'as soon as it can' : `by ${formatDate(decisionDueDate, 'long')}`;
  const text = `The board has not yet decided on your application, and will do so ${timing}. Please wait for its decision before you start the work.`;
  return [{ heading: 'What happens next', text }];
}

const SECTION_BUILDERS: Record<ApplicationOutcome, (facts: DecisionFacts) => LetterSection[]> = {
  approved: listApprovalSections,
  denied: listDenialSections,
  undecided: listRevocationSections,
};

export function buildDecisionDraft(facts: DecisionFacts): LetterDraft {
  const { application, input, community } = facts;
  const { outcome, correction } = input;
  const decisionDetail = { label: 'Decision', value: formatOutcome(input) };
  const deadline =
    outcome === 'denied'
      ? { label: 'Ask to reconsider by', date: getReconsiderationDeadline(application.today) }
      : undefined;
  return {
    kind: 'application_decision',
    ownershipId: application.ownershipId,
    matterId: application.id,
    title: TITLES[outcome],
    subject: application.title,
    details: [{ label: 'Received', value: formatDate(application.receivedOn, 'long') }, decisionDetail],
    deadline,
    sections: [...listCorrectionSections(facts), ...SECTION_BUILDERS[outcome](facts)],
    mailBy: correction === undefined ? application.decisionDueDate : undefined,
    email: {
      subject: `${correction === undefined ? 'The' : 'A corrected'} decision on your application to ${community.name}`,
      heading: TITLES[outcome],
      paragraphs: compact([
        correction !== undefined && "This replaces the board's earlier letter, which had a mistake.",
        outcome === 'denied'
          ? 'The attached letter gives the reason, and says how to ask the board to reconsider.'
          : 'Please read the attached letter before you start any work.',
      ]),
      details: [{ label: 'About', value: application.title }, decisionDetail],
    },
  };
}
