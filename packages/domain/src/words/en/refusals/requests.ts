import type { Day } from '../../../calendar';
import type { Currency } from '../../../money';
import type { Thing } from '../../values';
import { inWords } from '../phrases';

export const requests = {
  alreadySaved: 'This was already saved. Refresh to see it.',
  'alreadySaved.atOnce': 'The same thing was saved a moment ago. Refresh to see it.',
  ambiguousDate: ({ dayFirst, monthFirst }: { dayFirst: Day; monthFirst: Day }): string =>
    `That could be ${dayFirst} or ${monthFirst}. Put the year first, or name the month.`,
  ambiguousNumber: ({ text, whole, decimals }: { text: string; whole: string; decimals: number }): string =>
    `“${text}” could be thousands or decimals. Write ${whole}, or use a point and at most ${decimals} decimals.`,
  badAddress: 'That address is malformed or too long.',
  badCursor: 'That cursor did not come from this list. Start again from the first page.',
  badDate: 'Enter a date with its year, such as 2026-09-25 or 25 Sep 2026.',
  badEmail: 'Enter a phone number, or an e-mail address such as name@example.com.',
  badHour: 'With am or pm, the hour is from 1 to 12.',
  badNumber: 'Enter a number in digits, such as 25 or 1,250.',
  badPercent: 'Enter a percentage from 0 to 100.',
  badPhone: ({ country }: { country: string | null }): string =>
    `That is not a phone number${country ? ` in ${country}` : ''}. Check the digits and the country.`,
  badTime: 'Enter a time such as 9:30, 18:00 or 6pm.',
  codeNotSent: 'The code could not be sent. Try again in a moment.',
  internal: 'Something went wrong on our side. Try again.',
  'invalidInput.noKey': 'Send an Idempotency-Key header with this request.',
  keyReused: 'This was already saved with other details. Check what was recorded.',
  localOnly: 'This server is in local mode and answers this computer only. Set PUBLIC_URL to go live.',
  noSuchDate: 'That day is not in the calendar.',
  noSuchPath: 'There is nothing at this address.',
  noSuchTime: 'Enter a time from 00:00 to 23:59.',
  notFound: ({ thing }: { thing: Thing }): string => `That ${thing} was not found.`,
  'notFound.closed': 'This facility has closed.',
  'notFound.departed': 'This instructor no longer teaches here.',
  numberTooLarge: 'That number is too large.',
  otherCurrency: ({ currency }: { currency: Currency }): string => `Enter the amount in ${currency}.`,
  shortYear: 'Write the year with four digits.',
  storageUnavailable: 'The database is unavailable. Try again in a moment.',
  tooDeep: ({ limit }: { limit: number }): string => `The request is nested more than ${limit} levels deep.`,
  tooLarge: ({ kilobytes }: { kilobytes: number }): string =>
    `The request is larger than the limit of ${kilobytes} KB.`,
  tooManyAttempts: ({ seconds }: { seconds: number }): string =>
    `Too many attempts. Try again in ${inWords(seconds)}.`,
  'tooManyDecimals.amount': ({ currency, decimals }: { currency: Currency; decimals: number }): string =>
    `An amount in ${currency} has ${decimals === 0 ? 'no decimals' : `at most ${decimals} decimals`}.`,
  'tooManyDecimals.count': 'Enter a whole number.',
  'tooManyDecimals.percentage': 'A percentage has at most two decimals.',
  tooManyValues: ({ limit }: { limit: number }): string =>
    `The request has more than ${limit.toLocaleString('en')} values.`,
  unknownCountry: ({ country }: { country: string }): string =>
    `“${country}” is not a two-letter country code.`,
  unreadableRequest: 'The request could not be read. Check its address and headers.',
  'unreadableRequest.brokenOff': 'The request was broken off.',
  'unreadableRequest.length': 'The request’s body is not as long as its Content-Length header says.',
  'unreadableRequest.mediaType':
    'Send the request’s body as JSON, with the header Content-Type: application/json.',
  'unreadableRequest.notJson': 'The request’s body is empty, or is not valid JSON.',
  yearOutOfRange: 'Enter a year from 2000 to 2099.',
};
