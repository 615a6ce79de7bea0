import { matchPeople } from '@facility/domain/imports/matching';
import type { Person } from '@facility/domain/imports/reading';
import { foldForSearch } from '@facility/domain/search';
import type { Db } from '../../database/database';
import { listKnownMembers } from './knownRepository';

/** What of a file is new to the facility, added up batch by batch. */
export class Comparison {
  readonly counts = { newMembers: 0, newPasses: 0, knownMembers: 0, knownPasses: 0 };
  readonly rows = { knownMemberRows: [] as number[], knownPassRows: [] as number[] };
  /** The folded names of the new passes, and of the new members' levels. */
  readonly passNames = new Set<string>();
  readonly levelNames = new Set<string>();

  constructor(
    private readonly db: Db,
    private readonly facilityId: string,
  ) {}

  async add(people: Person[]): Promise<void> {
    const { db, facilityId, counts, rows } = this;
    const known = await listKnownMembers(db, { id: '', facilityId }, people);
    for (const { person, memberId, newPasses } of matchPeople(people, known)) {
      const held = person.passes.filter((pass) => !newPasses.includes(pass));
      counts[memberId ? 'knownMembers' : 'newMembers'] += 1;
      counts.newPasses += newPasses.length;
      counts.knownPasses += held.length;
      rows.knownPassRows.push(...held.map(({ row }) => row));
      for (const { name } of newPasses) this.passNames.add(foldForSearch(name));
      if (memberId) rows.knownMemberRows.push(...person.rows);
      else if (person.level) this.levelNames.add(foldForSearch(person.level));
    }
  }
}
