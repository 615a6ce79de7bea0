// Readers that share none of our code with the writers.
import { parse } from 'csv-parse/sync';
import ExcelJS from 'exceljs';
import JSZip from 'jszip';
import { extractText } from 'unpdf';

/** Each sheet's rows by its name. Empty rows are left out, and a formula would come back as an object. */
export async function readWorkbook(bytes) {
  const workbook = await new ExcelJS.Workbook().xlsx.load(bytes);
  return Object.fromEntries(
    workbook.worksheets.map((sheet) => [
      sheet.name,
      sheet
        .getSheetValues()
        .filter((row) => row?.length)
        .map((row) => Array.from(row).slice(1)),
    ]),
  );
}

/** Rows as objects, by the titles in the first. */
export const recordsOf = ([titles, ...rows]) =>
  rows.map((row) => Object.fromEntries(titles.map((title, index) => [title, row[index]])));

export const readCsv = (bytes) => parse(bytes, { bom: true, columns: true, cast: true });

/** Each file's bytes by its name, with its checksum verified. */
export async function readZip(bytes) {
  const { files } = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const entries = Object.values(files).map(async (file) => [file.name, await file.async('nodebuffer')]);
  return Object.fromEntries(await Promise.all(entries));
}

export const readPdf = async (bytes) =>
  (await extractText(new Uint8Array(bytes), { mergePages: true })).text.replace(/\s+/g, ' ');
