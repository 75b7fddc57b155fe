import { normalizeText } from '@hoa/contract';
import { compact, escapeRegExp, partition, uniq, uniqBy } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import { mapInSlices } from '../../../../concurrency/slices';
import type { Database } from '../../../../db/connection';
import { isCurrentOwnership } from '../../../people/communities';
import { listWords } from './descriptions';

const NAME_AFFIXES = new Set(
  'the and of mr mrs ms dr jr sr ii iii family living revocable trust trustee estate llc inc lp properties holdings'.split(
    ' ',
  ),
);

/** An initial or a truncated word counts for less than a whole one. */
const ABBREVIATION_SCORE = 0.5;
const MIN_NAME_SCORE = 1 + ABBREVIATION_SCORE;

export interface Payer {
  ownershipId: string;
  unitId: string;
  unitLabel: string;
  duesCents: number;
}

export interface Owner extends Payer {
  nameWords: string[];
}

/** Returns 0 unless `words` have two words of the name, one beside the start of another, or its only one. */
function scoreName(words: string[], nameWords: string[]): number {
  const [presentWords, missingWords] = partition(nameWords, (word) => words.includes(word));
  const adjacentWords = presentWords.flatMap((word) => [
    words[words.indexOf(word) - 1],
    words[words.indexOf(word) + 1],
  ]);
  const hasAbbreviation = compact(adjacentWords).some((adjacentWord) =>
    missingWords.some((word) => word.startsWith(adjacentWord)),
  );
  const score = presentWords.length + (hasAbbreviation ? ABBREVIATION_SCORE : 0);
  return score >= Math.min(MIN_NAME_SCORE, nameWords.length) ? score : 0;
}

export function hasUnitLabel(description: string, unitLabel: string): boolean {
  const label = escapeRegExp(normalizeText(unitLabel));
  return new RegExp(`(^|[ #])${label}($|[ ,;"])`).test(normalizeText(description));
}

/** Returns the ownerships whose owners `description` names best. */
export function listNamedPayers(description: string, owners: Owner[]): Payer[] {
  const words = listWords(description);
  const scoredOwners = owners
    .filter(({ nameWords }) => nameWords.some((word) => words.includes(word)))
    .map((owner) => ({ ...owner, score: scoreName(words, owner.nameWords) }));
  const bestScore = Math.max(...scoredOwners.map(({ score }) => score));
  return uniqBy(
    scoredOwners.filter(({ score }) => score > 0 && score === bestScore),
    ({ ownershipId }) => ownershipId,
  );
}

/** Returns the current owners whose names have one of `words`. */
export async function listOwnersByWords(
  database: Database,
  communityId: string,
  words: string[],
): Promise<Owner[]> {
  if (words.length === 0) {
    return [];
  }
  const owners = await database
    .selectFrom('residents')
    .innerJoin('ownerships', 'ownerships.id', 'residents.ownershipId')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .select(['ownershipId', 'unitId', 'label as unitLabel', 'duesCents', 'residents.name'])
    .where('residents.communityId', '=', communityId)
    .where('residentType', '=', 'owner')
    // Like `listWords`, this splits at hyphens and drops other punctuation.
    .where(sql<SqlBool>`string_to_array(translate(normalized_name, '-,.''', ' '), ' ') && ${words}::text[]`)
    .where(isCurrentOwnership)
    .execute();
  return mapInSlices(owners, ({ name, ...payer }) => ({
    ...payer,
    nameWords: uniq(listWords(name)).filter((word) => word.length > 1 && !NAME_AFFIXES.has(word)),
  }));
}
