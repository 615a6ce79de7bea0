// Writes the app's Korean list of countries from the English one. Run it with `npx tsx` when that changes.
import { readFileSync, writeFileSync } from 'node:fs';

const fileOf = (language: string): string => `apps/mobile/src/locales/${language}/countries.json`;

const english = JSON.parse(readFileSync(fileOf('en'), 'utf8')) as Record<string, string>;
const names = new Intl.DisplayNames('ko', { type: 'region' });
const korean = Object.entries(english)
  .map(([code, label]) => [code, `${names.of(code)} ${label.slice(label.lastIndexOf('(+'))}`] as const)
  .sort(([, a], [, b]) => a.localeCompare(b, 'ko'));
writeFileSync(fileOf('ko'), `${JSON.stringify(Object.fromEntries(korean), null, 2)}\n`);
