import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';
import readExcelFile from 'read-excel-file/node';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { readWorkbook } from '../features/settlement/exports/testing/readers';
import { text } from './columns';
import { streamTable } from './streamTable';

// No limit passes by itself, so a turn that is not given back hangs the test.
beforeEach(() => void vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] }));
afterEach(() => void vi.useRealTimers());

const NAME = text('Name', 20, (name) => name);
const start = (pages, columns = [NAME]) => streamTable('xlsx', { title: 'Names', columns, pages }, 'KRW');

async function* endless() {
  yield ['Ana'];
  await new Promise(() => {});
}

async function* failing() {
  yield ['Ana'];
  await Promise.reject(new Error('The database is gone'));
}

const expectWhole = async (starting) =>
  expect(await readWorkbook(await buffer(await starting))).toEqual({ Names: [['Name'], ['Bo']] });

test('a workbook that is given up, or whose rows or thread fail, is broken off and gives back its turn', async () => {
  (await start(endless())).destroy();
  await expect(buffer(await start(failing()))).rejects.toThrow('The database is gone');
  await expect(buffer(await start([], Array(20_000).fill(NAME)))).rejects.toThrow('out of bounds');
  await expectWhole(start([['Bo']]));
});

test('the next workbook waits ten seconds for a slow one, which is broken off once it has stalled', async () => {
  const slow = await start(endless());
  const hasStarted = vi.fn();
  const next = start([['Bo']]).finally(hasStarted);
  await nextTurn();
  expect(hasStarted).not.toHaveBeenCalled();

  vi.advanceTimersByTime(10_000);
  await expectWhole(next);
  expect(slow.destroyed).toBe(false);

  const failure = once(slow, 'error');
  vi.advanceTimersByTime(20_000);
  expect(await failure).toMatchObject([{ message: 'The download has stalled' }]);
});

test('text that looks like a spreadsheet’s own escape reads back as it was typed', async () => {
  const names = ['_x0041_', '_x005F_x0041_', '_x0041_x0042_', 'a_x00e9_b', '_x41_ snake_case'];
  const [{ data }] = await readExcelFile(await buffer(await start([names])));
  expect(data.flat()).toEqual(['Name', ...names]);
});
