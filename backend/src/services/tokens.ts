import { ACCOUNT_ROLES, type AccountRole, idSchema } from '@amberlane/contracts';
import { and, eq, sql } from 'drizzle-orm';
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

function verifyClaims(config: Config, token: string): Claims | undefined {
  try {
    return claimsSchema.parse(jwt.verify(token, config.jwtKey, { algorithms: ['HS256'] }));
  } catch {
    return undefined;
  }
}

interface AccountStatement {
  execute(claims: Claims): Promise<{ fullName: string }[]>;
}

function prepareAccountStatement(database: Database, role: AccountRole): AccountStatement {
  const table = ACCOUNT_TABLES[role];
  return database
    .select({ fullName: table.fullName })
    .from(table)
    .where(
      and(
        eq(table.id, sql.placeholder('sub')),
        eq(table.tokenVersion, sql.placeholder('version')),
        eq(table.active, true),
      ),
    )
    .prepare(`find_${role}_account`);
}

const getAccountStatements = memoize((database: Database) => ({
  driver: prepareAccountStatement(database, 'driver'),
  dispatcher: prepareAccountStatement(database, 'dispatcher'),
}));

/** Resolves to undefined when `token` is invalid or revoked, or its account is disabled. */
export async function findAccountByToken(
  { config, database }: Dependencies,
  token: string,
): Promise<Account | undefined> {
  const claims = verifyClaims(config, token);
  if (!claims) return undefined;
  const [row] = await getAccountStatements(database)[claims.role].execute(claims);
  return row && { id: claims.sub, role: claims.role, fullName: row.fullName };
}

export async function revokeTokens({ database }: Dependencies, account: Account): Promise<void> {
  const table = ACCOUNT_TABLES[account.role];
  await database
    .update(table)
    .set({ tokenVersion: sql`${table.tokenVersion} + 1` })
    .where(eq(table.id, account.id));
}
