import bcrypt from 'bcrypt';
import pLimit from 'p-limit';

const BCRYPT_COST = 10;
const UNMATCHABLE_HASH = `$2b$${BCRYPT_COST}$${'.'.repeat(53)}`;

// bcrypt shares libuv's four threads with file I/O and sharp, so a burst of sign-ins must not occupy all.
const limitConcurrency = pLimit(2);

export function hashPassword(password: string): Promise<string> {
  return limitConcurrency(() => bcrypt.hash(password, BCRYPT_COST));
}

/** Takes equally long without a `passwordHash`, so that timing does not reveal which accounts exist. */
export function verifyPassword(password: string, passwordHash = UNMATCHABLE_HASH): Promise<boolean> {
  // PHP and htpasswd write $2y$ for the algorithm that this library accepts only as $2b$.
  return limitConcurrency(() => bcrypt.compare(password, passwordHash.replace(/^\$2y/, '$$2b')));
}
