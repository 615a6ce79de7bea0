import { describe, expect, it } from 'vitest';
import { studioForTest } from '../../testing/forTest';
import { givenShop } from '../bookings/testing/shop';

const [PHONE, NEW_PHONE, EMAIL] = ['+821099990001', '+821099990002', 'mina@example.com'];

async function given() {
  const studio = await studioForTest();
  const shop = await givenShop(studio);
  const { owner, path } = shop;
  const at = (member) => `${path}/members/${member.id}`;
  return {
    studio,
    shop,
    person: (contact, name = 'Own Name') => studio.person({ contact, name }),
    async add(name, details = {}) {
      const member = await owner.post(`${path}/members`, { name, ...details });
      return { ...member, pass: await shop.pass(member, shop.tenPass) };
    },
    read: (member) => owner.get(at(member)),
    edit: (member, changes) => owner.try.patch(at(member), changes),
    merge: (member, other) => owner.try.post(`${at(member)}/merge`, { otherId: other.id }),
    search: async (search) =>
      (await owner.get(`${path}/members?${new URLSearchParams({ search })}`)).items.map(({ name }) => name),
    async changeContact(person, contact, more = {}) {
      await studio.nobody.post('/auth/otp/request', { contact });
      return person.try.put('/me/contact', { contact, code: '000000', ...more });
    },
  };
}

const passesOf = async (person) => (await person.get('/me/memberships')).items.length;
const answer = (person, member, isMe) => person.put(`/me/records/${member.id}`, { isMe });
const contactsOf = ({ contacts }) => contacts.map(({ value }) => value).sort();

describe('a record’s contacts', () => {
  it.each([
    [PHONE, EMAIL],
    [EMAIL, PHONE],
  ])('keeps %s when staff type %s, and shows the record to both', async (first, second) => {
    const { add, edit, person } = await given();
    const member = await add('Mina', { contact: first });
    const signedIn = await person(first);
    const { body } = await edit(member, { contact: second });
    expect(body).toMatchObject({ contact: second, phone: PHONE });
    expect(contactsOf(body)).toEqual([PHONE, EMAIL]);
    expect([await passesOf(signedIn), await passesOf(await person(second))]).toEqual([1, 1]);
  });

  it('takes each kind in its own field, and removes one without the other', async () => {
    const { add, edit, person } = await given();
    const member = await add('Mina', { contactPhone: '010 9999 0001', email: ' Mina@Example.com' });
    expect((await edit(member, { email: NEW_PHONE })).body).toMatchObject({
      code: 'badEmail',
      field: 'email',
    });
    expect((await edit(member, { contactPhone: EMAIL })).body).toMatchObject({ field: 'contactPhone' });
    expect((await edit(member, { contactPhone: '' })).body).toMatchObject({ contact: EMAIL, phone: null });
    expect([await passesOf(await person(PHONE)), await passesOf(await person(EMAIL))]).toEqual([0, 1]);
  });

  it('loses none to a form that was opened before it was added', async () => {
    const { add, edit } = await given();
    const member = await add('Mina', { email: EMAIL });
    const { body } = await edit(member, { email: 'other@example.com', removeContacts: [] });
    expect(contactsOf(body)).toEqual([EMAIL, 'other@example.com']);
  });

  it('does not include the kiosk number, which opens nothing', async () => {
    const { add, edit, person } = await given();
    const member = await add('Mina', { contactPhone: PHONE, phone: NEW_PHONE });
    expect([member.phone, await passesOf(await person(NEW_PHONE))]).toEqual([NEW_PHONE, 0]);
    expect((await edit(member, { phone: '' })).body.phone).toBe(PHONE);
  });

  it('takes the record and their details back from a stranger who said “This is me”', async () => {
    const { add, edit, person, read } = await given();
    const member = await add('Mina', { email: 'typo@example.com' });
    const stranger = await person('typo@example.com', 'Stranger');
    await stranger.patch('/me', { kioskPhone: NEW_PHONE });
    await answer(stranger, member, true);
    await edit(member, { email: EMAIL });
    await stranger.patch('/me', { name: 'Still a stranger' });
    expect(await passesOf(stranger)).toBe(0);
    expect(await read(member)).toMatchObject({ name: 'Mina', phone: null });
    expect((await (await person(EMAIL)).get('/me/records')).items).toMatchObject([{ isMe: null }]);
  });
});

describe('a merge', () => {
  it('keeps every contact of both records, for sign-in and for search', async () => {
    const { add, merge, person, search } = await given();
    const kept = await add('Mina', { contactPhone: PHONE });
    const other = await add('Mina Park', { contactPhone: NEW_PHONE, email: EMAIL });
    const people = [await person(PHONE), await person(NEW_PHONE), await person(EMAIL)];
    expect(contactsOf((await merge(kept, other)).body)).toEqual([PHONE, NEW_PHONE, EMAIL]);
    for (const one of people) expect(await passesOf(one)).toBe(2);
    for (const typed of ['0001', '010-9999-0002', 'mina@ex']) expect(await search(typed)).toEqual(['Mina']);
  });

  it('needs no contact, counts once when repeated, and refuses a record with itself', async () => {
    const { add, merge } = await given();
    const [kept, other] = [await add('Mina'), await add('Mina Park')];
    expect((await merge(kept, kept)).body.code).toBe('sameMember');
    await merge(kept, other);
    expect((await merge(kept, other)).body.memberships).toHaveLength(2);
    expect((await merge(other, kept)).status).toBe(404);
  });

  it('takes nothing from either of two accounts that each bought in the app', async () => {
    const { shop, merge, person, edit, read } = await given();
    const buyers = [await person(PHONE), await person(EMAIL)];
    const buy = (buyer) => shop.buy(buyer, undefined, { passTypeId: shop.tenPass.id });
    const records = [];
    for (const buyer of buyers) {
      await buy(buyer);
      records.push({ id: (await buyer.get('/me/records')).items[0].memberId });
    }
    await merge(...records);
    await edit(records[0], { contactPhone: NEW_PHONE });
    await buy(buyers[1]);
    for (const buyer of buyers) expect(await passesOf(buyer)).toBe(3);
    expect((await read(records[0])).memberships).toHaveLength(3);
  });
});

describe('a family on one contact', () => {
  it('books for each by choosing the pass, also into one class', async () => {
    const { add, person, shop, edit } = await given();
    const family = [await add('Mina', { contact: PHONE }), await add('Jun', { contact: PHONE })];
    const parent = await person(PHONE);
    const slot = { sessionId: (await shop.session(shop.yoga)).id };
    for (const { pass } of family) await parent.post('/bookings', { membershipId: pass.id, slot });
    const { items } = await parent.get('/me/bookings?when=upcoming');
    expect(items.map(({ memberId }) => memberId)).toEqual(family.map(({ id }) => id));
    expect((await parent.get(`/bookings/${items[1].id}/code`)).code).toEqual(expect.any(String));
    expect((await parent.post(`/bookings/${items[1].id}/cancel`)).status).toBe('cancelled');
    const slip = await edit(await add('Other'), { contactPhone: PHONE, refuseShared: true });
    expect(slip.body).toMatchObject({ code: 'contactShared', field: 'contactPhone' });
  });

  it('renames only the parent’s record, and never buys on the child’s', async () => {
    const { add, person, shop, read } = await given();
    const child = await add('Jun', { contact: PHONE });
    const parent = await person(PHONE);
    await answer(parent, child, true);
    await answer(parent, child, false);
    await shop.buy(parent, undefined, { passTypeId: shop.tenPass.id });
    await parent.patch('/me', { name: 'Mina Park' });
    expect((await parent.get('/me/records')).items).toMatchObject([
      { name: 'Jun', isMe: false },
      { name: 'Mina Park', isMe: true, joinedInApp: true },
    ]);
    expect((await read(child)).memberships).toHaveLength(1);
  });
});

describe('an account’s own record', () => {
  it('follows the profile’s name, check-in number and availability, and no other account’s', async () => {
    const { add, person, read, search } = await given();
    const member = await add('Typed', { contactPhone: PHONE, email: EMAIL });
    const [mina, spouse] = [await person(EMAIL, ''), await person(PHONE)];
    await answer(mina, member, true);
    await answer(spouse, member, true);
    expect(await read(member)).toMatchObject({ name: 'Typed', phone: PHONE });

    const availability = [{ weekday: 1, start: '09:00', end: '10:00' }];
    await mina.patch('/me', { name: 'Mina Park', kioskPhone: NEW_PHONE, availability });
    await spouse.patch('/me', { name: 'Spouse' });
    expect(await read(member)).toMatchObject({ name: 'Mina Park', phone: NEW_PHONE, availability });
    expect(await search('park')).toEqual(['Mina Park']);
    expect((await mina.patch('/me', { kioskPhone: '' })).kioskPhone).toBeNull();
    expect((await read(member)).phone).toBe(PHONE);
  });

  it.each([
    [true, NEW_PHONE],
    [false, PHONE],
  ])('goes with a changed number, and not to the old one’s next owner (own: %s)', async (isMe, shown) => {
    const { add, person, read, changeContact } = await given();
    const member = await add('Mina', { contact: PHONE });
    const mina = await person(PHONE);
    await answer(mina, member, isMe);
    await changeContact(mina, NEW_PHONE);
    expect(await read(member)).toMatchObject({ contact: shown, phone: shown });

    const next = await add('Next owner', { contact: PHONE });
    expect((await (await person(PHONE)).get('/me/records')).items).toMatchObject([{ memberId: next.id }]);
    expect((await mina.get('/me/records')).items).toMatchObject([{ memberId: member.id }]);
  });
});

it('takes no phone number for “Change e-mail”', async () => {
  const { studio, person, changeContact } = await given();
  const mina = await person(PHONE);
  const asked = await studio.nobody.try.post('/auth/otp/request', { contact: NEW_PHONE, kind: 'email' });
  expect(asked.body).toMatchObject({ code: 'badEmail', field: 'contact' });
  expect((await changeContact(mina, NEW_PHONE, { kind: 'email' })).body.code).toBe('badEmail');
  expect((await mina.get('/me')).phone).toBe('+82 10 9999 0001');
});
