import { createHash, randomBytes, subtle } from 'node:crypto';
import { addSecondsToInstant } from '@hoa/contract';
import { getUnixTime } from 'date-fns/getUnixTime';
import { memoize } from 'es-toolkit';
import { errors, jwtVerify, SignJWT } from 'jose';
import type { Context } from '../../../context';

const TOKEN_BYTE_COUNT = 32;
const ALGORITHM = 'HS256';

const getSigningKey = memoize((secret: string) =>
  subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']),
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

export async function signToken(context: Context, claims: TokenClaims): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setAudience(claims.purpose)
    .setSubject(claims.subject)
    .setExpirationTime(new Date(addSecondsToInstant(context.clock.getNow(), claims.lifetimeSeconds)))
    .sign(await getSigningKey(context.settings.tokenSecret));
}

/** A base64 decoder ignores whitespace and the spare bits of the last character, so it accepts altered text. */
function isCanonicalBase64Url(text: string): boolean {
  return Buffer.from(text, 'base64url').toString('base64url') === text;
}

/** Accepts an expired `token`. Returns undefined when it is malformed or signed for another `purpose`. */
export async function readSignedToken(
  context: Context,
  purpose: string,
  token: string,
): Promise<{ subject: string; isExpired: boolean } | undefined> {
  if (!token.split('.').every(isCanonicalBase64Url)) {
    return undefined;
  }
  try {
    const key = await getSigningKey(context.settings.tokenSecret);
    const { payload } = await jwtVerify<{ sub: string; exp: number }>(token, key, {
      algorithms: [ALGORITHM],
      audience: purpose,
      requiredClaims: ['sub', 'exp'],
      currentDate: new Date(0),
    });
    return { subject: payload.sub, isExpired: payload.exp <= getUnixTime(context.clock.getNow()) };
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return undefined;
    }
    throw error;
  }
}

/** Returns the subject of `token`, or undefined when it is malformed, expired or signed for another `purpose`. */
export async function verifySignedToken(
  context: Context,
  purpose: string,
  token: string,
): Promise<string | undefined> {
  const claims = await readSignedToken(context, purpose, token);
  return claims?.isExpired ? undefined : claims?.subject;
}
