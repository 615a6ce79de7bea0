import { instantOf } from '@facility/domain/zones';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { lock, wholeMonth } from './testing/months';
import { OCTOBER, september, SEPTEMBER } from './testing/september';

describe('a month locks', () => {
  test('only once it has ended, its no-shows are known and earlier months are locked', async () => {
    const { studio, facility, owner, yoga, month } = await september();
    await facility.session(yoga, { day: '2026-10-31', time: '23:30' });
    async function blockerAt(day, time) {
      studio.clock.set(instantOf(day, time, facility.timeZone));
      const { lockBlocker, fingerprint } = await owner.get(month(OCTOBER));
      const answer = await owner.try.post(`${month(OCTOBER)}/lock`, { fingerprint });
      expect(answer.status).toBe(lockBlocker ? 409 : 200);
      expect(answer.body.code).toBe(lockBlocker?.code);
      return lockBlocker;
    }
    expect(await blockerAt('2026-10-31', '23:59')).toMatchObject({ code: 'monthNotEnded' });
    expect(await blockerAt('2026-11-01', '00:00')).toMatchObject({
      code: 'earlierMonthOpen',
      month: SEPTEMBER,
    });
    await lock(facility, SEPTEMBER);
    expect(await blockerAt('2026-11-01', '00:44')).toMatchObject({ code: 'noShowsPending' });
    expect(await blockerAt('2026-11-01', '00:45')).toBeNull();
  });

  test('with the empty months before it, and debts pass through them', async () => {
    const { studio, facility, owner, month, statement } = await september();
    await owner.post(`${statement()}/adjustments`, { amount: -45_000, reason: 'Advance' });
    await lock(facility, SEPTEMBER);
    expect(await owner.get(month('2025-01'))).toMatchObject({
      state: 'locked',
      lock: { byName: owner.name },
    });

    studio.clock.set('2027-01-10T00:00:00Z');
    await lock(facility, '2026-12');
    for (const each of [OCTOBER, '2026-11', '2026-12']) {
      expect(await owner.get(statement(each))).toMatchObject({ state: 'locked', carriedIn: -5_000 });
    }
    expect(await owner.get(statement('2027-01'))).toMatchObject({ state: 'draft', carriedIn: -5_000 });
  });

  test('only as the operator saw it', async () => {
    const { facility, owner, ana, session, booking, month, backDateSale } = await september();
    const changes = [
      backDateSale,
      () => owner.post(`${month()}/expenses`, { label: 'Rent', amount: 1 }),
      // Pays the same, but is not the class that was reviewed.
      () => owner.put(`${facility.path}/sessions/${session.id}/roster/${booking.id}`, { status: 'noShow' }),
      () =>
        owner.put(`${facility.path}/instructors/${ana.id}/pay/withholding`, {
          withholding: { kind: 'koreanFreelancer' },
        }),
    ];
    for (const change of changes) {
      const { fingerprint } = await owner.get(month());
      await change();
      const answer = await owner.try.post(`${month()}/lock`, { fingerprint });
      expect(answer).toMatchObject({ status: 409, body: { code: 'draftChanged' } });
    }
    expect(await lock(facility, SEPTEMBER)).toMatchObject({ state: 'locked', income: 250_000 });
  });
});

describe('a locked month', () => {
  test('refuses every write dated in it, pointing to adjustments', async () => {
    const given = await september();
    const { facility, owner, ana, mina, yoga, passType, pass, session, booking, month, statement } = given;
    const ben = await facility.instructor();
    const other = await facility.member();
    await facility.pass(other, passType, { sale: { paidAt: session.startsAt - 1 } });
    const unused = await facility.pass(mina, passType, { sale: { paidAt: session.startsAt } });
    const later = await facility.session(yoga, { day: '2026-10-02' });
    const laterSale = await facility.pass(mina, passType);
    const expense = await owner.post(`${month()}/expenses`, { label: 'Rent', amount: 1 });
    const adjustment = await owner.post(`${statement()}/adjustments`, { amount: 1, reason: 'Taxi' });
    await lock(facility, SEPTEMBER);
    const before = await wholeMonth(facility, SEPTEMBER);

    const at = (path) => `${facility.path}/${path}`;
    const roster = at(`sessions/${session.id}/roster`);
    const edits = at(`instructors/${ana.id}/pay/edits`);
    const ruleIds = [given.perClass.id];
    const rules = [{ kind: 'perGroupClass', amount: 1, startsOn: '2026-09-30' }];
    const writes = [
      ['post', at('sessions'), { classTypeId: yoga.id, day: '2026-09-30', startTime: '10:00' }],
      ['patch', at(`sessions/${session.id}`), { instructorId: ben.id }],
      ['patch', at(`sessions/${session.id}`), { minutes: 90 }],
      ['patch', at(`sessions/${session.id}`), { day: '2026-10-03' }],
      ['patch', at(`sessions/${later.id}`), { day: '2026-09-30' }],
      ['post', at(`sessions/${session.id}/cancel`), {}],
      ['post', roster, { memberId: other.id }],
      ['put', `${roster}/${booking.id}`, { status: 'noShow' }],
      ['delete', `${roster}/${booking.id}`],
      ['patch', at(`sales/${pass.purchaseId}`), { amount: 1, reason: 'Typo' }],
      ['patch', at(`sales/${pass.purchaseId}`), { paidOn: '2026-10-01', reason: 'Typo' }],
      ['patch', at(`sales/${laterSale.purchaseId}`), { paidOn: '2026-09-30', reason: 'Typo' }],
      ['post', at(`sales/${unused.purchaseId}/void`), { reason: 'Mistake' }],
      ['put', at(`sales/${pass.purchaseId}/credit`), { instructorId: ben.id }],
      ['post', `${month()}/expenses`, { label: 'Late bill', amount: 1 }],
      ['post', `${month()}/expenses/copy`],
      ['put', `${month()}/expenses/${expense.id}`, { label: 'Rent', amount: 2 }],
      ['delete', `${month()}/expenses/${expense.id}`],
      ['post', `${statement()}/adjustments`, { amount: 1, reason: 'Late' }],
      ['delete', `${statement()}/adjustments/${adjustment.id}`],
      ['post', edits, { type: 'add', rules }],
      ['post', edits, { type: 'change', ruleIds, rules }],
      ['post', edits, { type: 'correct', ruleIds, rules: [{ ...rules[0], startsOn: '2026-09-01' }] }],
      ['post', edits, { type: 'end', ruleIds, endsOn: '2026-09-29' }],
      ['post', edits, { type: 'remove', ruleIds }],
      ['put', at(`instructors/${ana.id}/last-day`), { lastDay: '2026-09-15' }],
      ['post', at('instructors'), { name: 'Cy', rules }],
    ];
    const refusal = { status: 409, body: { message: expect.stringContaining('adjustment') } };
    expect(await given.backDateSale()).toMatchObject(refusal);
    for (const [method, url, body] of writes) {
      expect
        .soft(await owner.try[method](url, body), `${url} ${JSON.stringify(body)}`)
        .toMatchObject(refusal);
    }
    for (const change of [{ currency: 'USD' }, { timeZone: 'UTC' }]) {
      expect((await owner.try.patch(at('setup'), change)).status).toBe(409);
    }
    // An open month's address does not reach them either.
    expect((await owner.try.delete(`${month(OCTOBER)}/expenses/${expense.id}`)).status).toBe(404);
    expect((await owner.try.delete(`${statement(OCTOBER)}/adjustments/${adjustment.id}`)).status).toBe(404);
    expect(await wholeMonth(facility, SEPTEMBER)).toEqual(before);
  });

  test('is not recomputed when the records behind it are renamed or damaged', async () => {
    const { studio, facility } = await september();
    await lock(facility, SEPTEMBER);
    const before = await wholeMonth(facility, SEPTEMBER);
    const { db } = studio;
    for (const table of ['classTypes', 'instructors', 'members', 'users']) {
      await db.updateTable(table).set({ name: 'Renamed' }).execute();
    }
    await db.updateTable('instructors').set({ withholdingKind: 'koreanFreelancer' }).execute();
    await db.updateTable('payments').set({ amount: 1, passName: 'Renamed' }).execute();
    await db.deleteFrom('bookings').execute();
    await db.deleteFrom('payRules').execute();
    expect(await wholeMonth(facility, SEPTEMBER)).toEqual(before);
  });

  test('is guarded by the database itself', async () => {
    const { studio, facility } = await september();
    await lock(facility, SEPTEMBER);
    for (const statement of [
      `update "lockedStatements" set total = 1`,
      `update "lockedMonths" set income = 1`,
      `update "lockedLists" set items = '[]'`,
      `delete from "lockedStatements"`,
      `delete from "lockedMonths"`,
      `delete from "lockedLists"`,
      `insert into "lockedLists" select "facilityId", month, list, part + 1, items, version from "lockedLists"`,
      `update facilities set "lockedThrough" = null`,
      `update facilities set "lockedThrough" = '2026-08'`,
    ]) {
      await expect(sql.raw(statement).execute(studio.db), statement).rejects.toThrow('cannot be changed');
    }
  });

  test('loses the name of a member or a manager who deletes their account, and nothing else', async () => {
    const { studio, facility, owner, ana, mina, month, statement } = await september();
    await facility.payRule(ana, { kind: 'perMember', amount: 1, startsOn: '2026-09-01' });
    const manager = await facility.manager({ name: 'Max Zyxwv' });
    await manager.post(`${statement()}/adjustments`, { amount: 1, reason: 'Taxi' });
    await lock({ ...facility, owner: manager }, SEPTEMBER);
    const before = JSON.stringify(await wholeMonth(facility, SEPTEMBER));
    expect(before).toMatch(/"Max Zyxwv".*"Mina Zyxwv"/);

    await mina.delete('/me');
    await manager.delete('/me');
    expect(JSON.stringify(await wholeMonth(facility, SEPTEMBER))).toBe(
      before.replace(/"\w+ Zyxwv"/g, 'null'),
    );
    expect((await owner.get(month())).lock.byName).toBeNull();
    for (const table of ['lockedMonths', 'lockedStatements', 'lockedLists', 'lockedNames']) {
      expect(JSON.stringify(await studio.db.selectFrom(table).selectAll().execute())).not.toContain('Zyxwv');
    }
  });
});
