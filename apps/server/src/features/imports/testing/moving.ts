import { readFileSync } from 'node:fs';
import type { Studio } from '../../../testing/studio';

export const sample = (name: string): Buffer => readFileSync(new URL(`samples/${name}`, import.meta.url));

/** The samples' results are for this day. */
export const MOVING_DAY = '2027-03-01T12:00:00.000Z';

export const HEADINGS = 'Name,Phone,Pass,First day,Last day,Total sessions,Sessions left,Price';

/** So many people, each with a number and a pass. */
export const crowd = (people: number): string =>
  [
    HEADINGS,
    ...Array.from(
      { length: people },
      (_, index) => `Person ${index},010-${5000_0000 + index},Ten,2027-02-01,2027-06-30,10,4,200000`,
    ),
  ].join('\n');

/** A facility, with the steps of an import. */
export async function givenMover(studio: Studio, row = {}) {
  const facility = await studio.facility(row);
  const { owner, path } = facility;
  const imports = `${path}/imports`;
  const bodyOf = (file: string | Buffer, more = {}) => ({
    fileName: 'members.csv',
    base64: Buffer.from(file).toString('base64'),
    ...more,
  });
  const preview = (file: string | Buffer, more = {}) => owner.post(imports, bodyOf(file, more));

  async function finish(id: string) {
    for (;;) {
      const view = await owner.get(`${imports}/${id}`);
      if (!['running', 'undoing'].includes(view.state)) return view;
      await studio.runJobs();
    }
  }
  async function bringIn(file: string | Buffer, answers = {}) {
    const { id } = await preview(file);
    await owner.post(`${imports}/${id}/commit`, { answers });
    return finish(id);
  }
  /** As the API shows them, in the order in which they were added. */
  async function members() {
    const { items } = await owner.get(`${path}/members?limit=200`);
    const ids = items.map(({ id }) => id).sort();
    return Promise.all(ids.map((id) => owner.get(`${path}/members/${id}`)));
  }
  const countOf = async (table: 'members' | 'memberships') =>
    (await studio.db.selectFrom(table).select('id').where('facilityId', '=', facility.id).execute()).length;
  return { ...facility, imports, bodyOf, preview, finish, bringIn, members, countOf };
}
