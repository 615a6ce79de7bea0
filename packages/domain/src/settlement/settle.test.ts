import { describe, expect, test } from 'vitest';
import { classOutcomes } from './leftOut';
import { reviewMonth } from './review';
import { settleMonth } from './settle';
import { inputsOf } from './testing/cases';

const studio = ({ rules = [], sessions = [], ...rest }) => ({
  timeZone: 'UTC',
  now: '2027-01-01T00:00:00Z',
  instructors: [{ id: 'ana' }, { id: 'ben' }],
  classTypes: [
    { id: 'yoga', kind: 'group' },
    { id: 'spin', kind: 'group' },
    { id: 'pt', kind: 'private' },
    { id: 'court', kind: 'space' },
  ],
  rules: rules.map((rule, index) => ({
    id: `r${index}`,
    instructorId: 'ana',
    startsOn: '2026-01-01',
    ...rule,
  })),
  sessions: sessions.map(({ statuses = ['attended'], ...session }, index) => ({
    id: `s${index}`,
    classTypeId: 'yoga',
    instructorId: 'ana',
    startsAt: '2026-09-10T10:00:00Z',
    endsAt: '2026-09-10T11:00:00Z',
    cancelled: false,
    bookings: statuses.map((status, member) => ({ memberId: `m${member}`, status })),
    ...session,
  })),
  payments: [],
  adjustments: [],
  expenses: [],
  ...rest,
});
const sale = (id, amount, day, instructorId = 'ana') => ({
  id,
  type: 'purchase',
  status: 'paid',
  amount,
  paidAt: `${day}T10:00:00Z`,
  instructorId,
});
const refund = (refundOf, amount, day) => ({
  ...sale(`${refundOf}back`, amount, day),
  type: 'refund',
  refundOf,
});
const anas = (parts, month = '2026-09') => settleMonth(inputsOf(studio(parts), month)).statements[0];

describe('a booking that nobody checked in', () => {
  const parts = {
    rules: [
      { kind: 'perPrivateClass', amount: 1000 },
      { kind: 'perAttendee', amount: 1, countNoShows: true },
    ],
    sessions: [{ classTypeId: 'pt', statuses: ['reserved'] }],
  };

  test('is a no-show from 15 minutes after the end', () => {
    expect(anas({ ...parts, now: '2026-09-10T11:14:59Z' }).payout.total).toBe(0);
    expect(anas({ ...parts, now: '2026-09-10T11:15:00Z' }).payout.total).toBe(1001);
  });
});

describe('a net sales condition', () => {
  test('holds back any kind of rule, and says how far there is to go', () => {
    const { lines } = anas({
      rules: [
        { kind: 'base', amount: 500, aboveNetSales: 1000 },
        { kind: 'excessClass', amount: 7, threshold: 3, aboveNetSales: 999 },
      ],
      sessions: [{}],
      payments: [sale('a', 1000, '2026-09-01')],
    });
    expect(lines).toMatchObject([
      { quantity: 30, amount: 0, conditionMet: false, thresholds: [{ measure: 'netSales', toGo: 1 }] },
      {
        conditionMet: true,
        thresholds: [
          { measure: 'classes', current: 1, toGo: 3 },
          { measure: 'netSales', toGo: 0 },
        ],
      },
    ]);
  });

  test("is judged in the sale's month when a refund takes commission back", () => {
    const { lines } = anas(
      {
        rules: [{ kind: 'salesPct', pct: 10, aboveNetSales: 500 }],
        payments: [sale('a', 1000, '2026-03-01'), refund('a', 400, '2026-10-01')],
      },
      '2026-10',
    );
    expect(lines.map(({ type, amount }) => [type, amount])).toEqual([
      ['rule', 0],
      ['refund', -40],
    ]);
  });
});

describe('an adjustment that names a sale', () => {
  const scenario = studio({
    rules: [{ kind: 'salesPct', pct: 10 }],
    payments: [sale('a', 1000, '2026-09-01'), refund('a', 250, '2026-11-05')],
    adjustments: [
      { instructorId: 'ana', month: '2026-10', amount: -100, paymentId: 'a' },
      { instructorId: 'ben', month: '2026-10', amount: 100, paymentId: 'a' },
    ],
  });
  const totals = (inputs) => settleMonth(inputs).statements.map(({ payout }) => payout.total);

  test('is reversed in proportion, so the refund falls on the right instructor', () => {
    expect(totals(inputsOf(scenario, '2026-11'))).toEqual([0, -25]);
  });

  test('is not reversed by a refund made before it', () => {
    const inputs = inputsOf(scenario, '2026-11');
    const adjustments = inputs.adjustments.map((entry) => ({ ...entry, createdAt: inputs.now }));
    expect(totals({ ...inputs, adjustments })).toEqual([-25, 0]);
  });
});

describe('a class that is left out', () => {
  const perClass = { kind: 'perGroupClass', amount: 1 };

  test.each([
    ['space', [perClass], { classTypeId: 'court' }],
    ['cancelled', [perClass], { cancelled: true }],
    ['notEnded', [perClass], { endsAt: '2027-02-01T00:00:00Z' }],
    ['noAttendance', [perClass], { classTypeId: 'pt', statuses: ['cancelled'] }],
    ['otherKind', [perClass], { classTypeId: 'pt' }],
    ['otherClassType', [{ ...perClass, classTypeIds: ['spin'] }], {}],
    ['notInForce', [{ ...perClass, startsOn: '2026-09-11' }], {}],
    [
      'tooFewHeads',
      [
        { ...perClass, minHeads: 2 },
        { kind: 'perPrivateClass', amount: 1 },
      ],
      {},
    ],
    ['salesCondition', [{ ...perClass, aboveNetSales: 0 }], {}],
    ['coveredByBase', [{ kind: 'base', amount: 1 }], {}],
    ['noRule', [], {}],
    [null, [perClass, { ...perClass, minHeads: 6 }], {}],
    ['assisted', [{ kind: 'perHour', amount: 1 }], { instructorId: 'ben', assistantIds: ['ana'] }],
    [
      'assisted',
      [
        { kind: 'base', amount: 1 },
        { kind: 'perHour', amount: 1 },
      ],
      { instructorId: 'ben', assistantIds: ['ana'] },
    ],
    ['led', [{ kind: 'perHour', amount: 1, role: 'assistant' }], {}],
    [
      'coveredByBase',
      [
        { kind: 'base', amount: 1 },
        { kind: 'perHour', amount: 1, role: 'assistant' },
      ],
      {},
    ],
    [
      null,
      [{ kind: 'perHour', amount: 1, role: 'assistant' }],
      { instructorId: null, assistantIds: ['ana'] },
    ],
  ])('has the reason %s', (reason, rules, session) => {
    expect(classOutcomes(anas({ rules, sessions: [session] }))[0].reason).toBe(reason);
  });
});

describe('the review', () => {
  const review = (parts, context = {}) => {
    const inputs = inputsOf(studio(parts), '2026-09');
    return reviewMonth(inputs, settleMonth(inputs).statements, {
      marked: new Map(),
      lastDays: new Map(),
      previousTotals: new Map(),
      ...context,
    }).map(({ kind }) => kind);
  };
  const rules = [{ kind: 'perGroupClass', amount: 100 }];
  const bonus = [{ kind: 'excessSales', amount: 1, threshold: 1000 }];
  const uncredited = [sale('a', 1, '2026-09-01', null)];
  const markedBy = (instructorId) => ({ marked: new Map([['s0', [{ instructorId, count: 1 }]]]) });
  const debt = { adjustments: [{ instructorId: 'ana', month: '2026-09', amount: -1 }] };

  test.each([
    [[], { rules, sessions: [{}] }, { previousTotals: new Map([['ana', 80]]) }],
    [['unusualTotal'], { rules, sessions: [{}] }, { previousTotals: new Map([['ana', 200]]) }],
    [['noInstructor'], { sessions: [{ instructorId: undefined }] }, {}],
    [['unpaidClass'], { sessions: [{}] }, {}],
    [['emptyGroupClass'], { rules, sessions: [{ statuses: ['noShow'] }] }, {}],
    [['selfMarkedAttendance'], { rules, sessions: [{}] }, markedBy('ana')],
    [[], { rules, sessions: [{}] }, markedBy('ben')],
    [
      ['selfMarkedAttendance', 'unpaidClass'],
      { rules, sessions: [{ assistantIds: ['ben'] }] },
      markedBy('ben'),
    ],
    [['uncreditedSale'], { rules: bonus, payments: uncredited }, {}],
    [['uncreditedSale'], { rules: [{ ...rules[0], aboveNetSales: 5 }], payments: uncredited }, {}],
    [[], { rules: [...rules, { ...bonus[0], endsOn: '2026-08-31' }], payments: uncredited }, {}],
    [['unpaidClass'], { rules, sessions: [{ assistantIds: ['ben'] }] }, {}],
    [
      ['bonusLostToRefund'],
      {
        rules: [{ ...bonus[0], salesOf: ['ben'] }],
        payments: [sale('a', 1001, '2026-09-01', 'ben'), refund('a', 1, '2026-09-02')],
      },
      {},
    ],
    [
      ['bonusLostToRefund'],
      { rules: bonus, payments: [sale('a', 1001, '2026-09-01'), refund('a', 1, '2026-09-02')] },
      {},
    ],
    [[], { rules: bonus, payments: [sale('a', 1000, '2026-09-01'), refund('a', 1, '2026-09-02')] }, {}],
    [['negativeTotal'], debt, {}],
    [['leaverDebt'], debt, { lastDays: new Map([['ana', '2026-09-30']]) }],
  ])('finds %j', (kinds, parts, context) => {
    expect(review(parts, context)).toEqual(kinds);
  });
});
