import type { Request, RequestHandler } from 'express';
import pLimit from 'p-limit';
import type { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { parseIdParameter } from '../../middleware/requestParsing';
import { parseInput } from '../../services/serviceError';

const limitLargeReads = pLimit(3);

/**
 * Queues a read that returns a row for every driver or position, which bounds the memory of a burst.
 * The task sends the response itself: a promise that waited in the queue is in V8's old generation, where it
 * would keep a result until the next full collection.
 */
export function createLargeReadHandler(readResult: (request: Request) => Promise<object>): RequestHandler {
  return (request, response) =>
    limitLargeReads(async () => {
      response.json(await readResult(request));
    });
}

type ApplyOverride<Body> = (
  dependencies: Dependencies,
  id: string,
  request: Body & { dispatcherId: string },
) => Promise<unknown>;

/** Passes the `id` parameter, the body and the caller to `applyOverride`. No result gives status 204. */
export function createOverrideHandler<Body>(
  dependencies: Dependencies,
  bodySchema: z.ZodType<Body>,
  applyOverride: ApplyOverride<Body>,
): RequestHandler {
  return async (request, response) => {
    const id = parseIdParameter(request);
    const body = parseInput(bodySchema, request.body);
    const result = await applyOverride(dependencies, id, {
      ...body,
      dispatcherId: response.locals.account.id,
    });
    if (result === undefined) response.status(204).end();
    else response.json(result);
  };
}
