// The callers that an endpoint admits. Tests that need only one of them use the first.

export const BOARD = ['board'];
export const OWNER = ['buyer'];
export const OWNER_AND_BOARD = [...BOARD, ...OWNER];
export const MEMBERS_EXCEPT_TENANT = [...OWNER_AND_BOARD, 'neighbor', 'seller', 'demotedBoardMember'];
export const MEMBERS = [...MEMBERS_EXCEPT_TENANT, 'tenant'];
export const USERS = [...MEMBERS, 'outsider', 'pendingJoiner', 'removedMember'];
export const ANYONE = ['nobody', ...USERS];

/**
 * Expects an endpoint to admit `callerNames` and nobody else. `buildFields` returns valid request fields from
 * the record ids. A path parameter that it omits is the record id of the same name.
 */
export function allowCallers(callerNames, buildFields = () => ({})) {
  return { callerNames, buildFields };
}
