import type { Bound, Input } from '../../values';
import { fieldLabel, countOf, TYPE_NAMES } from '../phrases';

export const input = {
  invalidInput: ({ field }: Input): string => `${fieldLabel(field)} is not in a form that we can read.`,
  'invalidInput.choice': ({ field, choices }: Input & { choices: string[] }): string =>
    `${fieldLabel(field)} must be one of: ${choices.join(', ')}.`,
  'invalidInput.controlCharacters': 'Remove the control characters from this text.',
  'invalidInput.country': 'Give the country as two letters, such as KR.',
  'invalidInput.day': 'Give a real date from 2000 to 2099, as YYYY-MM-DD.',
  'invalidInput.endBeforeStart': 'The end must be after the start, or before noon on the next day.',
  'invalidInput.id': 'That is not a valid id.',
  'invalidInput.key': 'An idempotency key is 8 to 64 letters, digits or dashes.',
  'invalidInput.last4': 'Enter the last four digits of your phone number.',
  'invalidInput.lineId': 'That is not the id of a line.',
  'invalidInput.locale': 'Give a tag in English or Korean, such as en-US or ko-KR.',
  'invalidInput.midnight': 'A session starts by 23:59.',
  'invalidInput.month': 'Give a month from 2000 to 2099, as YYYY-MM.',
  'invalidInput.noClass': 'Choose at least one class.',
  'invalidInput.noSport': 'Choose at least one sport.',
  'invalidInput.percentage': 'A percentage has at most two decimals.',
  'invalidInput.photoSize': ({ megabytes }: { megabytes: number }): string =>
    `A photo can be at most ${megabytes} MB.`,
  'invalidInput.required': ({ field }: Input): string => `${fieldLabel(field)} is required.`,
  'invalidInput.slot': 'Name a sessionId, or a classTypeId with the startsAt of one of its free slots.',
  'invalidInput.time': 'Give a time as HH:mm.',
  'invalidInput.timeZone': 'Choose a time zone such as Asia/Seoul.',
  'invalidInput.tooBig': ({ field, limit, type, inclusive }: Input & Bound): string =>
    `${fieldLabel(field)} must be ${inclusive ? 'at most' : 'less than'} ${countOf(limit, type)}.`,
  'invalidInput.tooSmall': ({ field, limit, type, inclusive }: Input & Bound): string =>
    `${fieldLabel(field)} must be ${inclusive ? 'at least' : 'more than'} ${countOf(limit, type)}.`,
  'invalidInput.type': ({ field, type }: Input & { type: string }): string =>
    `${fieldLabel(field)} must be ${TYPE_NAMES[type] ?? type}.`,
  'invalidInput.zero': 'Enter an amount other than 0.',
};
