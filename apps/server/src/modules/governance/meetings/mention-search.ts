import type { ConfidentialMention, PublicMinutes } from '@hoa/contract';
import { uniq } from 'es-toolkit';
import { buildNameIndex, findTerms, type Household, type NameIndex, type TermMatch } from './name-index';

/** The number of characters that an excerpt keeps on each side of a name. */
const EXCERPT_CONTEXT_LENGTH = 50;

interface PublicLine {
  section: ConfidentialMention['section'];
  text: string;
}

interface MentionSearch {
  minutes: PublicMinutes;
  confidentialTexts: string[];
  households: Household[];
  linkedOwnershipIds: string[];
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

export function findMentions(search: MentionSearch): ConfidentialMention[] {
  const { minutes, confidentialTexts, households, linkedOwnershipIds } = search;
  const index = buildNameIndex(households);
  const confidentialTerms = listConfidentialTerms(index, confidentialTexts, linkedOwnershipIds);
  return listPublicLines(minutes).flatMap(({ section, text }) => {
    const matches = findTerms(index, text).filter(({ term }) => confidentialTerms.has(term));
    const [firstMatch] = matches;
    const names = uniq(matches.map(({ startIndex, endIndex }) => text.slice(startIndex, endIndex)));
    return firstMatch === undefined ? [] : [{ section, names, excerpt: buildExcerpt(text, firstMatch) }];
  });
}
