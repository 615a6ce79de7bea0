import type { FastifyInstance } from 'fastify';
import { HTML, plainPage } from './plainPage';
import { PRIVACY_INTRO, PRIVACY_SECTIONS } from './privacyPolicy';

const PATH = '/privacy';

const sections = PRIVACY_SECTIONS.map(
  ({ title, points }) => `<h2>${title}</h2><ul>${points.map((point) => `<li>${point}</li>`).join('')}</ul>`,
);

// Plain HTML, since the stores' reviewers and crawlers read it with no account and no script.
const PAGE = plainPage('Privacy policy', `<p>${PRIVACY_INTRO}</p>${sections.join('\n')}`);

/** The one address that the apps open, so that a host can change its policy without building them again. */
export function servePrivacyPage(app: FastifyInstance, hostsOwn?: string): void {
  const own = hostsOwn ? new URL(hostsOwn) : undefined;
  app.get(PATH, { schema: { hide: true } }, (request, reply) => {
    const leadsBackHere = own?.pathname === PATH && own.host === request.host;
    return own && !leadsBackHere ? reply.redirect(own.href) : reply.type(HTML).send(PAGE);
  });
}
