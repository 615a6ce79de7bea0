import { chooseLocale, isLanguage } from '@facility/domain/locale';
import { wordsIn } from '@facility/domain/words/everyLanguage';
import { ENGLISH } from '@facility/domain/words/index';
import type { Words } from '@facility/domain/words/index';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

/** Clients send few different headers, so each is parsed once. */
const byHeader = new Map<string, Words>();
const MOST_HEADERS = 500;

/** The words that a request asks for with `Accept-Language`. */
export function wordsAskedFor({ headers }: FastifyRequest): Words {
  const header = headers['accept-language'];
  if (!header) return ENGLISH;
  const known = byHeader.get(header);
  if (known) return known;
  const locale = chooseLocale(new Negotiator({ headers }).languages());
  const words = locale ? wordsIn(locale) : ENGLISH;
  if (byHeader.size === MOST_HEADERS) byHeader.clear();
  byHeader.set(header, words);
  return words;
}

/** A page opens in a browser, whose language may not be the person's. So its link can name one, with `?lang=`. */
export function wordsOfPage(request: FastifyRequest): Words {
  const { lang } = request.query as { lang?: unknown };
  return isLanguage(lang) ? wordsIn({ language: lang }) : wordsAskedFor(request);
}
