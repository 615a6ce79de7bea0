// Builders that write rows straight to the database, so a test can start from any state, the past included.
import { addDays, MINUTE } from '@facility/domain/calendar';
import { localDigitsOf } from '@facility/domain/contact';
import { scale } from '@facility/domain/money';
import type { DatedRule } from '@facility/domain/payRules/timeline';
import { foldForSearch, searchNameOf } from '@facility/domain/search';
import type { PayRuleTerms } from '@facility/domain/settlement/payRule';
import { dayAt, instantOf } from '@facility/domain/zones';
import type { Db } from '../database/database';
import { newId } from '../database/ids';
import type { NewRow, Row, Tables } from '../database/tables';
import { phoneColumns } from '../records/members/ownRepository';
import type { ManualClock } from '../services/clock';
import type { Client } from './client';
import { payRuleRow } from './payRuleRow';

export type Person = Client &
  Record<'userId' | 'role' | 'name' | 'contact' | 'token' | 'refreshToken', string>;

type Given<Name extends keyof Tables> = Partial<NewRow<Name>>;
type Who = { name?: string; contact?: string };

const ALL_WEEK = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start: '06:00', end: '22:00' }));

export async function givenFacility(
  { db, clock, person }: { db: Db; clock: ManualClock; person: (options?: object) => Promise<Person> },
  overrides: Given<'facilities'> = {},
) {
  const insert = <Name extends keyof Tables>(table: Name, row: object) =>
    db
      .insertInto(table)
      .values({ id: newId(), ...row } as never)
      .returningAll()
      .executeTakeFirstOrThrow() as Promise<Row<Name>>;

  const owner = await person({ role: 'operator' });
  const { name = 'Test Studio', areaText = 'Mapo-gu, Seoul' } = overrides;
  const facility = await insert('facilities', {
    ownerId: owner.userId,
    name,
    areaText,
    searchName: foldForSearch(name),
    searchArea: foldForSearch(areaText),
    sports: '["yoga","pilates"]',
    timeZone: 'Asia/Seoul',
    currency: 'KRW',
    openHours: JSON.stringify(ALL_WEEK),
    createdAt: clock.now(),
    ...overrides,
  });
  const { id: facilityId, timeZone, cancelWindowHours, houseRules } = facility;
  const today = () => dayAt(clock.now(), timeZone);
  const add = <Name extends keyof Tables>(table: Name, row: object) => insert(table, { facilityId, ...row });

  /** A record with a signed-in person behind it: the result is both the record's id and their client. */
  async function record(
    table: 'managers' | 'instructors' | 'members',
    role: string,
    row: Who,
    more = (_who: Person) => ({}),
  ) {
    const who = await person({ role, name: row.name, contact: row.contact });
    const { userId, name, contact } = who;
    const { id } = await add(table, {
      userId,
      createdAt: clock.now(),
      ...more(who),
      ...row,
      name,
      contact: table === 'members' ? undefined : contact,
    });
    if (table === 'members') {
      await db
        .insertInto('memberContacts')
        .values({
          memberId: id,
          facilityId,
          position: 0,
          contact,
          opensWith: contact,
          localDigits: localDigitsOf(contact),
        })
        .execute();
    }
    return { ...who, id };
  }

  return {
    ...facility,
    owner,
    path: `/facilities/${facilityId}`,
    today,
    manager: (row: Who = {}) => record('managers', 'operator', row),
    frontDesk: (row: Who = {}) => record('managers', 'operator', row, () => ({ deskOnly: 1 })),
    instructor: (row: Who & Given<'instructors'> = {}) =>
      record('instructors', 'instructor', row, () => ({ sports: '["yoga"]' })),
    member: (row: Who & Given<'members'> = {}) =>
      record('members', 'member', row, ({ name, contact }) => ({
        searchName: searchNameOf(name),
        inflowSource: 'walkIn',
        ...(contact.startsWith('+') && phoneColumns(contact)),
      })),
    classType: (row: Given<'classTypes'> = {}) =>
      add('classTypes', {
        name: 'Yoga',
        sport: 'yoga',
        kind: 'group',
        capacity: 10,
        colour: 'violet',
        minutes: 60,
        ...row,
      }),

    /** Ten sessions over 90 days unless told otherwise. */
    passType(allows: { id: string }[], { kind = 'sessions', ...row }: Given<'passTypes'> = {}) {
      const defaults = {
        sessions: { name: '10 sessions', sessions: 10, days: 90, price: 200_000 },
        period: { name: '30 days', days: 30, price: 150_000 },
        oneTime: { name: 'Drop-in', sessions: 1, price: 25_000 },
      };
      return add('passTypes', {
        kind,
        ...defaults[kind],
        allowedClassTypeIds: JSON.stringify(allows.map(({ id }) => id)),
        ...row,
      });
    },

    /** At `startsAt`, or at a local `day` and `time`: tomorrow at 10:00 unless told otherwise. */
    session(classType: Row<'classTypes'>, options: Given<'sessions'> & { day?: string; time?: string } = {}) {
      const {
        day = addDays(today(), 1),
        time = '10:00',
        startsAt = instantOf(day, time, timeZone),
        ...row
      } = options;
      return add('sessions', {
        classTypeId: classType.id,
        spaceId: classType.kind === 'space' ? classType.id : null,
        startsAt,
        endsAt: startsAt + classType.minutes * MINUTE,
        capacity: classType.capacity,
        createdAt: clock.now(),
        ...row,
      });
    },

    /** A pass with the cash sale behind it, whose id is the result's `purchaseId`. */
    async pass(
      member: { id: string },
      passType: Row<'passTypes'>,
      options: Given<'memberships'> & { sale?: Given<'payments'> } = {},
    ) {
      const { sale = {}, ...row } = options;
      const amount = sale.amount ?? passType.price;
      const paidAt = sale.paidAt ?? clock.now();
      const startsOn = row.startsOn ?? dayAt(paidAt, timeZone);
      const pass = await add('memberships', {
        memberId: member.id,
        passTypeId: passType.id,
        name: passType.name,
        kind: passType.kind,
        allowedClassTypeIds: passType.allowedClassTypeIds,
        terms: JSON.stringify({
          cancelWindowHours,
          refundFeePct: facility.refundFeeBasisPoints / 100,
          houseRules,
        }),
        totalSessions: passType.sessions,
        remainingSessions: passType.sessions,
        totalDays: passType.days,
        startsOn,
        endsOn: addDays(startsOn, (passType.days ?? 1) - 1),
        origin: 'desk',
        purchaseId: newId(),
        value: amount,
        visitValue: passType.sessions ? scale(amount, 1, passType.sessions) : 0,
        createdAt: paidAt,
        ...row,
      });
      await add('payments', {
        id: pass.purchaseId,
        memberId: member.id,
        membershipId: pass.id,
        passName: pass.name,
        type: 'purchase',
        status: 'paid',
        method: 'cash',
        createdBy: owner.userId,
        createdAt: paidAt,
        ...sale,
        amount,
        paidAt,
      });
      return pass;
    },

    /** Takes the seat and the pass's session too. */
    async booking(pass: Row<'memberships'>, session: Row<'sessions'>, row: Given<'bookings'> = {}) {
      if (row.status !== 'cancelled') {
        await db
          .updateTable('sessions')
          .set((eb) => ({ bookedCount: eb('bookedCount', '+', 1) }))
          .where('id', '=', session.id)
          .execute();
        await db
          .updateTable('memberships')
          .set((eb) => ({ remainingSessions: eb('remainingSessions', '-', 1) }))
          .where('id', '=', pass.id)
          .execute();
      }
      const { id: sessionId, startsAt, endsAt } = session;
      return add('bookings', {
        sessionId,
        startsAt,
        endsAt,
        memberId: pass.memberId,
        membershipId: pass.id,
        status: 'reserved',
        createdAt: clock.now(),
        ...row,
      });
    },

    /** The answer's id is the rule's on statements and in edits. */
    payRule: async (instructor: { id: string }, terms: Partial<PayRuleTerms>) => {
      const rule = { id: newId(), startsOn: `${today().slice(0, 7)}-01`, ...terms } as DatedRule;
      await add('payRules', { instructorId: instructor.id, ...payRuleRow(rule) });
      return rule;
    },
  };
}
