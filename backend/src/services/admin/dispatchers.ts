import type { LoginRequest } from '@amberlane/contracts';
import type { DispatcherLoginResponse } from '@amberlane/contracts/admin';
import { type SQL, sql } from 'drizzle-orm';
import type { Database } from '../../config/database';
import type { Dependencies } from '../../dependencies';
import { dispatchers } from '../../models';
import { hashPassword, verifyPassword } from '../passwords';
import { ServiceError } from '../serviceError';
import { issueToken } from '../tokens';

function hasUsername(username: string): SQL {
  return sql`lower(btrim(${dispatchers.username})) = lower(${username})`;
}

export async function signInDispatcher(
  { config, database, logger }: Dependencies,
  { identifier, password }: LoginRequest,
): Promise<DispatcherLoginResponse> {
  const dispatcher = await database.query.dispatchers.findFirst({ where: hasUsername(identifier) });
  const isPasswordCorrect = await verifyPassword(password, dispatcher?.passwordHash);
  if (!dispatcher || !isPasswordCorrect) throw new ServiceError('invalid_credentials');
  if (!dispatcher.active) throw new ServiceError('account_inactive');
  logger.info({ accountId: dispatcher.id }, 'Dispatcher signed in');
  return { token: issueToken(config, 'dispatcher', dispatcher) };
}

export interface DispatcherInput {
  username: string;
  fullName?: string;
  password: string;
}

/** Creates the account, or resets its password, which revokes its tokens, and enables it. */
export async function saveDispatcher(
  database: Database,
  { username, fullName, password }: DispatcherInput,
): Promise<'created' | 'updated'> {
  const passwordHash = await hashPassword(password);
  const { rowCount } = await database
    .update(dispatchers)
    .set({ passwordHash, fullName, active: true })
    .where(hasUsername(username));
  if (rowCount) return 'updated';
  await database.insert(dispatchers).values({ username, fullName: fullName ?? username, passwordHash });
  return 'created';
}
