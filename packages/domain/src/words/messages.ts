// An alert tells one person one thing. A message is all of one action's alerts to one person.
import { wordActivity } from './activity';
import type { Activity } from './activity';
import type { NameOf } from './activityValues';
import type { Worded } from './en/messages';
import { ENGLISH } from './index';
import type { Words } from './index';

type NewsSentences = Words['messages']['news'];

export type EntryAlertKind = keyof Words['messages']['entryTitles'];
export type NewsKind = keyof NewsSentences;
export type AlertKind = EntryAlertKind | NewsKind;

export const ALERT_KINDS = Object.keys({
  ...ENGLISH.messages.entryTitles,
  ...ENGLISH.messages.news,
}) as AlertKind[];

export type News = {
  [Code in NewsKind]: { code: Code } & (Parameters<NewsSentences[Code]> extends [infer Values, ...unknown[]]
    ? Values
    : unknown);
}[NewsKind];

/** What an alert says, in no language. */
export type Told = News | { code: EntryAlertKind; entry: Activity };

function nameIn(entry: Activity): string {
  if ('className' in entry) return entry.className;
  if ('passName' in entry) return entry.passName;
  const from: unknown = 'from' in entry && entry.from;
  return from instanceof Object && 'className' in from ? String(from.className) : '';
}

function wordAlert(told: Told, nameOf: NameOf, words: Words): Worded {
  if (!('entry' in told)) return words.messages.news[told.code](told as never, words.formats);
  return {
    title: words.messages.entryTitles[told.code]({ name: nameIn(told.entry) }),
    text: wordActivity(told.entry, { nameOf, isStaff: false }, words),
  };
}

/** The alert that a message is named after: news, such as a closure, before the classes that it touched, and a receipt last. */
export const leadOf = <Alert extends { told: Told }>(alerts: readonly [Alert, ...Alert[]]): Alert =>
  alerts.find(({ told }) => !('entry' in told)) ??
  alerts.find(({ told }) => told.code !== 'receipt') ??
  alerts[0];

export interface WordedMessage {
  title: string;
  lines: string[];
}

export function wordMessage(
  alerts: readonly [{ told: Told }, ...{ told: Told }[]],
  { nameOf, words, mostLines }: { nameOf: NameOf; words: Words; mostLines: number },
): WordedMessage {
  const lead = leadOf(alerts);
  const { title, text } = wordAlert(lead.told, nameOf, words);
  // Two of a family in one class are told the same thing.
  const lines = [...new Set([text, ...alerts.map(({ told }) => wordAlert(told, nameOf, words).text)])];
  const count = lines.length - mostLines;
  return {
    title:
      lines.length > 1 && 'entry' in lead.told
        ? words.messages.severalTitle({ title, more: lines.length - 1 })
        : title,
    lines: count > 0 ? [...lines.slice(0, mostLines), words.messages.leftOut({ count })] : lines,
  };
}
