import type { Day, Instant } from '@facility/domain/calendar';
import type { Generated } from 'kysely';
import type { Flag } from './columns';

export interface ClosureTables {
  closures: {
    /** Also that of the schedule change which cancels its sessions. */
    id: string;
    facilityId: string;
    startsOn: Day;
    /** Reopening brings it forward: to the day before `startsOn`, if the whole closure is withdrawn. */
    endsOn: Day;
    extendsPasses: Flag;
    /** The sessions that it cancelled have this as their `cancelledAt`. */
    createdAt: Instant;
    /** The rest is about its latest action, closing or reopening. This is the subject of that action's job. */
    actionId: string;
    userId: string;
    actedAt: Instant;
    /** The last day until it was reopened. */
    reopenedThrough: Day | null;
    tellsMembers: Generated<Flag>;
    /** How many there were to tell, and how many have been. */
    members: number;
    told: Generated<number>;
    finishedAt: Instant | null;
  };
}
