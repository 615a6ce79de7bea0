// Types hold the keys of a catalogue. This holds what its sentences do with their values.
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatsFor } from '../formats';
import { english } from './en';
import { korean } from './ko';
import { latinIn } from './testing/latin';
import { badParticleIn, ENDINGS } from './testing/particles';
import { NAMED_VALUES, OneOf, OTHER_ARGUMENTS } from './testing/samples';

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

/** The same values, with this in place of every text that a person typed. */
function typedAs(text, values) {
  if (!isTree(values)) return ['가람', '나래'].includes(values) ? text : values;
  const parts = Object.entries(values).map(([key, part]) => [key, typedAs(text, part)]);
  return Array.isArray(values) ? parts.map(([, part]) => part) : Object.fromEntries(parts);
}

function faultsOf(path, en, ko) {
  const other = Object.entries(OTHER_ARGUMENTS).find(([start]) => path.startsWith(start))?.[1];
  const trials =
    typeof en !== 'function' ? [{ values: [], neighbours: [] }] : other ? trialsOf(other, 120) : NAMED_TRIALS;
  const faults = new Set();
  for (const { values, neighbours } of trials) {
    const [said, twin] = [inEnglish(en, values), inKorean(ko, values)];
    if (/undefined|NaN/.test(said)) return [`${path} needs a value in testing/samples.ts`];
    const latin = latinIn(twin);
    if (latin) faults.add(`${path} holds "${latin}"`);
    for (const ending of typeof ko === 'function' ? Object.keys(ENDINGS) : ['']) {
      const particle = badParticleIn(inKorean(ko, typedAs(ending, values)));
      if (particle) faults.add(`${path} has the particle of "${particle}"`);
    }
    for (const next of neighbours)
      if (inEnglish(en, next.values) !== said && inKorean(ko, next.values) === twin)
        faults.add(`${path} leaves out ${next.name}`);
  }
  return [...faults];
}

test.each(Object.keys(english))(
  'Korean %s use every value that the English do, hold no English, and fit each particle to its word',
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

test('a particle that is doubled, or is fixed after a name, is found', () => {
  const faultsWith = (particle) =>
    faultsOf('it', english.refusals.archived, ({ name }) => `${name}${particle} 보관했습니다.`);
  expect(faultsWith('을(를)')).toContain('it has the particle of "을(를"');
  expect(faultsWith('을')).toContain('it has the particle of "Park을"');
  expect(faultsWith('를')).toContain('it has the particle of "Room 3를"');
  expect(faultsWith(' 님을')).toEqual([]);
});
