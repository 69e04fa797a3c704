import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const DEFAULT_PHONE_SIZE = '390x844';
const VIEWPORTS = new Map([
  ['360x640', { width: 360, height: 640 }],
  [DEFAULT_PHONE_SIZE, { width: 390, height: 844 }],
  ['430x932', { width: 430, height: 932 }],
]);

export const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..');

// Workers evaluate this module again, and inherit the name that the main process assigned.
export const RUN_NAME = (process.env.E2E_RUN_NAME ||= String(process.pid));
export const RUN_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'e2e/test-results', RUN_NAME);
export const EXPORT_DIRECTORY = path.join(RUN_DIRECTORY, 'preview');

const phoneSize = process.env.PHONE_SIZE || DEFAULT_PHONE_SIZE;

export const SCREENSHOT_DIRECTORY = path.join(
  REPOSITORY_DIRECTORY,
  'screenshots',
  phoneSize === DEFAULT_PHONE_SIZE ? '' : phoneSize,
);

export function getPhoneViewport() {
  const viewport = VIEWPORTS.get(phoneSize);
  if (!viewport)
    throw new Error(`PHONE_SIZE must be one of ${[...VIEWPORTS.keys()].join(', ')}; received "${phoneSize}"`);
  return viewport;
}

export function findChromium() {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidatePaths = CHROMIUM_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH || candidatePaths.find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return executablePath;
}
