import { expect, test } from 'vitest';
import { inBatches } from '../../database/expressions';
import { newId } from '../../database/ids';
import { deskForTest } from '../../testing/desk';

test('a member’s 5,001st pass is refused before any money moves', async () => {
  const { db, facility, member, owner, path, ten, payments, saleOf, buyInApp } = await deskForTest();
  const pass = await facility.pass(member, ten);
  const copies = Array.from({ length: 4998 }, () => ({ ...pass, id: newId() }));
  for (const batch of inBatches(copies)) await db.insertInto('memberships').values(batch).execute();
  await buyInApp();

  const answers = [
    await member.try.post('/checkout', { passTypeId: ten.id, idempotencyKey: newId() }),
    await owner.try.post(`${path}/sales`, saleOf()),
  ];
  expect(answers.map(({ body }) => body.code)).toEqual(['tooManyPasses', 'tooManyPasses']);
  expect(payments.taken).toBe(200_000);
  expect((await owner.get(`${path}/members/${member.id}`)).passCount).toBe(5000);
});
