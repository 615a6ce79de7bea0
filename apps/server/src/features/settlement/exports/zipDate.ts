import type { Day } from '@facility/domain/calendar';

/** A ZIP's dates have no zone, so this one is the same on every server. */
export const zipDate = (day: Day): string => `${day}T12:00:00`;

/**
 * Dates every file of a ZIP that has no comment, in place. Unpacking and packing a large workbook again would take
 * 11 MB more. The offsets are those of the ZIP format's APPNOTE, 4.3.7, 4.3.12 and 4.3.16.
 */
export function redateZip(zip: Buffer, day: Day): Buffer {
  const at = new Date(zipDate(day));
  const date = ((at.getFullYear() - 1980) << 9) | ((at.getMonth() + 1) << 5) | at.getDate();
  const stamp = date * 2 ** 16 + (at.getHours() << 11);
  const ending = zip.length - 22;
  let entry = zip.readUInt32LE(ending + 16);
  while (entry < ending) {
    zip.writeUInt32LE(stamp, entry + 12);
    zip.writeUInt32LE(stamp, zip.readUInt32LE(entry + 42) + 10);
    entry += 46 + zip.readUInt16LE(entry + 28) + zip.readUInt16LE(entry + 30) + zip.readUInt16LE(entry + 32);
  }
  return zip;
}
