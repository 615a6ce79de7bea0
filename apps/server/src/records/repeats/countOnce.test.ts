import { DAY } from '@facility/domain/calendar';
import { expect, test, vi } from 'vitest';
import { newId } from '../../database/ids';
import { withKey } from '../../testing/client';
import { deskForTest } from '../../testing/desk';
import { rowsMatching } from '../../testing/dump';
import { KEY_LIFETIME, SWEEP_EVERY } from './countOnce';

const KEY = withKey('the-one-key');
const NOTICE = { title: 'Closed', body: 'On Monday' };

const noticesOf = async ({ db }) => (await db.selectFrom('notices').select('id').execute()).length;

test('a key is the same in the header, in quotes and in any body, and belongs to its caller', async () => {
  const desk = await deskForTest();
  const { owner, path } = desk;
  const first = await owner.post(`${path}/notices`, NOTICE, KEY);
  const reordered = { body: NOTICE.body, title: NOTICE.title };
  expect(await owner.post(`${path}/notices`, reordered, withKey('"the-one-key"'))).toEqual(first);
  const inBody = { ...NOTICE, idempotencyKey: 'the-one-key' };
  expect(await owner.post(`${path}/notices`, inBody, withKey(newId()))).toEqual(first);
  expect(await noticesOf(desk)).toBe(1);

  const manager = await desk.facility.manager();
  expect(await manager.post(`${path}/notices`, NOTICE, KEY)).not.toEqual(first);
});

test('the same key with another body, record or route is refused, and changes nothing', async () => {
  const { owner, path, db, anotherFacility } = await deskForTest();
  const other = await anotherFacility({ ownerId: owner.userId });
  await owner.post(`${path}/notices`, NOTICE, KEY);
  const before = await rowsMatching(db, /./);
  for (const [url, body] of [
    [`${path}/notices`, { ...NOTICE, title: 'Open' }],
    [`${other.path}/notices`, NOTICE],
    [`${path}/levels`, { name: 'Gold', mileageRatePct: 1 }],
  ]) {
    expect(await owner.try.post(url, body, KEY)).toMatchObject({ status: 409, body: { code: 'keyReused' } });
  }
  expect(await rowsMatching(db, /./)).toEqual(before);
});

test('a malformed key is refused, and a sale needs one', async () => {
  const { owner, path, saleOf } = await deskForTest();
  const refusal = { status: 400, body: { field: 'idempotencyKey' } };
  expect(await owner.try.post(`${path}/notices`, NOTICE, withKey('short'))).toMatchObject(refusal);
  const sale = saleOf({ idempotencyKey: undefined });
  expect(await owner.try.post(`${path}/sales`, sale)).toMatchObject(refusal);
  expect((await owner.try.post(`${path}/sales`, sale, KEY)).status).toBe(201);
});

test('a refusal frees the key', async () => {
  const { owner, path } = await deskForTest();
  expect((await owner.try.delete(`${path}/notices/${newId()}`, undefined, KEY)).status).toBe(404);
  expect((await owner.try.post(`${path}/notices`, NOTICE, KEY)).status).toBe(201);
});

test('a repeat has its access checked', async () => {
  const { owner, path, facility } = await deskForTest();
  const manager = await facility.manager();
  await manager.post(`${path}/notices`, NOTICE, KEY);
  await owner.delete(`${path}/managers/${manager.id}`);
  expect((await manager.try.post(`${path}/notices`, NOTICE, KEY)).status).toBe(403);
});

test('a late repeat of an edit does not undo a newer one', async () => {
  const { owner, path, member, readMember } = await deskForTest();
  const rename = (name, headers) => owner.patch(`${path}/members/${member.id}`, { name }, headers);
  const first = await rename('First', KEY);
  await rename('Second');
  expect(await rename('First', KEY)).toEqual(first);
  expect((await readMember()).name).toBe('Second');
});

test.each([300_000, 200_000, 50_000])(
  'a repeated change to a pass of %i gives the first answer',
  async (price) => {
    const { owner, ten, buyInApp, passPath, payments } = await deskForTest();
    const { membershipId } = await buyInApp();
    const change = () => owner.post(`${passPath(membershipId)}/change`, { passTypeId: ten.id, price }, KEY);
    const first = await change();
    expect(first).toMatchObject({ status: 'paid', difference: price - 200_000 });
    expect(await change()).toEqual(first);
    expect(payments.taken).toBe(Math.min(price, 200_000));
  },
);

test('a change whose refund failed can be sent again with its key', async () => {
  const { owner, ten, buyInApp, passPath, payments } = await deskForTest();
  const { membershipId } = await buyInApp();
  const cheaper = { passTypeId: ten.id, price: 50_000 };
  const change = () => owner.try.post(`${passPath(membershipId)}/change`, cheaper, KEY);
  vi.spyOn(payments, 'refund').mockResolvedValueOnce({ status: 'failed', providerRef: '' });
  expect([(await change()).status, (await change()).status, (await change()).status]).toEqual([
    402, 200, 200,
  ]);
  expect(payments.taken).toBe(50_000);
});

test.each([
  ['before its commit', (write, work) => write(async (tx) => Promise.reject((await work(tx), lost())))],
  ['after its commit', (write, work) => write(work).then(() => Promise.reject(lost()))],
])('a refund whose first write is cut off %s is made once by its repeat', async (_when, cutOff) => {
  const { context, buyInApp, refund, payments } = await deskForTest();
  const { membershipId } = await buyInApp();
  const { write } = context.database;
  vi.spyOn(context.database, 'write').mockImplementationOnce((work) => cutOff(write, work));
  const send = () => refund(membershipId, 10_000, { endsPass: false, idempotencyKey: 'the-one-key' });
  expect((await send()).status).toBe(503);
  expect(await send()).toMatchObject({ status: 201, body: { status: 'paid' } });
  expect(payments.taken).toBe(190_000);
});

const lost = () => new Error('Connection terminated');

test('deleting an account erases the answers that name it, and their repeats still change nothing', async () => {
  const { owner, path, member, facility, db, saleOf } = await deskForTest();
  const other = await facility.member({ name: 'Junho' });
  const rename = ({ id }, name) => owner.try.patch(`${path}/members/${id}`, { name }, withKey(id));
  await rename(member, 'Minji Kim');
  await rename(other, 'Junho Lee');
  await owner.patch(`${path}/members/${member.id}`, { name: 'Minji Park' });
  const sale = saleOf();
  const sold = await owner.post(`${path}/sales`, sale);
  await member.patch('/me', { availability: [] }, KEY);
  await member.delete('/me', undefined, withKey(newId()));

  expect(await rename(member, 'Minji Kim')).toMatchObject({ status: 409, body: { code: 'alreadySaved' } });
  expect(await rename(other, 'Junho Lee')).toMatchObject({ status: 200, body: { name: 'Junho Lee' } });
  expect(await owner.post(`${path}/sales`, sale)).toMatchObject({
    id: sold.id,
    member: { name: 'Deleted account' },
  });
  expect(await rowsMatching(db, /Minji/)).toEqual([]);
});

test('a key lasts three days, and for good if it moved money', async () => {
  const desk = await deskForTest();
  const { owner, path, clock, saleOf } = desk;
  const sale = saleOf();
  const sold = await owner.post(`${path}/sales`, sale);
  const noticesAfter = async (wait) => {
    clock.set(clock.now() + wait);
    for (let sent = 0; sent < SWEEP_EVERY; sent += 1)
      await owner.try.delete(`${path}/notices/${sold.id}`, undefined, withKey(newId()));
    await owner.post(`${path}/notices`, NOTICE, KEY);
    return noticesOf(desk);
  };
  await owner.post(`${path}/notices`, NOTICE, KEY);
  expect([await noticesAfter(KEY_LIFETIME - 1), await noticesAfter(400 * DAY)]).toEqual([1, 2]);
  expect((await owner.post(`${path}/sales`, sale)).id).toBe(sold.id);
});

test('a key with a quote at one end only is refused', async () => {
  const desk = await deskForTest();
  for (const key of ['"the-one-key', 'the-one-key"']) {
    expect((await desk.owner.try.post(`${desk.path}/notices`, NOTICE, withKey(key))).status).toBe(400);
  }
  expect(await noticesOf(desk)).toBe(0);
});
