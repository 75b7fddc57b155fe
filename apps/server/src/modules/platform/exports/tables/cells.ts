import { upperFirst } from 'es-toolkit';
import { sql, type AliasedRawBuilder, type RawBuilder } from 'kysely';
import { toDollars } from '../../../../csv';
import type { DB } from '../../../../db/schema';
import { selectBankAccountName } from '../../../money/bank-accounts';
import { selectAuthorName } from '../../../people/auth';

export const FILE_COLUMNS = ['files.path', 'files.contentType', 'files.sizeBytes'] as const;

export const bankAccountName = selectBankAccountName('bankAccountId').as('bankAccountName');

/** `2027-03-10 14:05`, which a spreadsheet reads as a time. The export's transaction has the community's zone. */
export function selectLocalTime(column: string): RawBuilder<string | null> {
  return sql`to_char(${sql.ref(column)}, 'YYYY-MM-DD HH24:MI')`;
}

export function selectLocalDate(column: string): RawBuilder<string> {
  return sql`${sql.ref(column)}::date`;
}

export function selectAuthorship(
  table: keyof DB,
): [AliasedRawBuilder<string, 'authorName'>, AliasedRawBuilder<string | null, 'createdTime'>] {
  return [
    selectAuthorName(`${table}.createdBy`).as('authorName'),
    selectLocalTime(`${table}.createdAt`).as('createdTime'),
  ];
}

export function selectUnitLabel(ownershipIdColumn: string): AliasedRawBuilder<string | null, 'unitLabel'> {
  return sql<string | null>`(
    select units.label from ownerships join units on units.id = ownerships.unit_id
    where ownerships.id = ${sql.ref(ownershipIdColumn)}
  )`.as('unitLabel');
}

export function toOptionalDollars(cents: number | null): number | null {
  return cents === null ? null : toDollars(cents);
}

/** Formats `late_fee` as `Late fee`. */
export function formatEnumValue(value: string): string {
  return upperFirst(value.replaceAll('_', ' '));
}
