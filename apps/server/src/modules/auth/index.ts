export { deleteExpiredTokens } from './cleanup';
export { verifySignInLink } from './email-verification';
export { canResetPassword } from './password-changes';
export { hashPassword } from './password-hashing';
export { ATTEMPTS_PER_ADDRESS, limitAttempts, limitAttemptsByAddress } from './rate-limits';
export { authRoutes } from './routes';
export { ACCESS_TOKEN_LIFETIME_SECONDS, createSession, getSessionUser, verifyAccessToken } from './sessions';
export { signToken, verifySignedToken } from './tokens';
export { deleteUser, getUser, insertUser, lockUser, selectAuthorName } from './users';
