import { MAX_ASSISTANTS, SERIES_SCOPES } from '@facility/domain/sessions/edit';
import { BOOKING_STATUSES, CHECK_IN_METHODS, CLASS_COLOURS } from '@facility/domain/vocabulary';
import { z } from 'zod';
import { CHANGE_KINDS } from '../../database/tables/schedule';
import { because, clockTime, day, id } from '../../http/fields';
import { capacity, minutes } from '../../records/catalog/limits';
import { instructorLabel, sessionView } from '../../records/sessions/sessionView';
import { shownName } from '../../http/shownFields';

const sessionFields = z.object({
  classTypeId: id,
  instructorId: id.nullable(),
  assistantIds: z.array(id).max(MAX_ASSISTANTS),
  spaceId: id.nullable(),
  day,
  startTime: clockTime.refine((time) => time !== '24:00', because('invalidInput.midnight')),
  minutes,
  capacity,
});

export const newSessions = sessionFields
  .partial({ instructorId: true, assistantIds: true, spaceId: true, minutes: true, capacity: true })
  .extend({
    repeat: z
      .object({ until: day, weekdays: z.array(z.int().min(0).max(6)).min(1).max(7).optional() })
      .optional(),
  });
export type NewSessions = z.infer<typeof newSessions>;

/** `id` and `day` are the first session's. */
export const savedSessions = z.object({ id: z.string(), day, sessionIds: z.array(z.string()) });
export type SavedSessions = z.infer<typeof savedSessions>;

/** `following` is this session and the later ones of its series. */
export const scope = z.enum(SERIES_SCOPES);

export const sessionEdit = sessionFields.partial().extend({
  scope: scope.optional(),
  /** Confirms that bookings whose pass no longer covers the session are to be cancelled. */
  cancelUncovered: z.boolean().optional(),
  /** Confirms that a booked session is to move to a time that has passed. */
  intoPast: z.boolean().optional(),
});
export type SessionEdit = z.infer<typeof sessionEdit>;

/** What became of one-time tickets. `owedAtDesk` is the part that staff hand back themselves. */
export const ticketRefunds = z.object({ refunded: z.int(), notRefunded: z.int(), owedAtDesk: z.int() });
export type TicketRefunds = z.infer<typeof ticketRefunds>;

export const scheduleOutcome = z.object({
  /** Those that really change. */
  sessions: z.int(),
  cancelledBookings: z.int(),
  tickets: ticketRefunds,
  /** Only while a job is doing the rest. Bookings and tickets are then counted so far. */
  changeId: z.string().optional(),
});
export type ScheduleOutcome = z.infer<typeof scheduleOutcome>;

export const changeView = scheduleOutcome.omit({ changeId: true }).extend({
  id: z.string(),
  kind: z.enum(CHANGE_KINDS),
  className: z.string().nullable(),
  /** How many of its sessions. */
  done: z.int(),
  state: z.enum(['running', 'stopped', 'finished']),
});
export type ChangeView = z.infer<typeof changeView>;

export const staffSessionView = sessionView.extend({ assistants: z.array(instructorLabel) });
export type StaffSessionView = z.infer<typeof staffSessionView>;

export const scheduleRange = z.object({ from: day, to: day, instructorId: id.optional() });
export type ScheduleRange = z.infer<typeof scheduleRange>;

export const dayMarks = z.object({
  today: day,
  days: z.array(z.object({ day, sessions: z.int(), colours: z.array(z.enum(CLASS_COLOURS)) })),
});
export type DayMarks = z.infer<typeof dayMarks>;

export const attendance = z.enum(BOOKING_STATUSES).exclude(['cancelled']);
export type Attendance = z.infer<typeof attendance>;

export const sessionDetail = staffSessionView.extend({
  minutes: z.int(),
  spaceName: z.string().nullable(),
  /** Later sessions of its series that are not cancelled. */
  following: z.int(),
  monthLocked: z.boolean(),
  /** A large edit has yet to reach it. */
  changing: z.boolean(),
  /** The caller assists at it, and so can only read the roster. */
  onlyAssisting: z.boolean(),
  /** Made by booking free time, and so cancelled when its last member is taken off. */
  onDemand: z.boolean(),
  checkInOpened: z.boolean(),
  started: z.boolean(),
  roster: z.array(
    z.object({
      bookingId: z.string(),
      memberId: z.string(),
      /** Null once they have deleted their account. */
      name: shownName.nullable(),
      membershipId: z.string(),
      passName: z.string(),
      oneTime: z.boolean(),
      remainingSessions: z.int().nullable(),
      status: z.enum(BOOKING_STATUSES),
      /** Nobody has recorded their attendance, though the clock may have made them a no-show. */
      unmarked: z.boolean(),
      checkInMethod: z.enum(CHECK_IN_METHODS).nullable(),
    }),
  ),
});
export type SessionDetail = z.infer<typeof sessionDetail>;

/** What closing would cancel, and the passes that it would leave to refund. */
export const closingView = z.object({ sessions: z.int(), bookings: z.int(), passes: z.int() });
export type ClosingView = z.infer<typeof closingView>;
