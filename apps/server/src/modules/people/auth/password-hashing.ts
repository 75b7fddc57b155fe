import * as argon2 from 'argon2';
import { Mutex } from 'es-toolkit';

/**
 * One hash takes 64 MB and four threads. Concurrent ones would finish no sooner, and would fill Node's thread
 * pool, which file access needs.
 */
const hashingMutex = new Mutex();

async function runExclusively<Result>(computeHash: () => Promise<Result>): Promise<Result> {
  await hashingMutex.acquire();
  return computeHash().finally(() => hashingMutex.release());
}

export function hashPassword(password: string): Promise<string> {
  return runExclusively(() => argon2.hash(password));
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
  return runExclusively(() => argon2.verify(passwordHash, password));
}
