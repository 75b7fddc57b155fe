import {
  ACKNOWLEDGMENT_EXPLANATION,
  canAcknowledgeLetter,
  describeLetterOutcome,
  formatDate,
  formatInstant,
  formatLetterName,
  joinDetails,
  LETTER_POLICIES,
  type LetterDeadline,
  type LetterSection,
  type NextStep,
} from '@hoa/contract';
import type { Database } from '../../../db/connection';
import { compileTemplate, type PageView } from '../../../pages/templates';
import type { Detail } from '../../../pdf';
import { listAttachments } from '../attachments';
import type { Link } from '../links';
import { formatSignature, listKeyFacts } from './letter-pdf';
import { getLetterContent, type LetterRecord } from './queries';
import { listLetterResponses } from './responses';

const SUCCESS_MESSAGES: Record<LetterAction, string> = {
  acknowledgment: 'The board can see that you received this.',
  response: 'Your response was sent to the board.',
  'hearing-request': 'The board has your request for a hearing.',
  'fix-report': "The board has been told that it's fixed.",
};

/** Each is the last segment of the URL to which its form posts. */
export const LETTER_ACTIONS = ['acknowledgment', 'response', 'hearing-request', 'fix-report'] as const;
export type LetterAction = (typeof LETTER_ACTIONS)[number];

/** Where the violation that a letter is about stands, and what its owners can do. */
export interface ViolationView {
  nextStep: NextStep | null;
  canReportFix: boolean;
  canRequestHearing: boolean;
}

export interface FormState {
  completedAction?: LetterAction;
  /** A response that was refused, with the reason. */
  refusedResponse?: { text: string; errorMessage: string };
}

interface LetterPage extends Pick<FormState, 'refusedResponse'> {
  title: string;
  subject: string;
  caption: string;
  path: string;
  successMessage: string | undefined;
  outcomeText: string | null;
  details: Detail[];
  deadlineNote: string | undefined;
  sections: LetterSection[];
  signature: string;
  photoIds: string[];
  attachments: { id: string; name: string }[];
  responses: { caption: string; text: string }[];
  canPay: boolean;
  canAcknowledge: boolean;
  acknowledgmentNote: string;
  isAcknowledged: boolean;
  violation: ViolationView | undefined;
}

const renderTemplate = compileTemplate<LetterPage>(new URL('letter.eta', import.meta.url));

function describeDeadlineChange(
  { deliveredOn }: LetterRecord,
  { date, printedDate }: LetterDeadline,
): string | undefined {
  if (deliveredOn === null) {
    return 'This date moves later for each day until the board mails this letter.';
  }
  return date === printedDate
    ? undefined
    : `Moved from ${formatDate(printedDate, 'long')}, as the letter went out later.`;
}

export async function renderLetterPage(
  database: Database,
  link: Link,
  letter: LetterRecord,
  { completedAction, refusedResponse, violation }: FormState & Pick<LetterPage, 'violation'>,
): Promise<PageView> {
  const { id, acknowledgedAt } = letter;
  const [content, attachments, responses] = await Promise.all([
    getLetterContent(database, letter),
    listAttachments(database, { column: 'letterId', id }),
    listLetterResponses(database, letter.communityId, { letterId: id }),
  ]);
  const outcomeText = describeLetterOutcome(letter);
  const deadline = outcomeText === null ? letter.deadline : null;
  return renderTemplate({
    title: letter.title,
    subject: letter.subject,
    caption: joinDetails([formatLetterName(letter), formatDate(letter.issuedOn, 'long')]),
    path: link.path,
    successMessage: completedAction && SUCCESS_MESSAGES[completedAction],
    refusedResponse,
    outcomeText,
    details: listKeyFacts(content.details, deadline),
    deadlineNote: deadline ? describeDeadlineChange(letter, deadline) : undefined,
    sections: content.sections,
    signature: formatSignature(content),
    photoIds: content.photos.map(({ fileId }) => fileId),
    attachments,
    responses: responses.map(({ authorName, isFromBoard, createdAt, text }) => ({
      caption: joinDetails([
        authorName,
        isFromBoard && 'Board',
        formatInstant(createdAt, link.timeZone, 'medium'),
      ]),
      text,
    })),
    canPay: LETTER_POLICIES[letter.kind].requestsPayment === true && outcomeText === null,
    canAcknowledge: canAcknowledgeLetter(letter),
    isAcknowledged: acknowledgedAt !== null,
    acknowledgmentNote:
      acknowledgedAt === null
        ? ACKNOWLEDGMENT_EXPLANATION
        : `Acknowledged on ${formatInstant(acknowledgedAt, link.timeZone, 'long')}.`,
    violation,
  });
}
