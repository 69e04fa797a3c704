import type { BrowserContext } from '@playwright/test';

// Chromium logs every error status, and the API reports a rule violation with a 4xx status.
const REJECTED_REQUEST_PATTERN = /^Failed to load resource: the server responded with a status of 4\d\d/;

export type ConsoleErrors = ReturnType<typeof createConsoleErrors>;

export function createConsoleErrors() {
  const messages: string[] = [];
  const allowedPatterns = [REJECTED_REQUEST_PATTERN];

  return {
    watchContext(context: BrowserContext) {
      context.on('weberror', (webError) => messages.push(webError.error().stack ?? webError.error().message));
      context.on('console', (message) => {
        if (message.type() === 'error') messages.push(`${message.text()} (${message.location().url})`);
      });
    },
    /** Declares that this test causes errors that match `pattern`. */
    allowPattern(pattern: RegExp) {
      allowedPatterns.push(pattern);
    },
    getUnexpectedMessages: () =>
      messages.filter((message) => !allowedPatterns.some((pattern) => pattern.test(message))),
  };
}
