import { normalizeText } from '@hoa/contract';
import { differenceBy, uniqBy } from 'es-toolkit';
import type { Actor } from '../../context';
import type { Transaction } from '../../db/connection';
import { isAnyOf } from '../../db/expressions';
import { insertRows } from '../../db/insert-rows';

interface NewUnitNote {
  unitId: string;
  text: string;
}

function getNoteKey({ unitId, text }: NewUnitNote): string {
  return `${unitId} ${normalizeText(text)}`;
}

/** Skips each of `notes` whose text its unit already has, and returns the number inserted. */
export async function insertUnitNotes(
  transaction: Transaction,
  { communityId, userId, now }: Actor,
  notes: NewUnitNote[],
): Promise<number> {
  const unitIds = notes.map((note) => note.unitId);
  const existingNotes = await transaction
    .selectFrom('unitNotes')
    .select(['unitId', 'text'])
    .where('communityId', '=', communityId)
    .where(isAnyOf('unitId', unitIds))
    .execute();
  const rows = differenceBy(uniqBy(notes, getNoteKey), existingNotes, getNoteKey).map(({ unitId, text }) => ({
    communityId,
    unitId,
    text,
    createdBy: userId,
    createdAt: now,
  }));
  await insertRows(transaction, 'unitNotes', rows);
  return rows.length;
}
