import {
  MEMBER_FILTERS,
  MEMBER_SORTS,
  MEMBER_STATUSES,
  SORT_ORDERS,
} from '@facility/domain/passes/memberStatus';
import { MAX_MEMBER_NOTES_LENGTH, MAX_SEARCH_LENGTH } from '@facility/domain/textLimits';
import { INFLOW_SOURCES } from '@facility/domain/vocabulary';
import { z } from 'zod';
import { country, day, id, line, text, weeklyBlocks } from '../../http/fields';
import { pageFields } from '../../http/paging';
import { deskMembershipView } from '../../records/passes/membershipView';
import { localMoment } from '../../records/sessions/sessionView';
import { shownContact, shownName } from '../../http/shownFields';

export const searchQuery = z.object({ ...pageFields, search: text(MAX_SEARCH_LENGTH).default('') });

export const memberQuery = searchQuery.extend({
  status: z.enum(MEMBER_FILTERS).optional(),
  levelId: id.optional(),
  sort: z.enum(MEMBER_SORTS).default('name').describe('`lastDay` is that of their current passes.'),
  order: z.enum(SORT_ORDERS).default('asc'),
});

const memberDetails = z
  .object({
    name: line(),
    contactPhone: text(40).describe('Whoever signs in with it sees the record. Empty removes it.'),
    email: text(254).describe('Whoever signs in with it sees the record. Empty removes it.'),
    contact: text(254).describe('Either of those two, told apart by its form. Empty removes every contact.'),
    refuseShared: z
      .boolean()
      .describe('Refuse a contact that another member has. Otherwise they share it, as a family.'),
    phone: text(40).describe(
      'For the kiosk, where that is another number than `contactPhone`. It opens nothing.',
    ),
    country,
    inflowSource: z.enum(INFLOW_SOURCES),
    levelId: id.nullable(),
    availability: weeklyBlocks,
    notes: text(MAX_MEMBER_NOTES_LENGTH).describe('For the desk alone. The member never sees them.'),
  })
  .partial();

export const newMember = memberDetails.required({ name: true });

export const memberChanges = memberDetails.extend({
  removeContacts: z
    .array(line(254))
    .max(100)
    .optional()
    .describe('When given, just these are taken off, and a new contact replaces nothing.'),
  notesWere: z
    .string()
    .optional()
    .describe('The notes as the form showed them. If they have changed since, the save is refused.'),
  merge: z
    .boolean()
    .optional()
    .describe('Where `contact` is another member’s, merges their record into this one.'),
});

const memberFields = z.object({
  id: z.string(),
  name: shownName,
  phone: z.string().nullable(),
  /** The same number, spaced for reading. */
  phoneText: shownContact.nullable(),
  level: z.object({ id: z.string(), name: z.string() }).nullable(),
  status: z.enum(MEMBER_STATUSES),
  joinedOn: day.nullable(),
});

export const memberRow = memberFields
  .extend({
    /** Of their current passes, the one that ends last. */
    pass: z.object({ name: z.string(), remainingSessions: z.int().nullable(), endsOn: day }).nullable(),
  })
  .meta({ id: 'MemberRow' });

export const memberName = z
  .object({
    id: z.string(),
    name: z.string(),
    /** For operators only, to tell namesakes apart. */
    phoneLast4: z.string().nullable(),
  })
  .meta({ id: 'MemberName' });

const visit = localMoment.extend({ bookingId: z.string(), sessionId: z.string(), className: z.string() });

export const memberView = memberFields
  .extend({
    /** The first of `contacts`. */
    contact: z.string().nullable(),
    contacts: z.array(z.object({ kind: z.enum(['phone', 'email']), value: z.string(), text: shownContact })),
    /** Whether a typed contact has an account is never told, since anyone can list a facility and type one. */
    joinedInApp: z.boolean(),
    deleted: z.boolean(),
    inflowSource: z.enum(INFLOW_SOURCES),
    availability: weeklyBlocks,
    notes: z.string(),
    mileage: z.int(),
    nextBooking: visit.nullable(),
    lastVisit: visit.nullable(),
    owed: z.int().describe('The balance of all their passes.'),
    passCount: z.int(),
    memberships: z.array(deskMembershipView).describe('The first page of the member’s `/memberships`.'),
  })
  .meta({ id: 'Member' });

export type SearchQuery = z.infer<typeof searchQuery>;
export type MemberQuery = z.infer<typeof memberQuery>;
export type MemberChanges = z.infer<typeof memberChanges>;
export type NewMember = z.infer<typeof newMember>;
export type MemberRow = z.infer<typeof memberRow>;
export type MemberName = z.infer<typeof memberName>;
export type MemberView = z.infer<typeof memberView>;
