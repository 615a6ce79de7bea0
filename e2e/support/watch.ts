import type { BrowserContext } from '@playwright/test';

/** Collects what must never happen in a test: an uncaught error, or a request to another host. */
export function watchForProblems(context: BrowserContext, origin: string): string[] {
  const problems: string[] = [];
  context.on('weberror', (event) =>
    problems.push(`Uncaught: ${event.error().stack ?? event.error().message}`),
  );
  context.on('request', (request) => {
    const url = new URL(request.url());
    if (url.protocol.startsWith('http') && url.origin !== origin) problems.push(`Asked another host: ${url}`);
  });
  // The server's content security policy stops most such requests before they are made.
  context.on('console', (message) => {
    if (message.type() === 'error' && /Content Security Policy/i.test(message.text()))
      problems.push(message.text());
  });
  return problems;
}
