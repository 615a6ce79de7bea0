import { isRenewal } from '@facility/domain/passes/sale';
import { expect, test } from 'vitest';
import { listPassesWithSales } from '../../../records/sales/renewalRepository';
import { restoredStudio, storedBackup } from '../../../testing/storedFormat';

test('a sale from format 1 is paid in full, and is new or a renewal by today’s rule', async () => {
  const { db } = await restoredStudio(storedBackup());
  const unpaid = db
    .selectFrom('memberships')
    .select('id')
    .where((eb) => eb.or([eb('owed', '>', 0), eb('writtenOff', '>', 0)]));
  expect(await unpaid.execute()).toEqual([]);

  const kinds = new Set();
  for (const { id } of await db.selectFrom('members').select('id').execute()) {
    const held = (await listPassesWithSales(db, id)).map((pass) => ({
      ...pass,
      carriedOver: pass.origin === 'carriedOver',
      since: pass.paidAt ?? pass.createdAt,
    }));
    for (const sold of held.filter(({ saleId }) => saleId)) {
      expect(sold.renewal).toBe(Number(isRenewal(sold, held)));
      kinds.add(sold.renewal);
    }
  }
  expect(kinds).toEqual(new Set([0, 1]));
});
