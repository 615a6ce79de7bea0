import { expect, test } from 'vitest';
import { restoredStudio, storedBackup } from '../../../testing/storedFormat';
import { expectTalliesRecount } from '../../../testing/tallies';

test('the visits of format 1 are tallied', async () => {
  const { db } = await restoredStudio(storedBackup());
  expect((await expectTalliesRecount(db)).length).toBeGreaterThan(1);
});
