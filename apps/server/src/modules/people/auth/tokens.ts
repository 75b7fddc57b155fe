import { createHash, randomBytes, subtle } from 'node:crypto';
import { addSecondsToInstant } from '@hoa/contract';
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

/** Returns the subject of `token`, or undefined when it is malformed, expired or signed for another `purpose`. */
export async function verifySignedToken(
  context: Context,
  purpose: string,
  token: string,
): Promise<string | undefined> {
  try {
    const { payload } = await jwtVerify(token, await getSigningKey(context.settings.tokenSecret), {
      algorithms: [ALGORITHM],
      audience: purpose,
      currentDate: new Date(context.clock.getNow()),
    });
    return payload.sub;
  } catch (error) {
    if (error instanceof errors.JOSEError) {
      return undefined;
    }
    throw error;
  }
}
