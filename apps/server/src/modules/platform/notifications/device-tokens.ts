import { randomUUID } from 'node:crypto';
import type { AuthenticatedUser } from '../../../context';
import type { Database } from '../../../db/connection';
import { isAnyOf } from '../../../db/expressions';

/** A token that moves to another session gets a new id, so that pushes queued for its previous user are dropped. */
export async function registerDeviceToken(
  database: Database,
  { userId, sessionId }: AuthenticatedUser,
  token: string,
): Promise<void> {
  const registration = { id: randomUUID(), userId, sessionId };
  await database
    .insertInto('deviceTokens')
    .values({ ...registration, token })
    .onConflict((conflict) =>
      conflict.column('token').doUpdateSet(registration).where('deviceTokens.sessionId', '!=', sessionId),
    )
    .execute();
}

export function listDeviceTokens(
  database: Database,
  deviceTokenIds: string[],
): Promise<{ id: string; token: string }[]> {
  return database
    .selectFrom('deviceTokens')
    .select(['id', 'token'])
    .where(isAnyOf('id', deviceTokenIds))
    .orderBy('token')
    .execute();
}

export async function deleteDeviceToken(database: Database, deviceTokenId: string): Promise<void> {
  await database.deleteFrom('deviceTokens').where('id', '=', deviceTokenId).execute();
}
