import { HOUR, MINUTE } from '@facility/domain/calendar';
import { describe, expect, test } from 'vitest';
import { studioForTest } from '../../testing/forTest';

const contact = '+821012345678';
const request = (studio, body = { contact }) => studio.nobody.try.post('/auth/otp/request', body);
const verify = (studio, body = {}) =>
  studio.nobody.try.post('/auth/otp/verify', { contact, code: '000000', role: 'consumer', ...body });

async function signInByCode(studio, body = { contact }) {
  await request(studio, body);
  const { body: tokens } = await verify(studio, body);
  return { ...tokens, me: await studio.clientWith(tokens.token).get('/me') };
}

describe('signing in', () => {
  test('every spelling of a contact reaches one account', async () => {
    const studio = await studioForTest();
    const ids = async (spellings) => {
      const found = new Set();
      for (const body of spellings) found.add((await signInByCode(studio, body)).me.id);
      return found.size;
    };
    const phones = [
      '010-1234-5678',
      '+82 10 1234 5678',
      ' (010) 1234.5678 ',
      '(+82) 10-1234-5678',
      '０１０１２３４５６７８',
      '\u202a+82 010 1234 5678\u202c',
    ];
    expect(await ids(phones.map((typed) => ({ contact: typed, country: 'KR' })))).toBe(1);
    expect(await ids([{ contact: ' Ana@Example.COM ' }, { contact: 'ana@example.com' }])).toBe(1);
    expect((await signInByCode(studio, { contact: '(212) 555-0123', country: 'us' })).me).toMatchObject({
      phone: '+1 212 555 0123',
      phoneLast4: '0123',
    });
  });

  test.each([
    [{ contact: '12' }, 'contact', /not a phone number in KR/],
    [{ contact: 'ana@' }, 'contact', /e-mail address/],
    [{ contact: '  ' }, 'contact', /Contact is required/],
    [{ contact: 5 }, 'contact', /must be text/],
    [{ contact: 'a\u0000@b.co' }, 'contact', /control characters/],
    [{ contact, country: 'ZZ' }, 'country', /country code/],
  ])('%j is refused on its field', async (body, field, message) => {
    const answer = await request(await studioForTest(), body);
    expect(answer).toMatchObject({ status: 400, body: { field, message: expect.stringMatching(message) } });
  });

  test('a code works once, and for five minutes', async () => {
    const studio = await studioForTest();
    expect((await verify(studio)).status).toBe(401);
    await request(studio);
    studio.clock.advance(5 * MINUTE - 1);
    expect((await verify(studio, { code: '000 000' })).status).toBe(200);
    expect((await verify(studio)).status).toBe(401);
    await request(studio);
    studio.clock.advance(5 * MINUTE);
    expect((await verify(studio)).body).toMatchObject({ code: 'wrongCode', field: 'code' });
  });

  test('five wrong tries shut out even the right code, however fast they come', async () => {
    const studio = await studioForTest();
    await request(studio);
    const guesses = await Promise.all(Array.from({ length: 9 }, () => verify(studio, { code: '111111' })));
    expect(guesses.filter(({ status }) => status === 401)).toHaveLength(5);
    await request(studio);
    expect(await verify(studio)).toMatchObject({
      status: 429,
      body: { retryAfterSeconds: 900 },
      headers: { 'retry-after': '900' },
    });
    studio.clock.advance(15 * MINUTE);
    await request(studio);
    expect((await verify(studio)).status).toBe(200);
  });

  test('code requests are limited for a contact and from an address', async () => {
    const studio = await studioForTest();
    for (let sent = 0; sent < 5; sent += 1) expect((await request(studio)).status).toBe(200);
    expect((await request(studio)).status).toBe(429);
    for (let sent = 5; sent < 100; sent += 1)
      await studio.nobody.post('/auth/otp/request', { contact: `p${sent}@example.com` });
    expect((await request(studio, { contact: 'last@example.com' })).status).toBe(429);
  });

  test('the picked role grants nothing', async () => {
    const studio = await studioForTest();
    await studio.facility();
    expect((await signInByCode(studio, { contact, role: 'operator' })).me).toMatchObject({
      role: 'operator',
      workplaces: [],
    });
  });

  test('a record that staff made becomes theirs when they verify its contact', async () => {
    const studio = await studioForTest();
    const facility = await studio.facility();
    const { id } = await facility.instructor();
    await studio.db.updateTable('instructors').set({ userId: null, contact }).execute();

    const byEmail = await studio.person({ contact: 'ana@example.com' });
    expect((await byEmail.patch('/me', { kioskPhone: contact })).workplaces).toEqual([]);
    await request(studio);
    const profile = await byEmail.put('/me/contact', { contact, code: '000000' });
    expect(profile.workplaces).toMatchObject([
      { facilityId: facility.id, instructorId: id, isOperator: false },
    ]);
  });
});

describe('tokens', () => {
  test('a refresh rotates, and the old refresh token works for 60 seconds more', async () => {
    const studio = await studioForTest();
    const first = await signInByCode(studio);
    const refresh = (refreshToken) => studio.nobody.try.post('/auth/refresh', { refreshToken });
    studio.clock.advance(12 * HOUR);
    expect((await studio.clientWith(first.token).try.get('/me')).status).toBe(401);

    const second = (await refresh(first.refreshToken)).body;
    expect((await studio.clientWith(second.token).get('/me')).id).toBe(first.me.id);
    studio.clock.advance(59_000);
    expect((await refresh(first.refreshToken)).status).toBe(200);
    studio.clock.advance(1000);
    expect((await refresh(first.refreshToken)).status).toBe(401);
    expect((await refresh(second.refreshToken)).status).toBe(200);
  });

  test('neither kind of token stands in for the other, and signing out ends both on that device only', async () => {
    const studio = await studioForTest();
    const phone = await signInByCode(studio);
    const laptop = await signInByCode(studio);
    expect((await studio.clientWith(phone.refreshToken).try.get('/me')).status).toBe(401);
    expect((await studio.nobody.try.post('/auth/refresh', { refreshToken: phone.token })).status).toBe(401);

    await studio.clientWith(phone.token).post('/auth/sign-out');
    expect((await studio.clientWith(phone.token).try.get('/me')).status).toBe(401);
    expect((await studio.nobody.try.post('/auth/refresh', { refreshToken: phone.refreshToken })).status).toBe(
      401,
    );
    expect((await studio.clientWith(laptop.token).try.get('/me')).status).toBe(200);
  });
});
