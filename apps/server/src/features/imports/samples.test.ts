import { expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';
import { givenMover, MOVING_DAY, sample } from './testing/moving';

const { files } = JSON.parse(sample('expected.json').toString());

const REMARKS = {
  'hand-kept-cp949.csv': ['7: Phone “010-4000-03”: The phone number is too short.', '9: passedOver'],
  'memberships-semicolon.csv': [expect.stringMatching(/^5: The pass was on hold/)],
  'visits-remaining.xls': ['6: passedOver'],
  'passes-by-row.xlsx': [],
};

const asExpected = ({ name, contacts, memberships }) => ({
  name,
  phone: contacts.find(({ kind }) => kind === 'phone')?.value ?? null,
  email: contacts.find(({ kind }) => kind === 'email')?.value ?? null,
  passes: memberships
    .toSorted((a, b) => a.startsOn.localeCompare(b.startsOn))
    .map(({ name, startsOn, endsOn, totalSessions, remainingSessions, value }) => ({
      ...{ name, startsOn, endsOn, totalSessions, remainingSessions, value },
    })),
});

test.each(Object.entries(files))('%s comes in as expected, and only once', async (fileName, expected) => {
  const studio = await studioForTest({ now: MOVING_DAY });
  const mover = await givenMover(studio, { currency: expected.currency });
  const { owner, imports } = mover;
  const choose = () => mover.preview(sample(fileName), { fileName, country: expected.country });
  const { id, preview, counts } = await choose();
  expect(counts).toMatchObject({ leftOut: expected.leftOut, problems: expected.problems.length });
  expect(await mover.countOf('members')).toBe(0);
  const { items } = await owner.get(`${imports}/${id}/rows?list=toCheck`);
  const remarkOf = ({ row, problems, notices, outcome }) =>
    `${row}: ${[...problems, ...notices][0]?.message ?? outcome}`;
  expect(items.map(remarkOf)).toEqual(REMARKS[fileName]);

  const open = preview.questions.filter(({ answer }) => answer === null).map((question) => question.id);
  expect(open).toEqual(expected.notices ? ['size:10er-karte'] : []);
  if (open.length > 0)
    expect((await owner.try.post(`${imports}/${id}/commit`, {})).body.code).toBe('questionOpen');
  const answers = Object.fromEntries(open.map((question) => [question, 10]));
  expect((await owner.post(`${imports}/${id}/commit`, { answers })).state).toBe('done');
  expect((await mover.members()).map(asExpected)).toEqual(expected.members);
  expect((await owner.get(`${imports}/${id}/on-hold`)).items.map(({ name }) => name)).toEqual(
    expected.notices ? ['Léa Sample'] : [],
  );

  const again = await choose();
  expect(again.counts).toMatchObject({ newMembers: 0, newPasses: 0, knownMembers: expected.members.length });
  await owner.post(`${imports}/${again.id}/commit`, {});
  expect((await mover.members()).map(asExpected)).toEqual(expected.members);
});
