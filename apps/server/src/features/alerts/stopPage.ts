// The page behind the link in each e-mail. Opening it changes nothing, since mail scanners open every link.
import escapeHtml from 'escape-html';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { HTML, plainPage } from '../../http/plainPage';
import { wordsOfPage } from '../../http/readerWords';
import { deleteStops, listStops, saveStop } from '../../records/messages/stoppedRepository';
import { findFacilityName } from './repository';
import { readKey, STOP_PATH } from './stopLink';

const RESUME_PATH = '/messages/on';

type Request = FastifyRequest<{ Querystring: { key?: unknown } }>;

const answer =
  (context: Context, turn?: 'off' | 'on') =>
  async (request: Request, reply: FastifyReply): Promise<string> => {
    const { database } = context;
    const key = String(request.query.key);
    const stop = readKey(context, key);
    const { messages, formats } = wordsOfPage(request);
    const { language } = formats.locale;
    const { stopPage } = messages;
    reply.type(HTML).header('cache-control', 'no-store');
    if (!stop) {
      reply.code(404);
      return plainPage(stopPage.badLink, `<p>${escapeHtml(stopPage.badLinkHint)}</p>`, language);
    }
    const { contactHash, source } = stop;
    if (turn)
      await database.write((tx) =>
        turn === 'off' ? saveStop(tx, stop) : deleteStops(tx, [contactHash], source),
      );

    const isOff = (await listStops(database.db, [contactHash])).some((other) => other.source === source);
    const name = (await findFacilityName(database.db, source)) ?? stopPage.server;
    const { title, text, button } = stopPage[isOff ? 'off' : 'on']({ name });
    const form = `<form method="post" action="${isOff ? RESUME_PATH : STOP_PATH}?key=${escapeHtml(key)}&amp;lang=${language}">`;
    return plainPage(
      title,
      `<p>${escapeHtml(text)}</p>${form}<button>${escapeHtml(button)}</button></form>`,
      language,
    );
  };

export async function serveStopPage(app: FastifyInstance, context: Context): Promise<void> {
  await app.register((pages, _options, done) => {
    // A browser's form and a mail program's one-click post (RFC 8058) each send a body, which says nothing more.
    pages.removeAllContentTypeParsers();
    pages.addContentTypeParser('*', { parseAs: 'buffer', bodyLimit: 4096 }, (_request, _body, parsed) =>
      parsed(null),
    );
    for (const path of [STOP_PATH, RESUME_PATH]) pages.get(path, answer(context));
    pages.post(STOP_PATH, answer(context, 'off'));
    pages.post(RESUME_PATH, answer(context, 'on'));
    done();
  });
}
