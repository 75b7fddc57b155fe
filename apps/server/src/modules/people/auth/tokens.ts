import { createHash, randomBytes } from 'node:crypto';
import { getUnixTime } from 'date-fns/getUnixTime';
import { memoize } from 'es-toolkit';
import { createSigner, createVerifier, TokenError } from 'fast-jwt';
import type { Context } from '../../../context';

const TOKEN_BYTE_COUNT = 32;
const ALGORITHM = 'HS256';

interface TokenPayload {
  aud: string;
  sub: string;
  exp: number;
}

/** The optional `typ` and `iat` would lengthen every link and its QR code. */
const getSigner = memoize((key: string) =>
  createSigner<TokenPayload>({ key, header: { alg: ALGORITHM, typ: undefined }, noTimestamp: true }),
);

/** Synchronous, because Web Crypto would make every request wait for the thread pool behind uploads and images. */
const getVerifier = memoize((key: string): ((token: string) => TokenPayload) =>
  createVerifier({ key, algorithms: [ALGORITHM], requiredClaims: ['sub', 'exp'], ignoreExpiration: true }),
);

export function generateToken(): string {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

interface TokenClaims {
  /** A token is valid only for the purpose that it was signed for. */
  purpose: string;
  subject: string;
  lifetimeSeconds: number;
}

export function signToken({ settings, clock }: Context, claims: TokenClaims): string {
  return getSigner(settings.tokenSecret)({
    aud: claims.purpose,
    sub: claims.subject,
    exp: getUnixTime(clock.getNow()) + claims.lifetimeSeconds,
  });
}

/** A base64 decoder ignores whitespace and the spare bits of the last character, so it accepts altered text. */
function isCanonicalBase64Url(text: string): boolean {
  return Buffer.from(text, 'base64url').toString('base64url') === text;
}

/** Accepts an expired `token`. Returns undefined when it is malformed or signed for another `purpose`. */
export function readSignedToken(
  context: Context,
  purpose: string,
  token: string,
): { subject: string; isExpired: boolean } | undefined {
  if (!token.split('.').every(isCanonicalBase64Url)) {
    return undefined;
  }
  try {
    const { aud, sub, exp } = getVerifier(context.settings.tokenSecret)(token);
    const isExpired = exp <= getUnixTime(context.clock.getNow());
    return aud === purpose ? { subject: sub, isExpired } : undefined;
  } catch (error) {
    if (error instanceof TokenError) {
      return undefined;
    }
    throw error;
  }
}

/** Returns the subject of `token`, or undefined when it is malformed, expired or signed for another `purpose`. */
export function verifySignedToken(context: Context, purpose: string, token: string): string | undefined {
  const claims = readSignedToken(context, purpose, token);
  return claims?.isExpired ? undefined : claims?.subject;
}
