import type { AccountRole } from '@amberlane/contracts';
import type { RequestHandler } from 'express';
import type { Dependencies } from '../dependencies';
import { ServiceError } from '../services/serviceError';
import { type Account, findAccountByToken } from '../services/tokens';

declare module 'express-serve-static-core' {
  interface Locals {
    /** Set by requireAccount. */
    account: Account;
  }
}

/** Authenticates the Bearer token against the account's row, and admits only the given roles. */
export function requireAccount(dependencies: Dependencies, ...roles: AccountRole[]): RequestHandler {
  return async (request, response, next) => {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const account = token && (await findAccountByToken(dependencies, token));
    if (!account) throw new ServiceError('unauthorized');
    if (!roles.includes(account.role)) throw new ServiceError('forbidden');
    response.locals.account = account;
    next();
  };
}
