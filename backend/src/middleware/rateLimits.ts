import { loginRequestSchema, MINUTE_MS } from '@amberlane/contracts';
import type { RequestHandler } from 'express';
import { ipKeyGenerator, type Options, rateLimit } from 'express-rate-limit';
import type { Config } from '../config/environment';
import { normalizeIdentifier } from '../services/auth';
import { parseInput, ServiceError } from '../services/serviceError';

export const MAX_FAILED_LOGINS_PER_IDENTIFIER = 10;
export const MAX_FAILED_LOGINS_PER_ADDRESS = 100;
const LOGIN_WINDOW_MS = 15 * MINUTE_MS;

function createRateLimit(options: Partial<Options>): RequestHandler {
  return rateLimit({
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new ServiceError('rate_limited')),
    ...options,
  });
}

/** Counts only wrong credentials, so that any number of drivers can sign in from the salon's Wi-Fi. */
export function limitFailedLogins({ salon }: Config): RequestHandler[] {
  const options: Partial<Options> = {
    windowMs: LOGIN_WINDOW_MS,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_request, response) => response.statusCode !== 401,
  };
  return [
    createRateLimit({ ...options, limit: MAX_FAILED_LOGINS_PER_ADDRESS }),
    createRateLimit({
      ...options,
      limit: MAX_FAILED_LOGINS_PER_IDENTIFIER,
      keyGenerator: (request) => {
        const { identifier } = parseInput(loginRequestSchema, request.body);
        return `${ipKeyGenerator(request.ip ?? '')} ${normalizeIdentifier(identifier, salon.country)}`;
      },
    }),
  ];
}

/** Limits an expensive route for each account. It must come after requireAccount. */
export function limitRequestsPerMinute(limit: number): RequestHandler {
  return createRateLimit({
    windowMs: MINUTE_MS,
    limit,
    keyGenerator: (_request, response) => response.locals.account.id,
  });
}
