import type { CurrentUser } from './contexts';

export interface PendingJoin {
  id: string;
  communityName: string;
  unitLabel: string;
}

/** Lists the user's requests that wait for a board, in every community. */
export function listPendingJoins({ memberships }: CurrentUser): PendingJoin[] {
  return memberships.flatMap(({ communityName, joinRequests }) =>
    joinRequests.map((joinRequest) => ({ ...joinRequest, communityName })),
  );
}
