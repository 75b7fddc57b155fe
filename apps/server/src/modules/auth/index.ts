export { deleteExpiredTokens } from './cleanup';
export { ATTEMPTS_PER_ADDRESS, limitAttempts, limitAttemptsByAddress } from './rate-limits';
export { authRoutes } from './routes';
export { ACCESS_TOKEN_LIFETIME_SECONDS, createSession, getSessionUser, verifyAccessToken } from './sessions';
export { signToken, verifySignedToken } from './tokens';
export { getUser, insertUser, selectAuthorName } from './users';
