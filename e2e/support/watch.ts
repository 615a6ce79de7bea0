import type { BrowserContext } from '@playwright/test';

// The server's policy stops most requests to other hosts before they are made.
const BLOCKED = /Content Security Policy/i;
// Playwright's clock catches what a timer throws, and React what a screen throws. Both only log it.
const THROWN = /^\w*Error\b.*\n\s+at /s;

/** Collects what must never happen in a test: an uncaught error, or a request to another host. */
export function watchForProblems(context: BrowserContext, origins: string[]): string[] {
  const problems: string[] = [];
  context.on('weberror', (event) =>
    problems.push(`Uncaught: ${event.error().stack ?? event.error().message}`),
  );
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol.startsWith('http') && !origins.includes(url.origin))
      problems.push(`Asked another host: ${url}`);
  });
  context.on('console', (message) => {
    const text = message.text();
    if (message.type() === 'error' && (BLOCKED.test(text) || THROWN.test(text))) problems.push(text);
  });
  return problems;
}
