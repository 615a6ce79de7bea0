import fc from 'fast-check';
import { addDays, firstDayOf, lastDayOf, MINUTE, monthOf } from '../../calendar';
import { BOOKING_STATUSES } from '../../vocabulary';
import { totalOf } from '../credited';
import { fieldsOf, judgesWholeMonth, PAY_RULE_KINDS, SALE_KINDS } from '../payRule';
import type { PayRuleField, PayRuleKind, PayRuleTerms } from '../payRule';
import type { Withholding } from '../withholding';
import type { CasePayment, CaseSession, Scenario } from './cases';

/** Every generated payment and session falls in one of these, in any time zone. */
export const SCENARIO_MONTHS = ['2026-09', '2026-10', '2026-11'];

const FIRST_MOMENT = Date.parse('2026-09-02T00:00:00Z');
const QUARTER_HOUR = 15 * MINUTE;
const CLASS_TYPES = [
  { id: 'yoga', kind: 'group' },
  { id: 'spin', kind: 'group' },
  { id: 'pt', kind: 'private' },
  { id: 'court', kind: 'space' },
] as const;

const maybe = <T>(value: fc.Arbitrary<T>): fc.Arbitrary<T | undefined> =>
  fc.option(value, { nil: undefined, freq: 3 });
const several = <T>(value: fc.Arbitrary<T>, maxLength: number): fc.Arbitrary<T[]> =>
  fc.array(value, { maxLength, size: 'max' });
const upTo = (max: number): fc.Arbitrary<number> => fc.noBias(fc.nat(max));
const iso = (instant: number): string => new Date(instant).toISOString();

const INSTRUCTORS = ['ana', 'ben', 'cho'];
const instructorId = fc.constantFrom(...INSTRUCTORS);
const month = fc.constantFrom(...SCENARIO_MONTHS);
const moment = upTo(88 * 96).map((quarters) => FIRST_MOMENT + quarters * QUARTER_HOUR);
const pct = upTo(10_000).map((basisPoints) => basisPoints / 100);

function arbitraryTerms(kind: PayRuleKind): fc.Arbitrary<PayRuleTerms> {
  const values: Record<PayRuleField, fc.Arbitrary<unknown>> = {
    amount: upTo(100_000),
    pct,
    threshold: upTo(kind === 'excessSales' ? 500_000 : 2),
    maxHeads: fc.integer({ min: 3, max: 5 }),
    classTypeIds: fc.subarray(['yoga', 'spin', 'pt'], { minLength: 1 }),
    minHeads: fc.integer({ min: 1, max: 3 }),
    countNoShows: fc.boolean(),
    aboveNetSales: upTo(500_000),
    role: fc.constant('assistant'),
    minAmount: upTo(100_000),
    maxAmount: fc.integer({ min: 100_000, max: 200_000 }),
    saleKind: fc.constantFrom(...SALE_KINDS),
    salesOf: fc.subarray(INSTRUCTORS, { minLength: 1 }),
  };
  const { required, optional } = fieldsOf(kind);
  const fields = fc.record(
    Object.fromEntries([...required, ...optional].map((field) => [field, values[field]])),
    { requiredKeys: [...required] },
  );
  return fc.tuple(fields, upTo(70), maybe(upTo(60))).map(([chosen, offset, length]) => {
    const first = addDays('2026-08-01', offset);
    const last = length === undefined ? undefined : addDays(first, length);
    return judgesWholeMonth(kind)
      ? { ...chosen, kind, startsOn: firstDayOf(monthOf(first)), endsOn: last && lastDayOf(monthOf(last)) }
      : { ...chosen, kind, startsOn: first, endsOn: last };
  });
}

export const ruleTerms: fc.Arbitrary<PayRuleTerms> = fc.constantFrom(...PAY_RULE_KINDS).chain(arbitraryTerms);

const withholding = fc.oneof<fc.Arbitrary<Withholding>[]>(
  fc.constant({ kind: 'none' }),
  fc.constant({ kind: 'koreanFreelancer' }),
  pct.map((share) => ({ kind: 'percent', pct: share })),
);

const shares = fc
  .tuple(fc.shuffledSubarray(INSTRUCTORS, { minLength: 2 }), fc.integer({ min: 1, max: 4999 }))
  .map(([ids, each]) =>
    ids.map((id, index) => ({
      instructorId: id,
      pct: (index === 0 ? 10_000 - each * (ids.length - 1) : each) / 100,
    })),
  );

const payment = {
  at: moment,
  amount: upTo(600_000),
  refunds: several(fc.record({ at: moment, share: fc.integer({ min: 1, max: 50 }) }), 2),
};

const purchase = fc.record({
  first: fc.record(payment),
  later: fc.array(fc.record(payment), { maxLength: 1 }),
  instructorId: maybe(instructorId),
  credits: fc.option(shares, { nil: undefined, freq: 2 }),
  renewal: fc.boolean(),
  sessions: maybe(fc.integer({ min: 1, max: 30 })),
});

const session = fc.record({
  at: moment,
  minutes: fc.integer({ min: 10, max: 150 }),
  classTypeId: fc.constantFrom(...CLASS_TYPES.map(({ id }) => id)),
  instructorId: maybe(instructorId),
  assistantIds: fc.subarray(INSTRUCTORS),
  cancelled: upTo(7).map((roll) => roll === 0),
  bookings: fc.uniqueArray(
    fc.record({
      memberId: upTo(9).map((index) => `m${index}`),
      status: fc.constantFrom('attended', ...BOOKING_STATUSES),
      paymentId: upTo(7).map((index) => `p${index}`),
    }),
    { maxLength: 6, selector: ({ memberId }) => memberId },
  ),
});

interface Paid {
  at: number;
  amount: number;
  refunds: { at: number; share: number }[];
}

const withRefunds = (
  id: string,
  { at, amount, refunds }: Paid,
  about: Partial<CasePayment>,
): CasePayment[] => [
  { ...about, id, type: 'purchase', status: 'paid', amount, paidAt: iso(at) },
  ...refunds.map((refund, position): CasePayment => ({
    id: `${id}r${position}`,
    type: 'refund',
    status: 'paid',
    refundOf: id,
    amount: Math.floor((amount * refund.share) / 100),
    paidAt: iso(Math.max(at, refund.at)),
  })),
];

/** Three months of a small studio, with every kind of rule, booking, sale and refund. */
export const scenarios: fc.Arbitrary<Scenario> = fc
  .record({
    timeZone: fc.constantFrom('Asia/Seoul', 'America/Los_Angeles', 'UTC'),
    now: fc.oneof(fc.constant(Date.parse('2026-12-05T00:00:00Z')), moment),
    withholdings: fc.tuple(withholding, withholding, withholding),
    rules: several(fc.tuple(instructorId, ruleTerms), 24),
    purchases: several(purchase, 12),
    sessions: several(session, 30),
    adjustments: several(fc.record({ instructorId, month, amount: fc.integer({ min: -3e5, max: 1e5 }) }), 3),
    expenses: several(fc.record({ month, amount: upTo(100_000) }), 3),
  })
  .map(({ timeZone, now, withholdings, rules, purchases, sessions, adjustments, expenses }) => ({
    timeZone,
    now: iso(now),
    instructors: INSTRUCTORS.map((id, index) => ({ id, withholding: withholdings[index] })),
    classTypes: [...CLASS_TYPES],
    rules: rules.map(([owner, terms], index) => ({ ...terms, id: `r${index}`, instructorId: owner })),
    sessions: sessions.map(({ at, minutes, ...rest }, index): CaseSession => ({
      ...rest,
      id: `s${index}`,
      assistantIds: rest.assistantIds.filter((id) => id !== rest.instructorId),
      startsAt: iso(at),
      endsAt: iso(at + minutes * MINUTE),
    })),
    payments: purchases.flatMap(({ first, later, ...sale }, index) => [
      ...withRefunds(`p${index}`, first, { ...sale, price: totalOf([first, ...later]) }),
      ...later.flatMap((part) =>
        withRefunds(
          `p${index}later`,
          { ...part, at: Math.max(first.at, part.at) },
          { paymentOf: `p${index}` },
        ),
      ),
    ]),
    adjustments,
    expenses,
  }));
