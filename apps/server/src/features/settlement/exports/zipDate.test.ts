import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { redateZip, zipDate } from './zipDate';

test('a ZIP that is dated again equals one that was packed on that day', () => {
  const files = { 'a.xml': strToU8('one'), 'folder/김.xml': strToU8('two'.repeat(500)) };
  const packed = (mtime) => Buffer.from(zipSync(files, { mtime }));
  expect(redateZip(packed(new Date(2031, 4, 6, 7, 8, 10)), '2026-12-31')).toEqual(
    packed(zipDate('2026-12-31')),
  );
});
