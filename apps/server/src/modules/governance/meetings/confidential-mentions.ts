import type { ConfidentialMention, Meeting, PublicMinutes } from '@hoa/contract';
import { uniq } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../../db/connection';
import { buildNameIndex, findTerms, type Household, type NameIndex, type TermMatch } from './name-index';

/** The number of characters that an excerpt keeps on each side of a name. */
const EXCERPT_CONTEXT_LENGTH = 50;

interface PublicLine {
  section: ConfidentialMention['section'];
  text: string;
}

/** Includes tenants and former owners. */
function listHouseholds(database: Database, communityId: string): Promise<Household[]> {
  const residentNames = sql<string[]>`array(select name from residents where ownership_id = ownerships.id)`;
  return database
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .select(['ownerships.id as ownershipId', 'label as unitLabel', 'streetAddress'])
    .select(residentNames.as('residentNames'))
    .where('ownerships.communityId', '=', communityId)
    .execute();
}

/** Returns the ownerships whose request, violation or account is a confidential item of the meeting. */
async function listLinkedOwnershipIds(database: Database, meetingId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('agendaItems')
    .leftJoin('requests', 'requests.id', 'agendaItems.refId')
    .leftJoin('violations', 'violations.id', 'agendaItems.refId')
    .select(({ fn }) =>
      fn
        .coalesce('agendaItems.ownershipId', 'requests.ownershipId', 'violations.ownershipId')
        .as('ownershipId'),
    )
    .where('agendaItems.meetingId', '=', meetingId)
    .where('agendaItems.isConfidential', '=', true)
    .execute();
  return rows.flatMap(({ ownershipId }) => ownershipId ?? []);
}

function listConfidentialTexts({ agendaItems, motions }: Meeting): string[] {
  return [
    ...agendaItems.filter((item) => item.isConfidential).flatMap(({ summary, note }) => [summary, note]),
    ...motions.filter((motion) => motion.isConfidential).map((motion) => motion.text),
  ];
}

function listPublicLines({ agendaItems, minutesText, motions }: PublicMinutes): PublicLine[] {
  const splitLines = (section: PublicLine['section'], texts: string[]): PublicLine[] =>
    texts.flatMap((text) => text.split('\n')).map((text) => ({ section, text }));
  return [
    ...agendaItems.flatMap(({ summary, note }) => splitLines('agenda', [summary, note])),
    ...splitLines('minutes', [minutesText]),
    ...motions.flatMap(({ text }) => splitLines('motions', [text])),
  ];
}

/** Returns the terms in `texts`, and all terms of each household that is linked or that a text names unambiguously. */
function listConfidentialTerms(index: NameIndex, texts: string[], linkedOwnershipIds: string[]): Set<string> {
  const namedTerms = texts.flatMap((text) => findTerms(index, text)).map(({ term }) => term);
  const namedOwnershipIds = namedTerms
    .map((term) => [...(index.get(term) ?? [])])
    .filter((ownershipIds) => ownershipIds.length === 1)
    .flat();
  const confidentialIds = new Set([...linkedOwnershipIds, ...namedOwnershipIds]);
  const householdTerms = [...index]
    .filter(([, ownershipIds]) => [...ownershipIds].some((id) => confidentialIds.has(id)))
    .map(([term]) => term);
  return new Set([...namedTerms, ...householdTerms]);
}

function buildExcerpt(text: string, match: TermMatch): string {
  const startIndex = text.lastIndexOf(' ', match.startIndex - EXCERPT_CONTEXT_LENGTH) + 1;
  const endIndex = text.indexOf(' ', match.endIndex + EXCERPT_CONTEXT_LENGTH);
  const excerpt = endIndex === -1 ? text.slice(startIndex) : `${text.slice(startIndex, endIndex)}…`;
  return text.slice(0, startIndex).trim() === '' ? excerpt : `…${excerpt}`;
}

/** Returns each line of `minutes` that names someone on the roster, or a unit, from a confidential item or motion. */
export async function listConfidentialMentions(
  database: Database,
  communityId: string,
  meeting: Meeting,
  minutes: PublicMinutes,
): Promise<ConfidentialMention[]> {
  const confidentialTexts = listConfidentialTexts(meeting);
  if (confidentialTexts.length === 0) {
    return [];
  }
  const index = buildNameIndex(await listHouseholds(database, communityId));
  const linkedOwnershipIds = await listLinkedOwnershipIds(database, meeting.id);
  const confidentialTerms = listConfidentialTerms(index, confidentialTexts, linkedOwnershipIds);
  return listPublicLines(minutes).flatMap(({ section, text }) => {
    const matches = findTerms(index, text).filter(({ term }) => confidentialTerms.has(term));
    const [firstMatch] = matches;
    const names = uniq(matches.map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex)));
    return firstMatch === undefined ? [] : [{ section, names, excerpt: buildExcerpt(text, firstMatch) }];
  });
}
