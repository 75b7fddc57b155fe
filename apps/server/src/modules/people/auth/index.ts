export { deleteExpiredTokens } from './cleanup';
export {
  consumeEmailCode,
  isEmailCodeUsed,
  markEmailCodeUsed,
  sendEmailCode,
  verifyEmailCode,
} from './email-codes';
export { assertCurrentPassword } from './password-changes';
export { hashPassword } from './password-hashing';
export { ATTEMPTS_PER_ADDRESS, countAttempt, limitAttempts, limitAttemptsByAddress } from './rate-limits';
export {
  ACCESS_TOKEN_LIFETIME_SECONDS,
  createSession,
  getSessionState,
  getSessionUser,
  verifyAccessToken,
} from './sessions';
export { readSignedToken, signToken, verifySignedToken } from './tokens';
export { authWorkers, enqueueUserEmail } from './user-emails';
export {
  createEmailInUseError,
  deleteUser,
  findUserIdByEmail,
  getUser,
  insertUser,
  lockUser,
  lockUserByEmail,
  selectAuthorName,
  setUserEmail,
} from './users';
