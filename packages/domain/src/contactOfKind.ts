import { parseContact, parsePhone } from './contact';
import type { Contact } from './contact';
import { invalid } from './refusal';
import { tidy } from './typed/tidy';

/** For a field that takes only phone numbers, or only e-mail addresses. With no `kind` it takes either. */
export function parseContactOfKind(
  typed: { contact: string; kind?: Contact['kind']; country?: string },
  field = 'contact',
): Contact {
  const { contact, kind, country } = typed;
  if (kind === 'phone') return { kind, value: parsePhone(contact, country, field) };
  if (kind === 'email' && !tidy(contact).includes('@')) {
    throw invalid('badEmail.emailOnly', field);
  }
  return parseContact(contact, country, field);
}
