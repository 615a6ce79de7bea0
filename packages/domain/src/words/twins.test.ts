// Types hold the keys of a catalogue. This holds what its sentences do with their values.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatsFor } from '../formats';
import { english } from './en';
import { korean } from './ko';
import { NAMED_VALUES, OneOf, OTHER_ARGUMENTS } from './testing/samples';

/** Names of formats and products, examples, and what a program has to send. */
const STAYS_LATIN =
  /QR|PDF|CSV|XLSX|Excel|JSON|JPEG|PNG|WebP|[KM]B|\bID\b|KRW|USD|\b(KR|US)\b|Facility Booking|name@example\.com|Asia\/Seoul|en-US|ko-KR|YYYY-MM(-DD)?|HH:mm|sessionId|classTypeId|startsAt|Idempotency-Key|PUBLIC_URL/g;

const isTree = (value) => typeof value === 'object' && value !== null;

const leavesOf = (tree, path = []) =>
  isTree(tree)
    ? Object.entries(tree).flatMap(([key, part]) => leavesOf(part, [...path, key]))
    : [[path.join('.'), tree]];

/** The sample with each choice made by `pick`, which is told the choice and its name. */
function fill(sample, pick, name = '') {
  if (sample instanceof OneOf)
    return fill(sample.choices[pick(sample, name) % sample.choices.length], pick, name);
  if (!isTree(sample)) return sample;
  const parts = Object.entries(sample).map(([key, part]) => [key, fill(part, pick, key)]);
  return Array.isArray(sample) ? parts.map(([, part]) => part) : Object.fromEntries(parts);
}

/** Seeded values, each with its neighbours: the same but for one choice. */
function trialsOf(sample, runs) {
  return fc.sample(fc.infiniteStream(fc.noBias(fc.nat(2519))), { numRuns: runs, seed: 1 }).map((numbers) => {
    const picks = new Map();
    const pick = (choice, name) => {
      if (!picks.has(choice)) picks.set(choice, { name, index: numbers.next().value });
      return picks.get(choice).index;
    };
    const values = fill(sample, pick);
    const neighbours = [...picks].map(([changed, { name }]) => ({
      name,
      values: fill(sample, (choice, itsName) => pick(choice, itsName) + Number(choice === changed)),
    }));
    return { values, neighbours };
  });
}

const NAMED_TRIALS = trialsOf([NAMED_VALUES], 16);
const nameOf = (id) => (id === 'gone' ? null : id);

function reader(language) {
  const formats = formatsFor({ language });
  return (sentence, values) =>
    leavesOf(typeof sentence === 'function' ? sentence(...values, formats, nameOf) : sentence)
      .map(([, text]) => text)
      .join('\n');
}

const [inEnglish, inKorean] = [reader('en'), reader('ko')];

function faultsOf(path, en, ko) {
  const other = Object.entries(OTHER_ARGUMENTS).find(([start]) => path.startsWith(start))?.[1];
  const trials =
    typeof en !== 'function' ? [{ values: [], neighbours: [] }] : other ? trialsOf(other, 120) : NAMED_TRIALS;
  const faults = new Set();
  for (const { values, neighbours } of trials) {
    const [said, twin] = [inEnglish(en, values), inKorean(ko, values)];
    if (/undefined|NaN/.test(said)) return [`${path} needs a value in testing/samples.ts`];
    const latin = /[a-z]+/i.exec(twin.replace(STAYS_LATIN, ''));
    if (latin) faults.add(`${path} holds "${latin[0]}"`);
    if (/을\(를\)|은\(는\)|이\(가\)|\(으\)로|와\(과\)/.test(twin))
      faults.add(`${path} leaves a particle open`);
    for (const next of neighbours)
      if (inEnglish(en, next.values) !== said && inKorean(ko, next.values) === twin)
        faults.add(`${path} leaves out ${next.name}`);
  }
  return [...faults];
}

test.each(Object.keys(english))(
  'Korean %s use every value that the English do, and hold no English',
  { timeout: 60_000 },
  (area) => {
    const twins = new Map(leavesOf(korean[area], [area]));
    expect(
      leavesOf(english[area], [area]).flatMap(([path, en]) => faultsOf(path, en, twins.get(path))),
    ).toEqual([]);
  },
);

test('a value that is left out, or English that is left in, is found', () => {
  const en = english.refusals.closureTooLong;
  expect(faultsOf('it', en, ({ days }) => `${days}일은 너무 깁니다.`)).toEqual(['it leaves out limit']);
  expect(faultsOf('it', en, en)).toEqual(['it holds "That"']);
});
