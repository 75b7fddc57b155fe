import { normalizeText } from '@hoa/contract';
import { uniq } from 'es-toolkit';

/** An ownership, with everything that a text could call it. */
export interface Household {
  ownershipId: string;
  unitLabel: string;
  streetAddress: string | null;
  residentNames: string[];
}

/** The ids of the ownerships that each term can mean. A term is normalized words joined by spaces. */
export type NameIndex = Map<string, Set<string>>;

/** A term, and where the searched text has it. */
export interface TermMatch {
  term: string;
  startIndex: number;
  endIndex: number;
}

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*|#/gu;
const MAX_TERM_WORD_COUNT = 8;
/** Normalizing a long run of accents takes quadratic time. */
const MAX_TERM_LENGTH = 500;

/** A label such as `12` or `A` names a unit only after one of these. */
const UNIT_PREFIXES = ['unit', 'units', 'lot', 'apt', 'apartment', 'home', 'house', '#'];

/** Parts of a name that are ordinary words in minutes. */
const GENERIC_NAME_PARTS = new Set([
  ...['the', 'mr', 'mrs', 'ms', 'dr', 'jr', 'sr', 'ii', 'iii'],
  ...['family', 'living', 'revocable', 'trust', 'estate', 'llc', 'inc'],
  ...['april', 'may', 'june', 'august'],
]);

function buildTerm(text: string): string {
  const words = normalizeText(text.slice(0, MAX_TERM_LENGTH)).match(WORD_PATTERN) ?? [];
  return words.slice(0, MAX_TERM_WORD_COUNT).join(' ');
}

/** Returns the whole name, the given and family names together, and each of the two alone. */
function listPersonTerms(name: string): string[] {
  const parts = name
    .split(/\s+/)
    .map(buildTerm)
    .filter((part) => part.length > 1 && !GENERIC_NAME_PARTS.has(part));
  const outerParts = uniq([...parts.slice(0, 1), ...parts.slice(-1)]);
  return [buildTerm(name), outerParts.join(' '), ...outerParts];
}

/** `label` may be a street address, which is also known by its start, as in "40 Maple". */
function listUnitTerms(label: string): string[] {
  const term = buildTerm(label);
  if (/^(\p{N}+|\p{L}+)$/u.test(term)) {
    return UNIT_PREFIXES.map((prefix) => `${prefix} ${term}`);
  }
  return [term, ...(/^\p{N}+ \p{L}{2,}/u.exec(term) ?? [])];
}

function listHouseholdTerms({ unitLabel, streetAddress, residentNames }: Household): string[] {
  return [
    ...listUnitTerms(unitLabel),
    ...listUnitTerms(streetAddress ?? ''),
    ...residentNames.flatMap(listPersonTerms),
  ];
}

export function buildNameIndex(households: Household[]): NameIndex {
  const index: NameIndex = new Map();
  for (const household of households) {
    for (const term of listHouseholdTerms(household)) {
      index.set(term, (index.get(term) ?? new Set<string>()).add(household.ownershipId));
    }
  }
  return index;
}

function findLongestTerm(index: NameIndex, words: TermMatch[]): TermMatch | undefined {
  let phrase: TermMatch | undefined;
  let longestMatch: TermMatch | undefined;
  for (const word of words) {
    phrase = phrase ? { ...phrase, term: `${phrase.term} ${word.term}`, endIndex: word.endIndex } : word;
    if (index.has(phrase.term)) {
      longestMatch = phrase;
    }
  }
  return longestMatch;
}

/**
 * Returns the terms of `index` in `text`. The longest wins, so "Grace Kim" does not also name another Kim.
 * One lowercase word, such as "bill", is not taken for a name.
 */
export function findTerms(index: NameIndex, text: string): TermMatch[] {
  const words = Array.from(text.matchAll(WORD_PATTERN), (word) => ({
    term: buildTerm(word[0]),
    startIndex: word.index,
    endIndex: word.index + word[0].length,
  }));
  const matches: TermMatch[] = [];
  for (const [wordIndex, word] of words.entries()) {
    const isInsideMatch = word.startIndex < (matches.at(-1)?.endIndex ?? 0);
    const match = findLongestTerm(index, words.slice(wordIndex, wordIndex + MAX_TERM_WORD_COUNT));
    if (match !== undefined && !isInsideMatch) {
      matches.push(match);
    }
  }
  return matches.filter(({ startIndex, endIndex }) => !/^\p{Ll}+$/u.test(text.slice(startIndex, endIndex)));
}
