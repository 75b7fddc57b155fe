import {
  AGENDA_ITEM_KINDS,
  formatCount,
  formatInstant,
  formatNames,
  isAgendaNotePublic,
  type AgendaItemKind,
  type Meeting,
  type PublicMinutes,
} from '@hoa/contract';
import type { Member } from '../../../context';
import type { Database } from '../../../db/connection';
import { getVotingMinutes } from './voting';

const ITEM_NOUNS: Record<AgendaItemKind, string> = {
  previous_minutes: 'minutes approval',
  treasurer_report: "treasurer's report",
  request: 'maintenance request',
  application: 'architectural application',
  event: 'planned event',
  violation: 'violation',
  overdue_account: 'overdue account',
  deadline: 'deadline',
  custom: 'board item',
};

function summarizeConfidentialItems({ agendaItems, motions }: Meeting): string | null {
  const groups = [
    ...AGENDA_ITEM_KINDS.map((kind) => ({
      noun: ITEM_NOUNS[kind],
      count: agendaItems.filter((item) => item.isConfidential && item.kind === kind).length,
    })),
    { noun: 'motion', count: motions.filter((motion) => motion.isConfidential).length },
  ];
  const phrases = groups.filter(({ count }) => count > 0).map(({ count, noun }) => formatCount(count, noun));
  return phrases.length === 0 ? null : `For privacy, these minutes leave out ${formatNames(phrases)}.`;
}

/** The reason for a withdrawal is left out, since it may repeat what was private. */
function describeCorrection({ withdrawnVersions }: Meeting, timeZone: string): string | null {
  const [replacedVersion] = withdrawnVersions;
  if (replacedVersion === undefined) {
    return null;
  }
  const publishedOn = formatInstant(replacedVersion.publishedAt, timeZone, 'long');
  return `This is version ${replacedVersion.versionNumber + 1}. It replaces the minutes published on ${publishedOn}.`;
}

/** The confidentiality boundary: the preview and the PDF take their text only from this result. */
export async function buildPublicMinutes(
  database: Database,
  member: Member,
  meeting: Meeting,
): Promise<PublicMinutes> {
  return {
    ...(await getVotingMinutes(database, member, meeting)),
    title: meeting.title,
    type: meeting.type,
    date: meeting.date,
    location: meeting.location,
    attendees: meeting.attendees,
    approval: meeting.approval,
    agendaItems: meeting.agendaItems
      .filter((item) => !item.isConfidential)
      .map((item) => ({
        id: item.id,
        summary: item.summary,
        note: isAgendaNotePublic(item) ? item.note : '',
      })),
    minutesText: meeting.minutesText.trim(),
    motions: meeting.motions.filter((motion) => !motion.isConfidential),
    confidentialSummary: summarizeConfidentialItems(meeting),
    correctionNote: describeCorrection(meeting, member.timeZone),
  };
}
