import { expect, it } from 'vitest';
import { deskForTest } from '../../testing/desk';
import { formatOne } from '../../testing/formatOne';

const namesAt = (who, path) => async (search) =>
  (await who.get(`${path}/members?${new URLSearchParams({ search })}`)).items.map(({ name }) => name);

const SPELLINGS = {
  'Ægir Þórsson': ['aegir', 'thorsson'],
  'Đặng Søren': ['dang', 'soren', 'SØREN'],
  'Dong-hyun Kim': ['donghyun', 'dong hyun', 'kim dong–hyun'],
  'Łukasz Weiß': ['lukasz', 'łukasz', 'weiss'],
  "Maeve D'Arcy": ['d’arcy', 'darcy'],
  'Orla O’Brien': ["o'brien", 'obrien', 'o brien', 'o´brien'],
  Zoe: ['zoë'],
};

async function expectSpellingsFound(names) {
  expect((await names('')).filter((name) => name !== 'Minji')).toEqual(Object.keys(SPELLINGS));
  for (const [name, typed] of Object.entries(SPELLINGS)) {
    for (const search of typed) expect([search, await names(search)]).toEqual([search, [name]]);
  }
}

/** As each is written at home. */
const NUMBERS = {
  '+821020057319': '01020057319',
  '+14155552671': '4155552671',
  '+447911123456': '07911123456',
  '+390236618300': '0236618300',
};

async function expectRunsFound(names) {
  const runs = Object.values(NUMBERS).flatMap((local) =>
    [3, 4, 11].flatMap((length) => [0, 1, 3, 7].map((from) => local.slice(from, from + length))),
  );
  for (const run of new Set([...runs, '005', '8210', '1415'])) {
    const holders = Object.keys(NUMBERS).filter((number) => NUMBERS[number].includes(run));
    expect([run, (await names(run)).sort()]).toEqual([run, holders.map(nameFor).sort()]);
  }
  for (const number of Object.keys(NUMBERS)) {
    for (const typed of [number, number.slice(1), `00${number.slice(1)}`]) {
      expect([typed, await names(typed)]).toEqual([typed, [nameFor(number)]]);
    }
  }
}
const nameFor = (number) => `Holder ${'ABCD'[Object.keys(NUMBERS).indexOf(number)]}`;

it('finds and sorts a name however its letters, apostrophes and hyphens are typed', async () => {
  const { owner, path } = await deskForTest();
  for (const name of Object.keys(SPELLINGS).reverse()) await owner.post(`${path}/members`, { name });
  await expectSpellingsFound(namesAt(owner, path));
});

it('finds those, and only those, whose number holds the typed digits', async () => {
  const { owner, path } = await deskForTest();
  for (const contact of Object.keys(NUMBERS)) {
    await owner.post(`${path}/members`, { name: nameFor(contact), contact });
  }
  const names = namesAt(owner, path);
  await expectRunsFound(async (search) => (await names(search)).filter((name) => name !== 'Minji'));
});

it('finds a contact that is not the kiosk number by its first digits, whichever of them changed last', async () => {
  const { owner, path } = await deskForTest();
  const names = namesAt(owner, path);
  await owner.post(`${path}/members`, { name: 'Two', contact: '+447911123456', phone: '+14155552671' });
  expect(await names('0791')).toEqual(['Two']);

  const { id } = await owner.post(`${path}/members`, { name: 'Three', contact: '+390236618300' });
  await owner.patch(`${path}/members/${id}`, { phone: '+14155552671' });
  expect([await names('0236'), await names('+3902')]).toEqual([['Three'], ['Three']]);
  await owner.patch(`${path}/members/${id}`, { contact: '+821020057319' });
  expect([await names('0236'), await names('0102005')]).toEqual([[], ['Three']]);
});

it('searches what format 1 stored in the same way', async () => {
  const old = await formatOne();
  for (const name of Object.keys(SPELLINGS)) {
    const searchName = name
      .normalize('NFKD')
      .replace(/[\p{M} ]/gu, '')
      .toLowerCase();
    await old.member(name, { searchName });
  }
  for (const phone of Object.keys(NUMBERS)) await old.member(nameFor(phone), { phone, contact: phone });
  const studio = await old.upgrade();
  const names = namesAt(
    await studio.person({ contact: 'owner@example.com' }),
    `/facilities/${old.facilityId}`,
  );
  await expectRunsFound(names);
  await expectSpellingsFound(async (search) => (await names(search)).filter((name) => !/^Holder/.test(name)));
});
