import { canManageCommunity, EDITED_RETRY_HEADER, type Access } from '@hoa/contract';
import type { FastifyRequest } from 'fastify';
import type { AuthenticatedUser, Context, Member } from '../context';
import { ForbiddenError } from '../errors';
import { getSessionUser, verifyAccessToken } from '../modules/people/auth';
import { findMember } from '../modules/people/communities';
import { parsePathParameters } from './validation';

export interface CallerByAccess {
  /** `accessToken` is not verified. */
  public: { accessToken: string | undefined };
  user: { user: AuthenticatedUser };
  member: { member: Member };
  board: { member: Member };
}

/** Reads the session and membership on every request, so that sign-out, removal and demotion apply at once. */
export async function authorizeRequest(
  context: Context,
  access: Access,
  request: FastifyRequest,
  signal: AbortSignal,
): Promise<CallerByAccess[Access]> {
  const accessToken = request.headers.authorization?.replace(/^Bearer /i, '');
  if (access === 'public') {
    return { accessToken };
  }
  const sessionId = verifyAccessToken(context, accessToken ?? '');
  const isEditedRetry = request.headers[EDITED_RETRY_HEADER] === 'true';
  if (access === 'user') {
    return { user: { ...(await getSessionUser(context.database, sessionId)), isEditedRetry } };
  }

  const { communityId } = parsePathParameters(request.params);
  if (communityId === undefined) {
    throw new Error(
      `Endpoint has no :communityId parameter: access=${access}, url=${request.routeOptions.url}`,
    );
  }
  const member = await findMember(context.database, { sessionId, communityId, now: context.clock.getNow() });
  if (member === undefined) {
    // A revoked session must answer 401, not 403, so that the app signs out.
    await getSessionUser(context.database, sessionId);
    throw new ForbiddenError();
  }
  if (access === 'board' && !canManageCommunity(member)) {
    throw new ForbiddenError();
  }
  return { member: { ...member, isEditedRetry, signal } };
}
