import { createSecretKey, type KeyObject } from 'node:crypto';
import path from 'node:path';
import { isKnownTimeZone, type Salon } from '@amberlane/contracts';
import type { DispatcherAccount } from '@amberlane/contracts/admin';
import { type CountryCode, isSupportedCountry } from 'libphonenumber-js';
import { z } from 'zod';

const MIN_JWT_SECRET_LENGTH = 32;

/** A problem that the operator can fix. Entry points print its message without a stack trace. */
export class ConfigurationError extends Error {}

export async function runEntryPoint(run: () => Promise<void>): Promise<void> {
  try {
    await run();
  } catch (error) {
    if (!(error instanceof ConfigurationError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}

export interface Config {
  databaseUrl: string;
  /** jsonwebtoken would convert a string secret to a key on every call. */
  jwtKey: KeyObject;
  mediaDirectory: string;
  salon: Salon & { country: CountryCode };
  host: string;
  port: number;
  /** The number of reverse proxies in front of the server, or their addresses. */
  trustProxy: number | string[];
  retentionDays: number | undefined;
  mapTiles: DispatcherAccount['mapTiles'];
}

const requiredSchema = z.string('is required').trim();

function createIntegerSchema(minimum: number, maximum: number): z.ZodType<number> {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return z.coerce.number(message).int(message).min(minimum, message).max(maximum, message);
}

const proxyAddressSchema = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const proxyListSchema = z
  .string()
  .transform((list) => list.split(/\s*,\s*/))
  .pipe(z.array(proxyAddressSchema));

const environmentSchema = z.object({
  DATABASE_URL: requiredSchema.refine(
    (url) => /^postgres(ql)?:\/\//.test(url) && URL.canParse(url),
    'must have the form postgres://user:password@host:5432/database',
  ),
  JWT_SECRET: requiredSchema.min(
    MIN_JWT_SECRET_LENGTH,
    `must have at least ${MIN_JWT_SECRET_LENGTH} characters`,
  ),
  MEDIA_DIRECTORY: requiredSchema,
  SALON_NAME: requiredSchema,
  SALON_TIME_ZONE: requiredSchema.refine(isKnownTimeZone, 'must be an IANA time zone, such as Asia/Dubai'),
  SALON_CURRENCY: requiredSchema.toUpperCase().regex(/^[A-Z]{3}$/, 'must be an ISO 4217 code, such as AED'),
  SALON_COUNTRY: requiredSchema
    .toUpperCase()
    .refine(isSupportedCountry, 'must be an ISO 3166 alpha-2 code, such as AE'),
  OFFICE_PHONE: requiredSchema.regex(
    /^\+?([\s().-]*\d){5,17}$/,
    'must be a phone number, such as +971 4 123 4567',
  ),
  HOST: z.string().default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(3000),
  TRUST_PROXY: z
    .union(
      [createIntegerSchema(0, 10), proxyListSchema],
      'must be the number of reverse proxies, or a comma-separated list of their addresses',
    )
    .default(0),
  RETENTION_DAYS: createIntegerSchema(1, 36_500).optional(),
  MAP_TILE_URL: z
    .string()
    .trim()
    .refine(
      (url) => /^https?:.*\{z\}/.test(url) && URL.canParse(url),
      'must have the form https://tiles.example.com/{z}/{x}/{y}.png',
    )
    .optional(),
  MAP_TILE_ATTRIBUTION: z.string().default(''),
});

/** Throws a ConfigurationError that names each invalid variable. A blank variable counts as unset. */
function parseVariables<Variables>(
  schema: z.ZodType<Variables>,
  environment: NodeJS.Dict<string>,
): Variables {
  const setVariables = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(setVariables));
  if (!result.success) {
    const lines = result.error.issues.map((issue) => `  ${String(issue.path[0])} ${issue.message}`);
    throw new ConfigurationError(['Invalid configuration (see .env.example):', ...lines].join('\n'));
  }
  return result.data;
}

export function parseDatabaseUrl(environment: NodeJS.Dict<string>): string {
  return parseVariables(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}

export function parseConfig(environment: NodeJS.Dict<string>): Config {
  const variables = parseVariables(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    jwtKey: createSecretKey(variables.JWT_SECRET, 'utf8'),
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    salon: {
      name: variables.SALON_NAME,
      timeZone: variables.SALON_TIME_ZONE,
      currency: variables.SALON_CURRENCY,
      country: variables.SALON_COUNTRY,
      officePhone: variables.OFFICE_PHONE,
    },
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY,
    retentionDays: variables.RETENTION_DAYS,
    mapTiles: variables.MAP_TILE_URL
      ? { url: variables.MAP_TILE_URL, attribution: variables.MAP_TILE_ATTRIBUTION }
      : null,
  };
}
