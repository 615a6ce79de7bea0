import { addMonths } from '@facility/domain/calendar';
import { readWorkbook } from '../features/settlement/exports/testing/readers';
import { monthPath, statementPath, wholeMonth } from '../features/settlement/testing/months';
import { OPERATOR } from '../sample/people';
import type { Studio } from './studio';

/** The sample studio's latest locked month and the open month after it, as its owner reads and exports them. */
export async function sampleBooks(studio: Studio) {
  const owner = await studio.person(OPERATOR);
  const [{ facilityId, lockedThrough: month }] = (await owner.get('/me')).workplaces;
  const facility = { owner, path: `/facilities/${facilityId}` };
  const locked = await wholeMonth(facility, month);
  const exports = [
    await readWorkbook(await owner.get(`${monthPath(facility, month)}/export?format=xlsx`)),
    String(await owner.get(`${monthPath(facility, month)}/export?format=csv`)),
  ];
  for (const { instructorId: id } of locked.overview.instructors) {
    exports.push(
      (await owner.get(`${statementPath(facility, month, { id })}/export?format=pdf`)).toString('base64'),
    );
  }
  return { locked, open: await wholeMonth(facility, addMonths(month, 1)), exports };
}
