import { setImmediate as nextTurn } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { POSTGRES_URL } from '../testing/database';
import { studioForTest } from '../testing/forTest';
import { writeBatch } from './pace';

test.skipIf(POSTGRES_URL)(
  'a write that comes during a batch is answered before any other batch',
  async () => {
    const { context } = await studioForTest();
    const events = [];
    async function request() {
      await nextTurn();
      await context.database.write(async () => {});
      events.push('answer');
    }
    async function job() {
      for (let count = 0; count < 2; count++) {
        await writeBatch(context, async () => {
          if (events.push('batch') === 1) void request();
        });
      }
    }
    await Promise.all([job(), job()]);
    expect(events).toEqual(['batch', 'answer', 'batch', 'batch', 'batch']);
  },
);
