import type { Language } from '@facility/domain/locale';
import type { FastifyInstance } from 'fastify';
import { HTML, plainPage } from './plainPage';
import { policy as en } from './privacyPolicy/en';
import { policy as ko } from './privacyPolicy/ko';
import { wordsOfPage } from './readerWords';

const PATH = '/privacy';
const POLICIES = { en, ko };

// Plain HTML, since the stores' reviewers and crawlers read it with no account and no script.
function pageIn(language: Language): string {
  const { title, intro, sections } = POLICIES[language];
  const parts = sections.map(
    (part) => `<h2>${part.title}</h2><ul>${part.points.map((point) => `<li>${point}</li>`).join('')}</ul>`,
  );
  return plainPage(title, `<p>${intro}</p>${parts.join('\n')}`, language);
}

/** The one address that the apps open, so that a host can change its policy without building them again. */
export function servePrivacyPage(app: FastifyInstance, hostsOwn?: string): void {
  const own = hostsOwn ? new URL(hostsOwn) : undefined;
  app.get(PATH, (request, reply) => {
    const leadsBackHere = own?.pathname === PATH && own.host === request.host;
    if (own && !leadsBackHere) return reply.redirect(own.href);
    const { language } = wordsOfPage(request).formats.locale;
    return reply.type(HTML).header('vary', 'accept-language').send(pageIn(language));
  });
}
