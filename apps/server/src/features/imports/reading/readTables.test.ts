import { Interview } from '@facility/domain/imports/interview';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { readTables } from './readTables';

const rowsOf = async (file, answers = {}) =>
  (await readTables(Buffer.from(file), new Interview(answers)))[0].rows;

const ROWS = [
  ['성명', 'Price', 'Notes'],
  ['김샘플', '1.150,50', 'one, two; three'],
];

test.each([',', ';', '\t', '|'])(
  '%j separates, also below a title that has other marks',
  async (separator) => {
    const lines = ROWS.map((row) => row.map((cell) => `"${cell}"`).join(separator));
    expect((await rowsOf(['Members, all; of them', '', ...lines].join('\r\n'))).slice(2)).toEqual(ROWS);
  },
);

test.each([
  ['utf8', true],
  ['utf16le', true],
  ['utf16be', true],
  ['cp949', false],
])('%s is read', async (encoding, addBOM) => {
  const text = '성명\t이용권\n김샘플\t그룹 수업';
  expect((await rowsOf(iconv.encode(text, encoding, { addBOM })))[1]).toEqual(['김샘플', '그룹 수업']);
});

test('what a spreadsheet puts around a number or before a formula is taken off', async () => {
  expect(await rowsOf(`Name,Phone\n'=Bo,="010 4000"`)).toEqual([
    ['Name', 'Phone'],
    ['=Bo', '010 4000'],
  ]);
});

test('a cell of HTML that spans rows holds for each, and one that spans columns keeps the others in place', async () => {
  const html = '<table><tr><td rowspan=2>Ana &amp; Bo<td colspan=2>a<br>b<td>c<tr><td>d<td>e<td>f</table>';
  expect(await rowsOf(html)).toEqual([
    ['Ana & Bo', 'a\nb', '', 'c'],
    ['Ana & Bo', 'd', 'e', 'f'],
  ]);
});

test('a quotation mark that is never closed is refused by its row, and an old workbook by its kind', async () => {
  await expect(rowsOf('Name,Notes\nAna,fine\nBo,"knee\nCy,fine')).rejects.toThrow('in row 3');
  await expect(
    rowsOf(Buffer.from(`d0cf11e0a1b11ae1${'00'.repeat(60)}3e000300feff0900`, 'hex')),
  ).rejects.toThrow('save it as XLSX');
});
