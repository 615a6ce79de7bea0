import type { Day, Instant } from '@facility/domain/calendar';
import { lastValidDay } from '@facility/domain/passes/status';
import { visitValueOf } from '@facility/domain/passes/value';
import type { Tx } from '../../database/database';
import type { NewRow, Row } from '../../database/tables';
import { toJson } from '../../database/tables/columns';
import type { PassTerms } from '../../database/tables/members';
import type { Author } from '../activity/repository';
import type { Facility } from '../facilities/facility';
import { withClosureDays } from './closureDays';
import { insertPass } from './repository';
import type { Pass } from './repository';

export type PassOffer = Pick<
  Row<'passTypes'>,
  'id' | 'name' | 'kind' | 'sessions' | 'days' | 'allowedClassTypeIds'
>;

export interface PassOrder {
  facility: Facility;
  memberId: string;
  passType: PassOffer;
  origin: Pass['origin'];
  purchaseId: string | null;
  /** What was really paid, after coupon and mileage. */
  value: number;
  /** For a one-time ticket, the day of its slot. */
  startsOn: Day;
  by: Author;
  now: Instant;
  /** The terms that the buyer accepted. The facility's present ones unless given. */
  terms?: PassTerms;
}

export const passTermsOf = ({ cancelWindowHours, refundFeePct, houseRules }: Facility): PassTerms => ({
  cancelWindowHours,
  refundFeePct,
  houseRules,
});

/** A whole new pass, as its order makes it. */
export function passColumns(order: PassOrder): Omit<NewRow<'memberships'>, 'id' | 'endsOn'> {
  const { facility, passType, value, startsOn } = order;
  return {
    facilityId: facility.id,
    memberId: order.memberId,
    passTypeId: passType.id,
    name: passType.name,
    kind: passType.kind,
    allowedClassTypeIds: passType.allowedClassTypeIds,
    terms: toJson(order.terms ?? passTermsOf(facility)),
    totalSessions: passType.sessions,
    remainingSessions: passType.sessions,
    totalDays: passType.days,
    startsOn,
    origin: order.origin,
    purchaseId: order.purchaseId,
    value,
    visitValue: visitValueOf(value, passType.sessions),
    createdAt: order.now,
  };
}

/** Gives a member a whole new pass. `extras` are the columns in which a carried-over or changed one differs. */
export function issuePass(
  tx: Tx,
  order: PassOrder,
  extras: Partial<NewRow<'memberships'>> = {},
): Promise<Pass> {
  const { facility, passType, startsOn } = order;
  const { endsOn, madeUp } = withClosureDays(
    { facility, pass: { kind: passType.kind, madeUp: null }, freezes: [], today: startsOn },
    { startsOn, endsOn: lastValidDay(passType, startsOn), freezes: [] },
  );
  // A pass that is carried over brings its own last day.
  return insertPass(
    tx,
    { endsOn, madeUp: extras.endsOn ? null : madeUp, ...passColumns(order), ...extras },
    order.by,
  );
}
