import { addMonths, firstDayOf, HOUR, monthOf } from '@facility/domain/calendar';
import { sum } from '@facility/domain/money';
import { rulesOf } from '@facility/domain/payRules/timeline';
import { ENGLISH } from '@facility/domain/words/index';
import { expect } from 'vitest';
import { studioForTest } from '../../../../testing/forTest';
import { readCsv, readPdf, readWorkbook } from '../../exports/testing/readers';
import { listRules } from '../../statementRules';
import { expectToAddUp } from '../addsUp';
import { lock, monthPath, statementPath, wholeMonth } from '../months';
import { ACTIONS, rulesFrom } from './actions';
import { worldOf } from './world';
import type { World } from './world';

const FIRST_MONTH = '2026-09';
/** From the month before, which back-dating reaches, to one that the clock never passes. */
const MONTHS = [-1, 0, 1, 2, 3, 4].map((offset) => addMonths(FIRST_MONTH, offset));
const STEPS = 240;
const DECK = Object.entries(ACTIONS).flatMap(([name, [weight]]) => Array(weight).fill(name));

/** Leans to what has not happened yet, so that every history holds every kind of event. */
function nextAction({ dice }: World, done: Set<string>): string {
  const untried = Object.keys(ACTIONS).filter((name) => !done.has(name));
  return dice.pick(untried.length > 0 && dice.below(3) === 0 ? untried : DECK);
}

/** What each page repeats. A deleted account's name has another length, which can move a page break. */
const PAGE_FURNITURE =
  / Ana · [^·]+· Test Studio Page \d+ of \d+| Day (Time .*? Pay( Role)?|Payment .*? Amount( Share Share of)?( Kind)?)\b/g;

async function exportsOf({ facility, instructors }: World, month: string) {
  const download = (path: string, format: string) => facility.owner.get(`${path}/export?format=${format}`);
  const pdf = await readPdf(await download(statementPath(facility, month, instructors[0]), 'pdf'));
  return {
    csv: readCsv(await download(monthPath(facility, month), 'csv')),
    workbook: await readWorkbook(await download(monthPath(facility, month), 'xlsx')),
    pdf: pdf.replace(PAGE_FURNITURE, ''),
  };
}

/** Locks a month, and gives what it must read and export as from now on. */
async function lockAndRecord(world: World, month: string) {
  const shown = await wholeMonth(world.facility, month);
  await lock(world.facility, month);
  const files = await exportsOf(world, month);
  expect(files.csv.map((row) => [row.Total, row.Payable])).toEqual(
    shown.statements.map(({ total, payable }) => [total / 100, payable / 100]),
  );
  return { shown, files };
}

/** The one change that a locked month allows: a deleted account's name is gone. */
function afterDeletions({ deletedNames }: World, { shown, files }) {
  const replaced = (record: unknown, swap: (text: string, name: string) => string) =>
    JSON.parse(deletedNames.reduce(swap, JSON.stringify(record)));
  return {
    shown: replaced(shown, (text, name) => text.replaceAll(`"${name}"`, 'null')),
    files: replaced(files, (text, name) => text.replaceAll(name, ENGLISH.pay.person(null))),
  };
}

async function expectUnchanged(world: World, month: string, record) {
  const { facility, studio } = world;
  const now = { shown: await wholeMonth(facility, month), files: await exportsOf(world, month) };
  expect(JSON.parse(JSON.stringify(now)), `${month} as locked`).toEqual(afterDeletions(world, record));
  // Nor has anything behind it moved: today's rules, run on today's rows, give the locked lines again.
  for (const instructor of world.instructors) {
    const rules = await listRules(studio.db, facility.id, instructor.id);
    const preview = `${statementPath(facility, month, instructor)}/preview`;
    const { before, after } = await facility.owner.post(preview, { rules });
    const working = ({ lines }) => lines.map(({ id, quantity, amount }) => [id, quantity, amount]);
    expect(working(after), `${month} recomputed`).toEqual(working(before));
  }
}

/** What a locked month's rules paid, and all its back pay, come to what the rates now agreed earn on today's rows. */
async function expectBackPayComplete({ facility, instructors }: World, month: string) {
  const earned = (lines) => sum(lines.filter(({ type }) => type === 'rule').map(({ amount }) => amount));
  for (const instructor of instructors) {
    const statement = statementPath(facility, month, instructor);
    const plan = await facility.owner.get(`${facility.path}/instructors/${instructor.id}/pay`);
    const { before, after } = await facility.owner.post(`${statement}/preview`, {
      rules: rulesOf(plan, 'agreed'),
    });
    const posted = (await facility.owner.get(`${statement}/corrections`)).items.flatMap(
      ({ backPay }) => backPay ?? [],
    );
    const paidBack = sum(posted.map(({ was, now }) => earned(now) - earned(was)));
    expect(earned(before.lines) + paidBack, `${month} with back pay`).toBe(earned(after.lines));
  }
}

async function expectPaymentsAccountedFor({ studio }: World, months) {
  const payments = await studio.db.selectFrom('payments').selectAll().where('status', '=', 'paid').execute();
  const shown = months.flatMap((month) => month.payments);
  expect(shown.map(({ paymentId, amount }) => [paymentId, amount]).sort()).toEqual(
    payments.map(({ id, type, amount }) => [id, type === 'refund' ? -amount : amount]).sort(),
  );
  for (const { id, amount } of payments) {
    const refunds = payments.filter(({ refundOf }) => refundOf === id);
    expect(sum(refunds.map((refund) => refund.amount))).toBeLessThanOrEqual(amount);
  }
}

function expectDebtsCarried(months) {
  const debts = ({ statements }, key) =>
    statements
      .filter((statement) => statement[key] < 0)
      .map((statement) => [statement.instructorId, statement[key]]);
  months.slice(1).forEach((month, index) => {
    expect(debts(month, 'carriedIn')).toEqual(debts(months[index], 'carriedOut'));
  });
}

/** It follows the step and not the dice: an advance changes no pay, so the rest of a seed's history is the same without it. */
function advance({ facility, instructors }: World, step: number) {
  const paidOn = facility.today();
  const statement = statementPath(facility, monthOf(paidOn), instructors[step % instructors.length]);
  return facility.owner.post(`${statement}/advances`, { amount: 1 + step * 250, paidOn });
}

function expectAdvancesCarried(months) {
  const figures = ({ statements }, key) =>
    statements.filter((each) => each[key] > 0).map((each) => [each.instructorId, each[key]]);
  months.slice(1).forEach((month, index) => {
    expect(figures(month, 'advanceIn')).toEqual(figures(months[index], 'advanceOut'));
  });
  for (const { payable, advanceIn, advanced, toTransfer, advanceOut } of months.flatMap(
    (month) => month.statements,
  )) {
    expect(advanceIn + advanced + toTransfer - advanceOut).toBe(payable);
  }
}

/** Some hundred days of a studio's life. Gives every month as it reads at the end, and what was done. */
export async function simulate(seed: number) {
  const studio = await studioForTest({ now: '2026-09-08T12:00:00Z' });
  const world = await worldOf(studio, seed);
  const { facility, dice } = world;
  const startsOn = firstDayOf(FIRST_MONTH);
  for (const { id } of world.instructors) {
    const shares = ['salesPct', 'lessonValuePct'].map((kind) => ({
      kind,
      pct: dice.below(4_000) / 100,
      startsOn,
    }));
    const assisting = { kind: 'perHour', amount: 700, role: 'assistant', startsOn };
    const rules = [...shares, assisting, ...rulesFrom(world, startsOn, 3)];
    await facility.owner.post(world.at(`instructors/${id}/pay/edits`), { type: 'add', rules });
  }

  const [lead, ...team] = world.instructors;
  const teamRules = [
    { kind: 'salesPct', pct: 2.5, salesOf: team.map(({ id }) => id) },
    { kind: 'salesPct', pct: 3, saleKind: 'renewal' },
    { kind: 'lessonValuePct', pct: 10, role: 'assistant' },
    { kind: 'perAttendee', amount: 500, minAmount: 400, maxAmount: 800 },
  ].map((rule) => ({ ...rule, startsOn }));
  await facility.owner.post(world.at(`instructors/${lead.id}/pay/edits`), { type: 'add', rules: teamRules });

  const done = new Set<string>();
  const records = new Map();
  for (let step = 0; step < STEPS; step += 1) {
    const name = step < 3 ? 'sell' : nextAction(world, done);
    const answer = await ACTIONS[name][1](world);
    expect(answer?.status ?? 0, `step ${step}, ${name}`).toBeLessThan(500);
    if (answer) done.add(answer.status < 400 ? name : answer.body.code);
    if (step % 20 === 0) await advance(world, step);
    studio.clock.advance((1 + dice.below(20)) * HOUR);

    const next = MONTHS[records.size];
    const due = next < monthOf(facility.today()) && dice.below(8) === 0;
    if (due && !(await facility.owner.get(monthPath(facility, next))).lockBlocker) {
      records.set(next, await lockAndRecord(world, next));
    }
  }

  const months = [];
  for (const month of MONTHS) months.push(await wholeMonth(facility, month));
  for (const [month, record] of records) await expectUnchanged(world, month, record);
  for (const month of records.keys()) await expectBackPayComplete(world, month);
  months.forEach(expectToAddUp);
  expectDebtsCarried(months);
  expectAdvancesCarried(months);
  await expectPaymentsAccountedFor(world, months);
  return { months, done, files: [...records.values()].map(({ files }) => files) };
}
