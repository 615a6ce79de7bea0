// What happens in a studio, all through the API. Many of these are refused, as they would be in life.
import { addMonths, clockTimeOf, firstDayOf, monthOf } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import { ruleTerms } from '@facility/domain/settlement/testing/arbitraries';
import fc from 'fast-check';
import { expect } from 'vitest';
import type { Answer } from '../../../../testing/client';
import { getFacility } from '../../../../records/facilities/facility';
import { listRules } from '../../statementRules';
import { monthPath, statementPath } from '../months';
import type { World } from './world';

/** Gives the answer that decides whether it happened, or nothing if there was nothing to act on. */
type Action = (world: World) => Promise<Answer | undefined>;

const went = (answer: Answer) => answer.status < 400;
const desk = (world: World) => world.facility.owner.try;
const someMonth = (world: World) => monthOf(world.dayWithin(-35, 0));
const creditOf = ({ dice, instructors }: World) => dice.pick([...instructors, null])?.id ?? null;

const idsOf = (records: { id: string }[]) => records.map(({ id }) => id);

/** One sale in three is shared, by two instructors or by all three. */
function creditsOf(world: World) {
  const { dice, instructors } = world;
  if (dice.below(3) > 0) return { instructorId: creditOf(world) };
  const percentages = dice.pick([
    [50, 50],
    [33.34, 33.33, 33.33],
    [12.5, 87.5],
  ]);
  const sellers = idsOf(dice.some(instructors, percentages.length));
  return { credits: sellers.map((instructorId, index) => ({ instructorId, pct: percentages[index] })) };
}

function staffOf(world: World) {
  const instructorId = creditOf(world);
  const others = world.instructors.filter(({ id }) => id !== instructorId);
  return { instructorId, assistantIds: idsOf(world.dice.some(others, world.dice.pick([0, 0, 1, 2]))) };
}

export function rulesFrom({ dice, classTypes, instructors }: World, startsOn: string, count: number) {
  return fc.sample(ruleTerms, { seed: dice.below(1e9), numRuns: count }).map((terms) => ({
    ...terms,
    startsOn,
    endsOn: undefined,
    amount: terms.amount && Math.ceil(terms.amount / 50),
    minAmount: terms.minAmount && Math.ceil(terms.minAmount / 50),
    maxAmount: terms.maxAmount && Math.ceil(terms.maxAmount / 50),
    salesOf: terms.salesOf && idsOf(dice.some(instructors, terms.salesOf.length)),
    aboveNetSales: terms.aboveNetSales && Math.ceil(terms.aboveNetSales / 10),
    classTypeIds: terms.classTypeIds && [dice.pick(classTypes).id],
  }));
}

async function sell(world: World, owed = 0) {
  const { dice } = world;
  const memberId = dice.pick(world.members).id;
  const amount = dice.below(50_000);
  const answer = await desk(world).post(world.at('sales'), {
    memberId,
    passTypeId: dice.pick(world.passTypes).id,
    amount,
    price: amount + owed,
    method: 'card',
    paidOn: world.dayWithin(-6, 0),
    ...creditsOf(world),
    renewal: dice.pick([undefined, undefined, true, false]),
    idempotencyKey: world.idempotencyKey(),
  });
  if (went(answer)) {
    world.sales.push(answer.body);
    world.passes.push({ id: answer.body.membershipId, memberId });
  }
  return answer;
}

async function takeDeposit(world: World) {
  const answer = await sell(world, 20_000);
  if (went(answer)) world.deposits.push(answer.body);
  return answer;
}

const onDeposit =
  (path: string, body: (world: World) => object): Action =>
  async (world) =>
    world.deposits.length === 0
      ? undefined
      : desk(world).post(world.at(`sales/${world.dice.recent(world.deposits).id}${path}`), body(world));

async function schedule(world: World, day: string) {
  const { dice } = world;
  const answer = await desk(world).post(world.at('sessions'), {
    classTypeId: dice.pick(world.classTypes).id,
    ...staffOf(world),
    day,
    startTime: clockTimeOf(dice.below(48) * 30),
  });
  if (went(answer)) world.sessions.push(answer.body);
  return answer;
}

async function teach(world: World) {
  const answer = await schedule(world, world.dayWithin(-3, 0));
  if (!went(answer)) return answer;
  const roster = world.at(`sessions/${answer.body.id}/roster`);
  for (let seats = world.dice.below(4); seats > 0; seats -= 1) {
    const added = await desk(world).post(roster, { memberId: world.dice.pick(world.members).id });
    if (!went(added)) continue;
    world.bookings.push({ id: added.body.bookingId, sessionId: answer.body.id });
    const status = world.dice.pick(['attended', 'attended', 'attended', 'noShow', 'reserved']);
    await desk(world).put(`${roster}/${added.body.bookingId}`, { status });
  }
  return answer;
}

async function buyInApp(world: World) {
  const session = await schedule(world, world.dayWithin(1, 5));
  if (!went(session)) return session;
  const member = world.dice.pick(world.members);
  world.studio.payments.outcome = world.dice.pick(['paid', 'paid', 'paid', 'failed']);
  const answer = await member.try.post('/checkout', {
    passTypeId: world.ticket.id,
    slot: { sessionId: session.body.id },
    idempotencyKey: world.idempotencyKey(),
  });
  world.studio.payments.outcome = 'paid';
  if (went(answer)) {
    world.sales.push({ id: answer.body.paymentId });
    world.passes.push({ id: answer.body.membershipId, memberId: member.id });
    world.bookings.push({ id: answer.body.bookingId, sessionId: session.body.id });
  }
  return answer;
}

async function bookInApp(world: World) {
  const pass = world.dice.recent(world.passes);
  const member = world.members.find(({ id }) => id === pass.memberId);
  const session = await schedule(world, world.dayWithin(1, 5));
  if (!member || !went(session)) return undefined;
  const answer = await member.try.post('/bookings', {
    membershipId: pass.id,
    slot: { sessionId: session.body.id },
  });
  if (went(answer)) world.bookings.push(answer.body);
  return answer;
}

const refund: Action = (world) =>
  desk(world).post(world.at(`memberships/${world.dice.pick(world.passes).id}/refunds`), {
    amount: 1 + world.dice.below(world.dice.pick([2_500, 20_000])),
    endsPass: world.dice.below(4) === 0,
    idempotencyKey: world.idempotencyKey(),
  });

async function transfer(world: World) {
  const salesNow = async () => {
    const { income, instructors } = await world.facility.owner.get(
      monthPath(world.facility, monthOf(world.facility.today())),
    );
    return [income, ...instructors.map(({ netSales }) => netSales)];
  };
  const before = await salesNow();
  const memberId = world.dice.pick(world.members).id;
  const pass = world.dice.recent(world.passes);
  const answer = await desk(world).post(world.at(`memberships/${pass.id}/transfer`), { memberId });
  expect(await salesNow(), 'a transfer changes nobody’s sales').toEqual(before);
  if (went(answer)) world.passes.push(answer.body);
  return answer;
}

async function changePass(world: World) {
  const answer = await desk(world).post(
    world.at(`memberships/${world.dice.recent(world.passes).id}/change`),
    {
      passTypeId: world.dice.pick(world.passTypes).id,
      method: 'cash',
      instructorId: creditOf(world),
    },
  );
  if (went(answer)) world.passes.push(answer.body.membership);
  return answer;
}

async function carryOver(world: World) {
  const answer = await desk(world).post(world.at('carry-overs'), {
    memberId: world.dice.pick(world.members).id,
    passTypeId: world.passTypes[0].id,
    originalPrice: 30_001,
    totalSessions: 20,
    remainingSessions: 9,
    startsOn: world.dayWithin(-60, -30),
    endsOn: world.dayWithin(30, 60),
    idempotencyKey: world.idempotencyKey(),
  });
  if (went(answer)) world.passes.push(answer.body);
  return answer;
}

const someRate = ({ dice }: World, rule: { pct?: number }) =>
  rule.pct === undefined ? { amount: dice.below(3_000) } : { pct: dice.below(3_000) / 100 };

const editRule = (world: World, rule: { id: string; instructorId: string }, edit: object) =>
  desk(world).post(world.at(`instructors/${rule.instructorId}/pay/edits`), { ruleIds: [rule.id], ...edit });

async function changeRule(world: World) {
  const { dice, facility, studio } = world;
  const rule = dice.pick(await listRules(studio.db, facility.id));
  const first = firstDayOf(addMonths(someMonth(world), dice.below(2)));
  const startsOn = dice.pick([first, world.dayWithin(-20, 5)]);
  const changed = { ...rule, ...someRate(world, rule) };
  return editRule(
    world,
    rule,
    dice.pick([
      { type: 'change', rules: [{ ...changed, startsOn, endsOn: undefined }] },
      { type: 'change', rules: [{ ...changed, startsOn, endsOn: world.dayWithin(5, 20) }] },
      { type: 'correct', rules: [changed] },
      { type: 'add', rules: rulesFrom(world, first, 1) },
      { type: 'end', endsOn: dice.pick([startsOn, undefined]) },
      { type: 'remove', backPay: true },
    ]),
  );
}

/** Half of the time a commission, which later refunds must follow. */
async function payBack(world: World) {
  const { dice, facility, studio } = world;
  const { lockedThrough } = await getFacility(studio.db, facility.id);
  const locked = (await listRules(studio.db, facility.id)).filter(({ startsOn }) =>
    isLocked({ lockedThrough }, startsOn),
  );
  const rule = dice.pick(dice.pick([locked, locked.filter(({ kind }) => kind === 'salesPct')]));
  if (!rule) return undefined;
  const rules = [{ ...rule, ...someRate(world, rule), endsOn: dice.pick([undefined, rule.endsOn]) }];
  return editRule(world, rule, { type: 'change', rules, backPay: true });
}

async function deleteAccount(world: World) {
  const position = world.dice.below(world.members.length);
  const member = world.members[position];
  const answer = await member.try.delete('/me');
  if (went(answer)) {
    world.deletedNames.push(member.name);
    world.members[position] = await world.newMember();
  }
  return answer;
}

const onSale =
  (method: 'patch' | 'post' | 'put', path: string, body: (world: World) => object): Action =>
  (world) =>
    desk(world)[method](world.at(`sales/${world.dice.recent(world.sales).id}${path}`), body(world));

const onSession =
  (method: 'patch' | 'post', path: string, body: (world: World) => object): Action =>
  async (world) =>
    world.sessions.length === 0
      ? undefined
      : desk(world)[method](world.at(`sessions/${world.dice.recent(world.sessions).id}${path}`), body(world));

async function correctRoster(world: World) {
  if (world.bookings.length === 0) return undefined;
  const { id, sessionId } = world.dice.recent(world.bookings);
  const url = world.at(`sessions/${sessionId}/roster/${id}`);
  const status = world.dice.pick(['attended', 'noShow', undefined]);
  return status ? desk(world).put(url, { status }) : desk(world).delete(url);
}

const adjust: Action = (world) =>
  desk(world).post(
    `${statementPath(world.facility, someMonth(world), world.dice.pick(world.instructors))}/adjustments`,
    {
      amount: world.dice.below(60_000) - 50_000,
      reason: 'Agreed correction',
      saleId: world.dice.pick([world.dice.pick(world.sales).id, null]),
    },
  );

async function adjustThenRefund(world: World) {
  const sale = await sell(world);
  if (!went(sale)) return sale;
  const statement = statementPath(
    world.facility,
    monthOf(world.facility.today()),
    world.dice.pick(world.instructors),
  );
  await desk(world).post(`${statement}/adjustments`, {
    amount: 999,
    reason: 'Shared sale',
    saleId: sale.body.id,
  });
  return desk(world).post(world.at(`memberships/${sale.body.membershipId}/refunds`), {
    amount: 1 + world.dice.below(9_000),
    endsPass: false,
    idempotencyKey: world.idempotencyKey(),
  });
}

const spend: Action = (world) =>
  desk(world).post(`${monthPath(world.facility, someMonth(world))}/expenses`, {
    label: 'Supplies',
    amount: world.dice.below(9_000),
  });

const setWithholding: Action = (world) =>
  desk(world).put(world.at(`instructors/${world.dice.pick(world.instructors).id}/pay/withholding`), {
    withholding: { kind: 'percent', pct: world.dice.below(2_000) / 100 },
  });

const moveLastDay: Action = (world) =>
  desk(world).put(
    world.at(`instructors/${world.instructors[1].id}/last-day`),
    world.dice.pick([
      { lastDay: world.dayWithin(-25, 10) },
      { lastDay: null },
      { lastDay: null, backOn: world.dayWithin(-5, 15) },
    ]),
  );

/** Each with how often it is tried. A sale comes first, so the others always have a pass to act on. */
export const ACTIONS: Record<string, [weight: number, action: Action]> = {
  sell: [5, sell],
  takeDeposit: [2, takeDeposit],
  takePayment: [
    3,
    onDeposit('/payments', ({ dice }) => ({ amount: dice.pick([5_000, 10_000]), method: 'cash' })),
  ],
  writeOff: [1, onDeposit('/write-offs', () => ({ amount: 2_500, reason: 'Agreed' }))],
  teach: [8, teach],
  buyInApp: [2, buyInApp],
  bookInApp: [2, bookInApp],
  refund: [5, refund],
  transfer: [2, transfer],
  changePass: [1, changePass],
  carryOver: [1, carryOver],
  correctSale: [1, onSale('patch', '', ({ dice }) => ({ amount: dice.below(50_000), reason: 'Typo' }))],
  redateSale: [1, onSale('patch', '', (world) => ({ paidOn: world.dayWithin(-12, 0), reason: 'Typo' }))],
  voidSale: [1, onSale('post', '/void', () => ({ reason: 'Mistake' }))],
  recredit: [1, onSale('put', '/credit', creditsOf)],
  changeKind: [1, onSale('put', '/renewal', ({ dice }) => ({ renewal: dice.pick([true, false, null]) }))],
  substitute: [1, onSession('patch', '', (world) => ({ instructorId: creditOf(world) }))],
  changeAssistants: [1, onSession('patch', '', staffOf)],
  moveSession: [1, onSession('patch', '', (world) => ({ day: world.dayWithin(-10, 3) }))],
  cancelSession: [1, onSession('post', '/cancel', () => ({}))],
  correctRoster: [2, correctRoster],
  changeRule: [2, changeRule],
  payBack: [2, payBack],
  setWithholding: [1, setWithholding],
  moveLastDay: [1, moveLastDay],
  adjust: [2, adjust],
  adjustThenRefund: [1, adjustThenRefund],
  spend: [1, spend],
  deleteAccount: [1, deleteAccount],
};
