import { ACCOUNT_ROLES, type AccountRole, idSchema } from '@amberlane/contracts';
import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';
import jwt, { type SignOptions } from 'jsonwebtoken';
import { z } from 'zod';
import { type Database, memoize } from '../config/database';
import type { Config } from '../config/environment';
import type { Dependencies } from '../dependencies';
import { dispatchers, drivers } from '../models';

/** The authenticated caller. */
export interface Account {
  id: string;
  role: AccountRole;
  fullName: string;
}

const ACCOUNT_TABLES = { driver: drivers, dispatcher: dispatchers };

// A driver's token has no expiry, because a 401 in the middle of a duty would stop tracking.
const EXPIRY_OPTIONS: Record<AccountRole, SignOptions> = { driver: {}, dispatcher: { expiresIn: '7d' } };

const claimsSchema = z.object({ sub: idSchema, role: z.enum(ACCOUNT_ROLES), version: z.int32() });
type Claims = z.infer<typeof claimsSchema>;

export function issueToken(
  config: Config,
  role: AccountRole,
  row: { id: string; tokenVersion: number },
): string {
  const claims: Claims = { sub: row.id, role, version: row.tokenVersion };
  return jwt.sign(claims, config.jwtKey, EXPIRY_OPTIONS[role]);
}

/** Undefined for a token without an expiry. The caller has verified `token`. */
export function getRemainingValidityMs(token: string): number | undefined {
  const expirySeconds = jwt.decode(token, { json: true })?.exp;
  return expirySeconds === undefined ? undefined : expirySeconds * 1000 - Date.now();
}

function verifyClaims(config: Config, token: string): Claims | undefined {
  try {
    return claimsSchema.parse(jwt.verify(token, config.jwtKey, { algorithms: ['HS256'] }));
  } catch {
    return undefined;
  }
}

type AccountLoader = DataLoader<string, { fullName: string; tokenVersion: number } | undefined>;

/** Requests that arrive in one event-loop iteration share a query. Nothing is cached beyond that. */
function createAccountLoader(database: Database, role: AccountRole): AccountLoader {
  const table = ACCOUNT_TABLES[role];
  const statement = database
    .select({ id: table.id, fullName: table.fullName, tokenVersion: table.tokenVersion })
    .from(table)
    .where(sql`${table.id} = any(${sql.placeholder('accountIds')}) and ${table.active}`)
    .prepare(`list_active_${role}_accounts`);
  return new DataLoader(
    async (accountIds) => {
      const rows = await statement.execute({ accountIds });
      return accountIds.map((accountId) => rows.find((row) => row.id === accountId));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
}

const getAccountLoaders = memoize((database: Database) => ({
  driver: createAccountLoader(database, 'driver'),
  dispatcher: createAccountLoader(database, 'dispatcher'),
}));

/** Resolves to undefined when `token` is invalid or revoked, or its account is disabled. */
export async function findAccountByToken(
  { config, database }: Dependencies,
  token: string,
): Promise<Account | undefined> {
  const claims = verifyClaims(config, token);
  if (!claims) return undefined;
  const row = await getAccountLoaders(database)[claims.role].load(claims.sub);
  if (row?.tokenVersion !== claims.version) return undefined;
  return { id: claims.sub, role: claims.role, fullName: row.fullName };
}

export async function revokeTokens({ database }: Dependencies, account: Account): Promise<void> {
  const table = ACCOUNT_TABLES[account.role];
  await database
    .update(table)
    .set({ tokenVersion: sql`${table.tokenVersion} + 1` })
    .where(eq(table.id, account.id));
}
