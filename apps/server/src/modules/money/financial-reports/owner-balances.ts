import {
  idField,
  type OwnerBalance,
  type OwnerBalanceFilter,
  type Page,
  type PageRequest,
} from '@hoa/contract';
import { differenceBy, orderBy, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import * as v from 'valibot';
import { isAnyOf } from '../../../db/expressions';
import { createPage, decodeCursor } from '../../../db/pagination';
import { selectOwnerNames } from '../../people/communities';
import { listReceivableBalances } from '../journal';
import type { ReportScope } from './scope';

const cursorSchema = v.strictTuple([v.pipe(v.number(), v.safeInteger()), idField]);

/** Undoing a sale deletes the buyer's ownership, whose balance a closed month keeps. */
const DELETED_OWNERSHIP = {
  unitId: null,
  unitLabel: 'A sale that was undone',
  ownerNames: [],
  isFormerOwner: true,
};

type OwnershipAmount = Pick<OwnerBalance, 'id' | 'amountCents'>;

/** Largest first, and then by id. */
export async function listOwnershipAmounts(
  { database, communityId }: ReportScope,
  { date, balanceType }: OwnerBalanceFilter,
): Promise<OwnershipAmount[]> {
  const sign = balanceType === 'receivable' ? 1 : -1;
  const amounts = (await listReceivableBalances(database, communityId, date))
    .map(({ ownershipId, balanceCents }) => ({ id: ownershipId, amountCents: sign * balanceCents }))
    .filter(({ amountCents }) => amountCents > 0);
  return orderBy(amounts, ['amountCents', 'id'], ['desc', 'asc']);
}

/** Returns the largest amount first, and equal amounts by unit. */
export async function addOwnerDetails(
  { database }: ReportScope,
  amounts: OwnershipAmount[],
): Promise<OwnerBalance[]> {
  const ownershipIds = amounts.map(({ id }) => id);
  const ownerships = await database
    .selectFrom('ownerships')
    .innerJoin('units', 'units.id', 'ownerships.unitId')
    .select(['ownerships.id', 'unitId', 'label as unitLabel'])
    .select([
      selectOwnerNames('ownerships.id').as('ownerNames'),
      sql<boolean>`closed_on is not null`.as('isFormerOwner'),
    ])
    .where(isAnyOf('ownerships.id', ownershipIds))
    .orderBy('label')
    .execute();
  const centsById = new Map(amounts.map(({ id, amountCents }) => [id, amountCents]));
  const deletedAmounts = differenceBy(amounts, ownerships, ({ id }) => id);
  const balances = [
    ...ownerships.map((ownership) => ({ ...ownership, amountCents: centsById.get(ownership.id) ?? 0 })),
    ...deletedAmounts.map((amount) => ({ ...DELETED_OWNERSHIP, ...amount })),
  ];
  return orderBy(balances, ['amountCents'], ['desc']);
}

export async function listOwnerBalances(
  scope: ReportScope,
  { cursor, limit, ...filter }: OwnerBalanceFilter & PageRequest,
): Promise<Page<OwnerBalance> & { totalCents: number }> {
  const [lastCents, lastId] = decodeCursor(cursorSchema, cursor) ?? [Infinity, ''];
  const amounts = await listOwnershipAmounts(scope, filter);
  const remainingAmounts = amounts.filter(
    ({ amountCents, id }) => amountCents < lastCents || (amountCents === lastCents && id > lastId),
  );
  const { items, nextCursor } = createPage(remainingAmounts, limit, ({ amountCents, id }) => [
    amountCents,
    id,
  ]);
  return {
    items: await addOwnerDetails(scope, items),
    nextCursor,
    totalCents: sumBy(amounts, ({ amountCents }) => amountCents),
  };
}
