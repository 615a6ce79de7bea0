import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { databaseAddressOf, readEnvironment } from '../../../cli/environment';
import { withDatabase } from '../../../cli/openDatabase';
import { copyDatabase } from '../../copy';
import { newId } from '../../ids';
import { rowCounts } from '../../../testing/dump';
import { storageForTest, studioForTest } from '../../../testing/forTest';
import { storedBackup } from '../../../testing/storedFormat';
import { connect } from '../../database';

const NOW = Date.parse('2027-01-06T10:33:00Z');

/** The sample's keyed payments, with what it lacks added: a refund in two parts, a carry-over and a checkout under way. */
async function keysIn(db) {
  const payment = async (which) => {
    const { rows } = await sql`
      select payments.*, "passTypeId", "startsOn", "endsOn", coalesce(users.email, users.phone) as contact
      from payments join memberships on memberships.id = "membershipId" join users on users.id = "createdBy"
      where payments."idempotencyKey" is not null and ${which} order by payments.id desc`.execute(db);
    return rows[0];
  };
  const sale = await payment(sql`type = 'purchase' and "orderHash" is null`);
  const refund = await payment(sql`type = 'refund'`);
  const checkout = await payment(sql`"orderHash" is not null`);
  const copy = async ({ id }, changes) => {
    const row = await db.selectFrom('payments').selectAll().where('id', '=', id).executeTakeFirst();
    await db
      .insertInto('payments')
      .values({ ...row, id: newId(), ...changes })
      .execute();
  };
  await copy(refund, { partOf: refund.id, amount: 500, idempotencyKey: null });
  const paymentId = newId();
  await copy(checkout, { id: paymentId, status: 'pending', membershipId: null, idempotencyKey: 'under-way' });
  const offer = JSON.stringify({ passType: { id: checkout.passTypeId } });
  await db
    .insertInto('holds')
    .values({ paymentId, memberId: checkout.memberId, offer, expiresAt: NOW + 1 })
    .execute();
  await db
    .updateTable('memberships')
    .set({ idempotencyKey: 'carried-over' })
    .where('id', '=', sale.membershipId)
    .execute();
  return { sale, refund, checkout };
}

test('a retry with a key from format 1 gets its first result, and moves no money', async () => {
  const file = storedBackup();
  const environment = readEnvironment(await storageForTest());
  const address = databaseAddressOf(environment);
  const stored = await connect(address);
  await withDatabase({ engine: 'sqlite', file }, {}, (source) => copyDatabase(source, stored));
  const { sale, refund, checkout } = await keysIn(stored.db).finally(() => stored.close());

  const studio = await studioForTest({ address, now: NOW });
  const owner = await studio.person({ contact: sale.contact });
  const buyer = await studio.person({ contact: checkout.contact });
  const path = `/facilities/${sale.facilityId}`;
  const before = await rowCounts(studio.db);

  const { memberId, passTypeId, amount, method, idempotencyKey, startsOn, endsOn } = sale;
  const sold = { memberId, passTypeId, amount, method, idempotencyKey };
  expect((await owner.post(`${path}/sales`, sold)).id).toBe(sale.id);
  expect((await owner.try.post(`${path}/sales`, { ...sold, amount: 1 })).body.code).toBe('keyReused');

  const refunded = { amount: refund.amount + 500, endsPass: true, idempotencyKey: refund.idempotencyKey };
  expect((await owner.post(`${path}/memberships/${refund.membershipId}/refunds`, refunded)).id).toBe(
    refund.id,
  );

  const carried = {
    memberId,
    passTypeId,
    originalPrice: amount,
    startsOn,
    endsOn,
    remainingSessions: 1,
    idempotencyKey: 'carried-over',
  };
  expect((await owner.post(`${path}/carry-overs`, carried)).id).toBe(sale.membershipId);

  const order = (key) =>
    buyer.try.post('/checkout', { passTypeId: checkout.passTypeId, idempotencyKey: key });
  expect((await order(checkout.idempotencyKey)).body.paymentId).toBe(checkout.id);
  expect((await order('under-way')).body.code).toBe('paymentInProgress');

  expect(await rowCounts(studio.db)).toEqual(before);
  expect(studio.payments.taken).toBe(0);
});
