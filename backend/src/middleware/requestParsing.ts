import { idSchema } from '@amberlane/contracts';
import express, { type Request } from 'express';
import { z } from 'zod';
import { parseInput } from '../services/serviceError';

/** A full location batch, the largest JSON request, is about 60 kB. */
export const parseJsonBody = express.json({ limit: '256kb' });

const idParametersSchema = z.object({ id: idSchema });

export function parseIdParameter(request: Request): string {
  return parseInput(idParametersSchema, request.params).id;
}
