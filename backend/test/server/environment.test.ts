import { readFile } from 'node:fs/promises';
import dotenv from 'dotenv';
import { describe, expect, it } from 'vitest';
import { parseConfig } from '../../src/config/environment';
import { createTestEnvironment } from '../support/testSalon';

const environment = createTestEnvironment('postgres://amberlane@localhost/amberlane', 'media');

describe('parseConfig', () => {
  it('names every missing variable in one message', () => {
    const parse = () => parseConfig({ ...environment, DATABASE_URL: undefined, SALON_NAME: ' ' });

    expect(parse).toThrow(/DATABASE_URL is required\n {2}SALON_NAME is required$/);
  });

  it.each([
    ['DATABASE_URL', 'localhost:5432'],
    ['JWT_SECRET', 'x'.repeat(31)],
    ['SALON_TIME_ZONE', 'Dubai'],
    ['SALON_CURRENCY', 'Dirham'],
    ['SALON_COUNTRY', 'UAE'],
    ['OFFICE_PHONE', 'reception'],
    ['PORT', '70000'],
    ['TRUST_PROXY', 'true'],
    ['RETENTION_DAYS', '0'],
  ])('rejects %s=%s by name', (name, value) => {
    expect(() => parseConfig({ ...environment, [name]: value })).toThrow(`${name} must`);
  });

  it('defaults to loopback, no trusted proxy and unlimited retention', () => {
    const config = parseConfig({ ...environment, HOST: '', PORT: '' });

    expect(config).toMatchObject({ host: '127.0.0.1', port: 3000, trustProxy: 0, retentionDays: undefined });
  });

  it.each([
    ['1', 1],
    ['loopback, 10.0.0.0/8', ['loopback', '10.0.0.0/8']],
  ])('parses TRUST_PROXY=%s', (value, expected) => {
    expect(parseConfig({ ...environment, TRUST_PROXY: value }).trustProxy).toEqual(expected);
  });

  it('finds only the secret missing from .env.example', async () => {
    const example = dotenv.parse(await readFile(new URL('../../../.env.example', import.meta.url)));

    expect(() => parseConfig(example)).toThrow(/:\n {2}JWT_SECRET is required$/);
  });
});
