import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { CountryCode } from 'libphonenumber-js/max';
import { invalid } from './refusal';
import { tidy } from './typed/tidy';

/** `value` is an E.164 number or a lower-case address, so equal contacts are equal strings. */
export interface Contact {
  kind: 'phone' | 'email';
  value: string;
}

/** How a number with no country code is read when the caller names no country, and no facility gives one. */
export const DEFAULT_COUNTRY = 'KR';

export const isPhoneCountry = (country: string): boolean => isSupportedCountry(country);

const EMAIL = /^[^\s@<>(),;:"\\]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u;

// The library allows seven digits after Korea's 010, as it must after 011, but every 010 number has eight.
const KOREAN_MOBILE_CUT_SHORT = /^\+8210\d{7}$/;

export function parsePhoneCountry(country: string): CountryCode {
  const code = country.toUpperCase();
  if (!isSupportedCountry(code)) throw invalid({ code: 'unknownCountry', country }, 'country');
  return code;
}

export function parsePhone(typed: string, country: string = DEFAULT_COUNTRY, field = 'phone'): string {
  const defaultCountry = parsePhoneCountry(country);
  const text = tidy(typed).replace(/^\(\s*\+/, '+(');
  const phone = parsePhoneNumberFromString(text, { defaultCountry, extract: false });
  if (!phone?.isValid() || KOREAN_MOBILE_CUT_SHORT.test(phone.number)) {
    throw invalid({ code: 'badPhone', country: text.startsWith('+') ? null : defaultCountry }, field);
  }
  return phone.number;
}

export function parseContact(typed: string, country?: string, field = 'contact'): Contact {
  const text = tidy(typed);
  if (!/[@\p{L}]/u.test(text)) return { kind: 'phone', value: parsePhone(text, country, field) };
  if (!EMAIL.test(text)) {
    throw invalid('badEmail', field);
  }
  return { kind: 'email', value: text };
}

export const lastFourDigits = (phone: string): string => phone.slice(-4);

/** The digits of a number as it is written in its own country: 01012345678. An e-mail address has none. */
export const localDigitsOf = (contact: string): string | null =>
  contact.includes('@')
    ? null
    : (parsePhoneNumberFromString(contact)?.formatNational() ?? contact).replace(/\D/g, '');

/** "+82 10 1234 5678", or "010-1234-5678" for a reader whose `home` is its country. */
export function formatPhone(phone: string, home?: string): string {
  const parsed = parsePhoneNumberFromString(phone);
  return (
    (home && parsed?.country === home ? parsed.formatNational() : parsed?.formatInternational()) ?? phone
  );
}

/** A contact as people read it. Typed back in, with `home` as its country, it is the same contact. */
export const formatContact = (value: string, home?: string): string =>
  value.includes('@') ? value : formatPhone(value, home);

/** Every way in which a contact is stored or shown. */
export const spellingsOf = (value: string): string[] => [
  value,
  formatContact(value),
  formatContact(value, parsePhoneNumberFromString(value)?.country),
];
