import type { RequestHandler } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { parseIdParameter } from '../../middleware/requestParsing';
import { parseInput } from '../../services/serviceError';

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
