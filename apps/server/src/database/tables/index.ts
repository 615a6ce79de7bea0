import type { Insertable, Selectable, Updateable } from 'kysely';
import type { AccountTables } from './accounts';
import type { ActivityTables } from './activity';
import type { ClosureTables } from './closures';
import type { FacilityTables } from './facilities';
import type { ImportTables } from './imports';
import type { JobTables } from './jobs';
import type { LockedTables } from './locked';
import type { MemberTables } from './members';
import type { MessageTables } from './messages';
import type { PayTables } from './pay';
import type { PaymentTables } from './payments';
import type { RepeatTables } from './repeats';
import type { ScheduleTables } from './schedule';
import type { WaitlistTables } from './waitlist';

export interface Tables
  extends
    AccountTables,
    ActivityTables,
    ClosureTables,
    FacilityTables,
    MemberTables,
    ScheduleTables,
    WaitlistTables,
    PaymentTables,
    MessageTables,
    PayTables,
    JobTables,
    ImportTables,
    RepeatTables,
    LockedTables {}

export type Row<Name extends keyof Tables> = Selectable<Tables[Name]>;
export type NewRow<Name extends keyof Tables> = Insertable<Tables[Name]>;
export type RowChanges<Name extends keyof Tables> = Updateable<Tables[Name]>;
