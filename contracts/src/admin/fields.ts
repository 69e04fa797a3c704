import type { z } from 'zod';
import { createTextSchema } from '../common';

export function createRequiredTextSchema(maxLength: number, missingMessage: string): z.ZodString {
  return createTextSchema(maxLength).min(1, missingMessage);
}
