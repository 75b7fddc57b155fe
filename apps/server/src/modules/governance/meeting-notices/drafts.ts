import {
  addCalendarDays,
  formatInstant,
  formatThreshold,
  formatUnitName,
  getCalendarDate,
  getMinNoticeDays,
  isOwnerMeeting,
  joinDetails,
  PROXY_EXPLANATION,
  type LetterSection,
  type Meeting,
  type PaperRule,
  type VotingRules,
} from '@hoa/contract';
import type { AttachedFile } from '../../platform/attachments';
import type { LetterDraft, LetterForm } from '../../platform/letters';
import { buildBallotForm, type StoredElection } from '../elections';
import { formatVotingTime, listMeetingDetails } from '../voter-rolls';

export interface NoticeContent {
  meeting: Meeting;
  /** Never empty. */
  title: string;
  /** Those that are open, or that the notice opens. */
  elections: StoredElection[];
  rules: VotingRules;
  attachments: AttachedFile[];
  communityName: string;
  timeZone: string;
  isOnPaper: boolean;
}

function getPaperRule({ meeting, isOnPaper }: NoticeContent): PaperRule {
  if (isOwnerMeeting(meeting)) {
    return isOnPaper ? 'always' : 'when_needed';
  }
  return isOnPaper ? 'when_needed' : 'on_request';
}

function describeQuorumRule({ quorumPercent, voteWeighting }: Meeting): string {
  const total = voteWeighting === 'share' ? 'shares' : 'homes';
  return quorumPercent
    ? ` Nothing can be decided unless ${formatThreshold(quorumPercent)} of the ${total} take part, so yours matters.`
    : '';
}

function describeElection({ title, closesAt, isPaperOnly }: StoredElection, timeZone: string): string {
  const ways = isPaperOnly
    ? 'on the enclosed ballot'
    : 'in the app, with the link in a separate e-mail, or on the enclosed ballot';
  return `${title}: vote ${ways}, by ${formatVotingTime(closesAt, timeZone)}.`;
}

function hasProxies({ meeting, rules }: NoticeContent): boolean {
  return isOwnerMeeting(meeting) && rules.allowsProxies;
}

/** A letter leaves out a section without text. */
function buildSections(content: NoticeContent): LetterSection[] {
  const { meeting, elections, communityName, timeZone } = content;
  const introduction = isOwnerMeeting(meeting)
    ? `The owners of ${communityName} will meet at the time above.${describeQuorumRule(meeting)}`
    : `The board of ${communityName} will meet at the time above.`;
  const agendaLines = meeting.agendaItems
    .filter(({ isConfidential }) => !isConfidential)
    .map(({ summary }) => `• ${summary}`);
  const proxyText = `${PROXY_EXPLANATION} Name one in the app, with the link in a separate e-mail, or on the enclosed form.`;
  return [
    { heading: '', text: introduction },
    { heading: 'Agenda', text: agendaLines.join('\n') },
    { heading: 'Voting', text: elections.map((election) => describeElection(election, timeZone)).join('\n') },
    { heading: "If you can't come", text: hasProxies(content) ? proxyText : '' },
  ];
}

function buildProxyForm({ meeting, title, rules, timeZone }: NoticeContent, unitLabel: string): LetterForm {
  const unitName = formatUnitName(unitLabel);
  const electionNote = rules.allowsProxyBallots ? '' : " They can't cast my ballot in an election.";
  return {
    name: 'Proxy form',
    blocks: [
      { type: 'title', text: 'Proxy', subtitle: joinDetails([title, unitName]) },
      { type: 'highlight', details: listMeetingDetails(meeting, timeZone) },
      { type: 'paragraph', text: `I am an owner of ${unitName}, and I name this person as my proxy:` },
      { type: 'blanks', labels: ["Proxy's full name"] },
      {
        type: 'paragraph',
        text: `They may attend and vote for my home at this meeting, also if it is adjourned to a later date.${electionNote} I can revoke this proxy until it is used. It ends if I check in at the meeting myself.`,
      },
      { type: 'blanks', labels: ["Owner's name", 'Signature', 'Date'] },
      {
        type: 'paragraph',
        style: 'caption',
        text: 'Give this form to the board before the meeting, or have your proxy bring it.',
      },
    ],
  };
}

/** Returns a function that builds the letter to one unit. */
export function createDraftBuilder(
  content: NoticeContent,
): (unit: { ownershipId: string; unitLabel: string }) => LetterDraft {
  const { meeting, title, elections, attachments, timeZone } = content;
  const details = listMeetingDetails(meeting, timeZone);
  const sharedFields = {
    kind: 'meeting_notice' as const,
    matterId: meeting.id,
    title: `Notice of ${meeting.type} meeting`,
    subject: title,
    details,
    sections: buildSections(content),
    attachments,
    paperRule: getPaperRule(content),
    mailBy: addCalendarDays(getCalendarDate(meeting.date, timeZone), -getMinNoticeDays(meeting.type)),
    email: {
      subject: `Notice: ${title}, ${formatInstant(meeting.date, timeZone, 'weekday')}`,
      heading: title,
      paragraphs: ['This is your notice of the meeting. The full notice is attached.'],
      details,
    },
  };
  return ({ ownershipId, unitLabel }) => ({
    ...sharedFields,
    ownershipId,
    forms: [
      ...(hasProxies(content) ? [buildProxyForm(content, unitLabel)] : []),
      ...elections.map((election) => buildBallotForm(election, timeZone, unitLabel)),
    ],
  });
}
