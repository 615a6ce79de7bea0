import type { Instant } from '@facility/domain/calendar';
import { CURRENCIES } from '@facility/domain/money';
import { PASS_ACTIONS, whyCannot } from '@facility/domain/passes/actions';
import { daysLeftFrom, isCurrentPass, membershipStatus } from '@facility/domain/passes/status';
import { found } from '@facility/domain/refusal';
import { CLASS_COLOURS, MEMBERSHIP_STATUSES, PASS_KINDS } from '@facility/domain/vocabulary';
import { dayAt } from '@facility/domain/zones';
import { z } from 'zod';
import type { Db } from '../../database/database';
import { fromJson } from '../../database/tables/columns';
import { day } from '../../http/fields';
import { madeUpOf } from './closureDays';
import { listFreezes } from './repository';
import { listClassLabels, listShownPasses } from './viewRepository';
import type { MembershipSelection } from './viewRepository';
import { shownName } from '../../http/shownFields';

/** A pass as its holder and the desk both see it. */
export const membershipView = z
  .object({
    id: z.string(),
    facilityId: z.string(),
    facilityName: z.string(),
    facilityClosed: z.boolean(),
    currency: z.enum(CURRENCIES),
    /** The facility's day on which `status` and `remainingDays` were worked out. */
    today: day,
    memberId: z.string(),
    passTypeId: z.string(),
    name: z.string(),
    kind: z.enum(PASS_KINDS),
    status: z.enum(MEMBERSHIP_STATUSES),
    /** Not ended, not expired and not used up: a session is left, or a booking is still to come. */
    current: z.boolean(),
    origin: z.enum(['app', 'desk', 'carriedOver', 'transfer', 'change']),
    totalSessions: z.int().nullable(),
    remainingSessions: z.int().nullable(),
    totalDays: z.int().nullable(),
    /** Today included. Frozen days, and closed days that it makes up for, are left out. */
    remainingDays: z.int(),
    startsOn: day,
    endsOn: day,
    freezes: z.array(z.object({ id: z.string(), startsOn: day, endsOn: day })),
    classTypes: z.array(z.object({ id: z.string(), name: z.string(), colour: z.enum(CLASS_COLOURS) })),
    terms: z.object({ cancelWindowHours: z.number(), refundFeePct: z.number(), houseRules: z.string() }),
    /** The agreed price. Of that, `owed` is still to pay and `writtenOff` never will be. */
    value: z.int(),
    owed: z.int(),
    writtenOff: z.int(),
    refundedValue: z.int(),
    refundPending: z.boolean(),
    /** On a ticket that its holder can refund, expired or not: the cancelled booking to ask through. */
    refundableBookingId: z.string().nullable(),
  })
  .meta({ id: 'Membership' });

export type MembershipView = z.infer<typeof membershipView>;

/** The desk also sees the sale behind it, which after a transfer is someone else's. */
export const deskMembershipView = membershipView
  .extend({
    purchaseId: z.string().nullable(),
    /** The closed days that its last day makes up for. */
    madeUp: z.array(z.object({ startsOn: day, endsOn: day })),
    actions: z.array(z.enum(PASS_ACTIONS)),
    memberName: shownName,
    /** The names of the members at the other end of a transfer. */
    transferredTo: shownName.nullable(),
    transferredFrom: shownName.nullable(),
  })
  .meta({ id: 'DeskMembership' });

export type DeskMembershipView = z.infer<typeof deskMembershipView>;

/** Current passes first, and within each group the one that ends last. */
export async function readMemberships(
  db: Db,
  selection: MembershipSelection,
  now: Instant,
): Promise<DeskMembershipView[]> {
  const passes = await listShownPasses(db, selection, now);
  if (passes.length === 0) return [];

  const allFreezes = await listFreezes(
    db,
    passes.map((pass) => pass.id),
  );
  const classTypes = await listClassLabels(db, [...new Set(passes.map((pass) => pass.facilityId))]);

  return passes
    .map((pass): DeskMembershipView => {
      const today = dayAt(now, pass.timeZone);
      const freezes = allFreezes.filter((freeze) => freeze.membershipId === pass.id);
      const allowed = fromJson(pass.allowedClassTypeIds);
      const use = {
        today,
        freezes,
        madeUp: madeUpOf(pass),
        futureBookings: pass.futureBookings,
        refundPending: pass.pendingRefunds > 0,
      };
      const isRefundable =
        pass.origin === 'app' &&
        pass.state === 'active' &&
        pass.remainingSessions !== 0 &&
        !use.refundPending;
      return {
        ...pass,
        madeUp: use.madeUp,
        facilityClosed: pass.closedAt !== null,
        refundableBookingId: isRefundable ? pass.ticketBookingId : null,
        today,
        status: membershipStatus(pass, freezes, today),
        remainingDays: pass.state === 'active' ? daysLeftFrom(today, pass, use) : 0,
        freezes,
        classTypes: classTypes.filter((classType) => allowed.includes(classType.id)),
        terms: fromJson(pass.terms),
        refundPending: use.refundPending,
        current: isCurrentPass(pass, use),
        actions: PASS_ACTIONS.filter((action) => !whyCannot(action, pass, use)),
      };
    })
    .sort((a, b) => Number(b.current) - Number(a.current));
}

export async function readMembership(
  db: Db,
  membershipId: string,
  now: Instant,
): Promise<DeskMembershipView> {
  const [view] = await readMemberships(db, { membershipId }, now);
  return found(view, 'pass');
}
