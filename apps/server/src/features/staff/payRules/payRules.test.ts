import { HOUR } from '@facility/domain/calendar';
import { describe, expect, it } from 'vitest';
import { studioForTest } from '../../../testing/forTest';
import { lock, statementPath } from '../../settlement/testing/months';

const perClass = { kind: 'perGroupClass', amount: 20_000, startsOn: '2026-08-01' };

async function givenInstructor() {
  const studio = await studioForTest();
  const facility = await studio.facility();
  const instructor = await facility.instructor();
  const path = `${facility.path}/instructors/${instructor.id}/pay`;
  const edit = (body) => facility.owner.try.post(`${path}/edits`, body);
  const { rules, version } = (await edit({ type: 'add', rules: [perClass] })).body;
  const lockAugust = () => studio.db.updateTable('facilities').set({ lockedThrough: '2026-08' }).execute();
  return { studio, facility, instructor, path, edit, version, ruleIds: [rules[0].id], lockAugust };
}

describe('pay rules', () => {
  it('come back with every option as it was given', async () => {
    const { facility, edit } = await givenInstructor();
    const yoga = await facility.classType();
    const options = { classTypeIds: [yoga.id], minHeads: 2, countNoShows: true, aboveNetSales: 0 };
    const rules = [
      {
        kind: 'perAttendee',
        amount: 1_000_000_000_000,
        threshold: 0,
        maxHeads: 12,
        startsOn: '2026-09-03',
        endsOn: '2026-09-03',
        ...options,
      },
      { kind: 'lessonValuePct', pct: 40.07, startsOn: '2026-09-01', ...options },
    ];
    const { body } = await edit({ type: 'add', rules });
    expect(body.rules.slice(1)).toEqual(rules.map((rule) => ({ ...rule, id: expect.any(String) })));
  });

  it('refuse bad input on its field, and save no part of it', async () => {
    const { studio, facility, edit, path } = await givenInstructor();
    const foreign = await (await studio.facility()).classType();
    const cases = [
      [{ kind: 'salesPct', amount: undefined, pct: 100.01 }, 'pct', 'Enter a percentage from 0 to 100.'],
      [{ kind: 'excessClass' }, 'threshold', 'Enter the threshold.'],
      [
        { endsOn: '2026-07-31' },
        'endsOn',
        'The last day, Jul 31, 2026, cannot be before the first day, Aug 1, 2026.',
      ],
      [{ amount: 20_000.5 }, 'amount', 'That amount has too many decimals for the currency.'],
      [{ classTypeIds: [foreign.id] }, 'classTypeIds', 'That class type was not found.'],
    ] as const;
    for (const [fault, field, message] of cases) {
      const { body } = await edit({ type: 'add', rules: [perClass, { ...perClass, ...fault }] });
      expect(body).toMatchObject({ field: `rules.1.${field}`, message });
    }
    expect((await facility.owner.get(path)).rules).toHaveLength(1);
  });

  it('keep their locked days, and still change from an open one', async () => {
    const { edit, ruleIds, lockAugust } = await givenInstructor();
    await lockAugust();
    const raise = (startsOn) => [{ ...perClass, amount: 25_000, startsOn }];
    for (const body of [
      { type: 'add', rules: raise('2026-08-31') },
      { type: 'change', ruleIds, rules: raise('2026-08-31') },
      { type: 'correct', ruleIds, rules: raise('2026-09-01') },
      { type: 'end', ruleIds, endsOn: '2026-08-30' },
      { type: 'remove', ruleIds },
    ]) {
      expect(await edit(body)).toMatchObject({ status: 409, body: { code: 'monthLocked' } });
    }
    const { body } = await edit({ type: 'change', ruleIds, rules: raise('2026-09-01') });
    expect(body.rules).toMatchObject([
      { ...perClass, id: ruleIds[0], endsOn: '2026-08-31' },
      ...raise('2026-09-01'),
    ]);
  });

  it('pay one rate a day, whichever of them is edited', async () => {
    const { facility, instructor, edit, ruleIds } = await givenInstructor();
    const yoga = await facility.classType();
    for (const day of ['2026-08-10', '2026-08-12', '2026-08-18', '2026-09-02', '2026-09-09']) {
      await facility.session(yoga, { day, instructorId: instructor.id });
    }
    const change = (amount, startsOn, endsOn?) =>
      edit({ type: 'change', ruleIds, rules: [{ ...perClass, amount, startsOn, endsOn }] });
    await change(25_000, '2026-09-01');
    await edit({ type: 'end', ruleIds });
    await change(50_000, '2026-08-11', '2026-08-17');
    const { rules } = (await change(30_000, '2026-09-05')).body;
    const statementOf = (month) => facility.owner.get(statementPath(facility, month, instructor));
    const { lines } = await statementOf('2026-08');
    expect(lines.map(({ amount }) => amount)).toEqual([20_000, 50_000, 20_000]);
    expect((await statementOf('2026-09')).total).toBe(25_000 + 30_000);

    const resumed = rules.find(({ startsOn }) => startsOn === '2026-08-18');
    expect(lines[2].id).toBe(resumed.id);
    const facts = await facility.owner.get(
      `${statementPath(facility, '2026-08', instructor)}/facts?lineId=${resumed.id}`,
    );
    expect(facts.items).toMatchObject([{ class: { day: '2026-08-18' } }]);
    expect((await edit({ type: 'end', ruleIds: [resumed.id], endsOn: '2026-08-31' })).status).toBe(200);
    expect((await statementOf('2026-09')).total).toBe(0);
  });

  it('name only the facility’s own instructors as a team, who then cannot be deleted', async () => {
    const { studio, facility, instructor, edit, path } = await givenInstructor();
    const [colleague] = [await facility.instructor(), await facility.instructor()];
    const stranger = await (await studio.facility()).instructor();
    const lead = (id) =>
      edit({ type: 'add', rules: [{ kind: 'salesPct', pct: 2, startsOn: '2026-09-01', salesOf: [id] }] });
    expect(await lead(stranger.id)).toMatchObject({ status: 404, body: { field: 'rules.0.salesOf' } });
    expect((await lead(colleague.id)).body.instructors).toHaveLength(3);
    expect((await instructor.get(path)).instructors).toMatchObject([{ id: colleague.id }]);
    const deleted = await facility.owner.try.delete(`${facility.path}/instructors/${colleague.id}`);
    expect(deleted.body.code).toBe('instructorInUse');
  });

  it('count a double tap once', async () => {
    const { facility, edit, version, path } = await givenInstructor();
    const add = { type: 'add', version, rules: [{ ...perClass, kind: 'base' }] };
    const answers = await Promise.all([edit(add), edit(add)]);
    expect(answers.map((answer) => answer.status).sort()).toEqual([200, 409]);
    expect((await facility.owner.get(path)).rules).toHaveLength(2);
  });

  it('have a paged history of who changed what and when', async () => {
    const { studio, facility, instructor, path, ruleIds } = await givenInstructor();
    const manager = await facility.manager({ name: 'Mina' });
    studio.clock.set(studio.clock.now() + HOUR);
    await manager.post(`${path}/edits`, {
      type: 'change',
      ruleIds,
      rules: [
        { ...perClass, startsOn: '2026-08-16' },
        { ...perClass, amount: 5_000, minHeads: 6, startsOn: '2026-08-16' },
      ],
    });
    const first = await instructor.get(`${path}/history?limit=1`);
    expect(first.items).toMatchObject([
      {
        summary:
          'Changed “₩20,000 for each group class” to “₩20,000 for each group class, rising to ₩25,000 from 6 heads” from Aug 16, 2026.',
        authorName: 'Mina',
        day: '2026-09-15',
        time: '10:00',
      },
    ]);
    expect(await instructor.get(`${path}/history?cursor=${first.nextCursor}`)).toMatchObject({
      items: [
        {
          summary: 'Added “₩20,000 for each group class” from Aug 1, 2026.',
          authorName: facility.owner.name,
        },
      ],
      nextCursor: null,
    });
  });

  it('are read by their instructor, changed by no instructor, and hidden from colleagues', async () => {
    const { facility, instructor, path, ruleIds } = await givenInstructor();
    const colleague = await facility.instructor();
    expect((await instructor.get(path)).rules).toMatchObject([perClass]);
    expect((await instructor.try.post(`${path}/edits`, { type: 'remove', ruleIds })).status).toBe(403);
    expect((await colleague.try.get(path)).status).toBe(403);
    expect((await colleague.try.get(`${path}/history`)).status).toBe(403);
    expect((await colleague.get(`${facility.path}/instructors`)).items).toMatchObject([
      { id: colleague.id, pay: [] },
    ]);
    const viaColleague = `${facility.path}/instructors/${colleague.id}/pay/edits`;
    expect((await facility.owner.try.post(viaColleague, { type: 'remove', ruleIds })).status).toBe(404);
  });
});

describe('a raise that starts after the last day', () => {
  async function givenLeaver() {
    const given = await givenInstructor();
    const { facility, instructor, edit, path } = given;
    const { owner } = facility;
    const base = { kind: 'base', amount: 300_000, startsOn: '2026-08-01' };
    const { rules } = (await edit({ type: 'add', rules: [base] })).body;
    const raise = { ...base, amount: 600_000, startsOn: '2026-09-16' };
    await edit({ type: 'change', ruleIds: [rules[1].id], rules: [raise] });
    const planned = await owner.get(path);
    const leave = (lastDay, backOn?) =>
      owner.put(`${facility.path}/instructors/${instructor.id}/last-day`, { lastDay, backOn });
    await leave('2026-09-10');
    const total = async () => (await owner.get(statementPath(facility, '2026-09', instructor))).total;
    const lastChange = async () => (await owner.get(`${path}/history`)).items[0].summary;
    return { ...given, owner, raise, planned, leave, total, lastChange };
  }

  it('pays nothing while on hold, and comes back as the day is moved and taken back', async () => {
    const { owner, path, raise, planned, leave, total, lastChange } = await givenLeaver();
    expect(await total()).toBe(100_000);
    expect(await owner.get(path)).toMatchObject({ rules: { length: 2 }, onHold: [raise] });
    expect(await lastChange()).toBe('Set the last day to Sep 10, 2026.');
    await leave('2026-09-20');
    expect(await total()).toBe(150_000 + 100_000);
    await leave('2026-09-05');
    await leave(null);
    expect(await owner.get(path)).toEqual(planned);
  });

  it('keeps its days when an earlier raise is deleted meanwhile', async () => {
    const { owner, path, edit, raise, planned, leave } = await givenLeaver();
    await leave('2026-09-15');
    const brief = { ...raise, startsOn: '2026-09-05', endsOn: '2026-09-15' };
    const { rules } = (await edit({ type: 'change', ruleIds: [planned.rules[1].id], rules: [brief] })).body;
    await edit({ type: 'remove', ruleIds: [rules.at(-1).id] });
    await leave(null);
    expect(await owner.get(path)).toEqual(planned);
  });

  it('never comes back into a month that was locked meanwhile', async () => {
    const { studio, facility, owner, path, edit, leave, lastChange } = await givenLeaver();
    studio.clock.set('2026-10-02T00:00:00Z');
    for (const month of ['2026-08', '2026-09']) await lock(facility, month);
    for (const lastDay of [null, '2026-10-31'])
      await expect(leave(lastDay)).rejects.toThrow('returnDayNeeded');
    expect((await owner.get(path)).rules.map((rule) => rule.endsOn)).toEqual(['2026-09-10', '2026-09-10']);
    const ruleIds = (await owner.get(path)).rules.map(({ id }) => id);
    await edit({ type: 'end', ruleIds, endsOn: '2026-09-10' });
    await leave(null);
    expect(await lastChange()).toBe('Took back the last day.');
    expect((await owner.get(path)).rules.map((rule) => rule.endsOn)).toEqual(['2026-09-10', '2026-09-10']);
  });

  it('is paid from the day of a return, and for no day away', async () => {
    const { studio, facility, instructor, owner, leave, lastChange } = await givenLeaver();
    studio.clock.set('2026-11-16T00:00:00Z');
    for (const month of ['2026-08', '2026-09']) await lock(facility, month);
    await expect(leave('2026-12-31', '2026-11-16')).rejects.toThrow('stillLeaving');
    await leave(null, '2026-11-16');
    const { months } = await owner.get(`${statementPath(facility, '2026-12', instructor)}/history`);
    expect(months.slice(-4).map(({ total }) => total)).toEqual([100_000, 0, 300_000, 600_000]);
    expect(await lastChange()).toBe('Came back on Nov 16, 2026.');
  });
});

it('withholding is saved, recorded, and Korean only in won', async () => {
  const { studio, facility, path } = await givenInstructor();
  const set = (withholding) => facility.owner.try.put(`${path}/withholding`, { withholding });
  expect((await set({ kind: 'percent', pct: 8.8 })).body.withholding).toEqual({ kind: 'percent', pct: 8.8 });
  expect((await set({ kind: 'percent', pct: 101 })).body.field).toBe('withholding.pct');
  await studio.db.updateTable('facilities').set({ currency: 'USD' }).execute();
  expect((await set({ kind: 'koreanFreelancer' })).body.code).toBe('withholdingNeedsWon');
  const { items } = await facility.owner.get(`${path}/history`);
  expect(items[0].summary).toBe('Changed “Nothing withheld” to “8.8% of gross pay withheld”.');
});
