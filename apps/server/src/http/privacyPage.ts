import type { FastifyInstance } from 'fastify';
import { PRIVACY_INTRO, PRIVACY_SECTIONS } from './privacyPolicy';

const PATH = '/privacy';

const sections = PRIVACY_SECTIONS.map(
  ({ title, points }) => `<h2>${title}</h2><ul>${points.map((point) => `<li>${point}</li>`).join('')}</ul>`,
);

// Plain HTML, since the stores' reviewers and crawlers read it with no account and no script.
const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Privacy policy · Facility Booking</title>
<style>
  :root { color-scheme: light dark; --page: #F6F5FA; --card: #FFFFFF; --text: #1D1928; --edge: #E0DCEA; --accent: #6528D0 }
  @media (prefers-color-scheme: dark) {
    :root { --page: #111018; --card: #1A1724; --text: #F6F4FC; --edge: #332D42; --accent: #B9A0FF }
  }
  body { margin: 0; background: var(--page); color: var(--text); font: 1rem/1.5 system-ui, sans-serif }
  main { max-width: 42rem; margin: auto; padding: 1rem 1rem 3rem }
  h2 { margin: 2rem 0 0.5rem; font-size: 1.1rem; color: var(--accent) }
  ul { margin: 0; padding: 0 1rem; list-style: none; background: var(--card); border: 1px solid var(--edge); border-radius: 1rem }
  li { padding: 0.75rem 0 }
  li + li { border-top: 1px solid var(--edge) }
</style>
<main><h1>Privacy policy</h1><p>${PRIVACY_INTRO}</p>${sections.join('\n')}</main>
</html>`;

/** The one address that the apps open, so that a host can change its policy without building them again. */
export function servePrivacyPage(app: FastifyInstance, hostsOwn?: string): void {
  const own = hostsOwn ? new URL(hostsOwn) : undefined;
  app.get(PATH, { schema: { hide: true } }, (request, reply) => {
    const leadsBackHere = own?.pathname === PATH && own.host === request.host;
    return own && !leadsBackHere
      ? reply.redirect(own.href)
      : reply.type('text/html; charset=utf-8').send(PAGE);
  });
}
