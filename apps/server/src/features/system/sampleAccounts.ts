import type { Role } from '@facility/domain/vocabulary';
import type { Db } from '../../database/database';
import { readSetting } from '../../database/settings';

export interface SampleAccount {
  role: Role;
  name: string;
  contact: string;
}

/** Empty unless the database holds the sample studio. */
export const readSampleAccounts = async (db: Db): Promise<SampleAccount[]> =>
  JSON.parse((await readSetting(db, 'sampleAccounts')) ?? '[]') as SampleAccount[];
