// Values to try every sentence with. Text is Korean, so that any Latin in a Korean sentence is the catalogue's own.
import { PAY_RULE_FIELDS, PAY_RULE_KINDS, takesField } from '../../settlement/payRule';

export class OneOf {
  choices: unknown[];
  constructor(choices: unknown[]) {
    this.choices = choices;
  }
}

const oneOf = (...choices) => new OneOf(choices);
const text = (...more) => oneOf('가람', '나래', ...more);
const count = (...more) => oneOf(7, 12, ...more);
const amount = (...more) => oneOf(30_000, 45_000, ...more);
const day = (...more) => oneOf('2026-09-15', '2026-09-18', ...more);
const month = (...more) => oneOf('2026-07', '2026-08', ...more);
const time = () => oneOf('10:00', '19:30');
const flag = () => oneOf(true, false);
const currency = () => oneOf('KRW', 'USD');
const status = (...more) => oneOf('reserved', 'attended', 'noShow', 'cancelled', ...more);
const method = () => oneOf('app', 'cash', 'card', 'bankTransfer');
const names = () =>
  oneOf(['가람'], ['나래', '다온'], ['가', '나', '다', '라'], ['가', '나', '다', '라', '마']);

const session = () => ({
  className: text(),
  day: day(),
  time: time(),
  minutes: count(),
  instructorId: text(null, 'gone'),
  capacity: count(),
  spaceName: text(null),
  assistantIds: oneOf(undefined, ['가람'], ['나래']),
});
const typedSale = () => ({ price: amount(), amount: amount(), paidOn: day(), method: method() });
const credits = () =>
  oneOf(
    [],
    [{ instructorId: text(), pct: 100 }],
    [
      { instructorId: text(), pct: count() },
      { instructorId: text(), pct: count() },
    ],
  );
const withholding = () => ({ kind: oneOf('none', 'percent', 'koreanFreelancer'), pct: count() });

const RULE_VALUES = {
  amount,
  pct: count,
  threshold: () => count(0),
  maxHeads: count,
  minHeads: count,
  minAmount: amount,
  maxAmount: amount,
  aboveNetSales: amount,
  classTypeIds: () => oneOf(['id']),
  salesOf: () => oneOf(['id']),
  countNoShows: flag,
  role: () => oneOf('assistant'),
  saleKind: () => oneOf('new', 'renewal'),
};

const fieldsOf = (kind) =>
  PAY_RULE_FIELDS.filter((field) => takesField(kind, field)).map((field) => {
    const value = RULE_VALUES[field]();
    return [field, field === 'amount' || field === 'pct' ? value : oneOf(undefined, value)];
  });

const rule = () =>
  oneOf(
    ...PAY_RULE_KINDS.map((kind) => ({
      kind,
      startsOn: day('2026-01-01'),
      endsOn: day(undefined),
      classTypeNames: names(),
      teamNames: names(),
      ...Object.fromEntries(fieldsOf(kind)),
    })),
  );

const rate = () => ({
  terms: rule(),
  measure: oneOf('heads', 'sales'),
  higherBands: oneOf([], [{ from: count(), rate: count() }]),
  classTypeNames: names(),
  teamNames: names(),
});
const rateChange = (rates) => ({ ...rates, startsOn: day(), endsOn: day(undefined) });
const earned = () => ({
  rule: rule(),
  quantity: count(90),
  limited: oneOf(undefined, undefined, { heads: count(0), atLeast: count(0), atMost: count(0) }),
});
const backPayLines = () => oneOf([], [{ type: oneOf('rule', 'refund'), amount: amount(), ...earned() }]);
const backPay = () => ({ was: backPayLines(), now: backPayLines() });
const period = () => ({ month: oneOf('2026-09', '2026-10'), currency: currency() });

const line = () => ({
  type: oneOf('rule', 'rule', 'rule', 'refund', 'teamRefund', 'adjustment', 'reversal'),
  ...earned(),
  conditionMet: flag(),
  saleMonth: month(),
  saleAmount: amount(),
  refund: { day: day(), memberName: text(null), passName: text(), saleMonth: month(null) },
  adjustment: {
    day: day(),
    amount: amount(),
    reason: text(),
    backPay: oneOf(undefined, backPay()),
    authorName: text(null, ''),
    correctsMonth: month(null),
  },
});

const step = () => ({
  code: oneOf(
    'total',
    'carriedIn',
    'carriedOut',
    'gross',
    'payable',
    'advanceIn',
    'advanceOut',
    'toTransfer',
    'tax',
    'advance',
  ),
  amount: oneOf(5, -5),
  advance: { paidOn: day() },
  tax: { kind: oneOf('withholding', 'incomeTax', 'localIncomeTax'), pct: count(), base: amount() },
});

const each = (make, list) => Object.fromEntries(list.split(' ').map((name) => [name, make()]));

/** What a sentence that takes one object is given, by the names of its values. */
export const NAMED_VALUES = {
  ...session(),
  ...each(
    text,
    'name passName facilityName title text example heading cause question reference code appUrl stopUrl whole',
  ),
  ...each(
    count,
    'limit row seats bookings total least most megabytes megapixels kilobytes number more count',
  ),
  ...each(() => count(0), 'hours decimals sessions'),
  ...each(day, 'first last today startsOn endsOn lastDay opensOn dayFirst monthFirst'),
  ...each(flag, 'inclusive late extendsPasses'),
  ...{
    from: session(),
    to: session(),
    days: count(-3),
    seconds: oneOf(30, 600, 9000),
    endTime: oneOf('20:00', '20:20'),
  },
  ...{ amount: amount(0), price: amount(), currency: currency(), wanted: currency(), month: month() },
  ...{
    names: names(),
    lines: names(),
    choices: names(),
    country: oneOf('KR', 'US', null),
    otherHolder: text(undefined),
  },
  ...{
    was: status(),
    is: status(),
    renewal: oneOf(true, false, null),
    valid: oneOf(undefined, { startsOn: day(), endsOn: day() }),
  },
  kind: oneOf('phone', 'email'),
  role: oneOf('instructor', 'manager'),
  holder: oneOf('member', 'levels'),
  unit: oneOf('sessions', 'days'),
  thing: oneOf('class type', 'level'),
  field: oneOf('name', 'notes'),
  type: oneOf('string', 'array', 'number'),
  state: oneOf('refunded', 'transferred', 'changed', 'voided'),
  method: oneOf('last4', 'qr', 'staff'),
  origin: oneOf('app', 'carriedOver', 'transfer', 'change'),
};

const causes = oneOf(
  'member',
  'declined',
  'removed',
  'sessionCancelled',
  'notCovered',
  'leftBehind',
  'passEnded',
  'passFrozen',
  'passShortened',
  'merged',
);

/** The arguments of sentences that take something else, by the start of their path. The first that matches counts. */
export const OTHER_ARGUMENTS: Record<string, unknown[]> = {
  'refusals.unknownCountry': [{ country: text() }],
  'refusals.ruleField': [{ field: oneOf(...Object.keys(RULE_VALUES)), least: count(), most: count() }],
  'activity.booking.cancelled': [{ ...session(), cause: causes, was: status(undefined) }],
  'activity.sale.corrected': [{ passName: text(), currency: currency(), from: typedSale(), to: typedSale() }],
  'activity.sale.credited': [{ passName: text(), from: credits(), to: credits() }],
  'activity.sale.ownCredit': [{ passName: text(), from: count(), to: count() }],
  'activity.pay.ratesChanged': [
    {
      currency: currency(),
      changes: [
        oneOf(
          rateChange({ before: rate() }),
          rateChange({ after: rate() }),
          rateChange({ before: rate(), after: rate() }),
        ),
      ],
    },
  ],
  'activity.pay.lastDaySet': [{ lastDay: day(null), backOn: day(undefined) }],
  'activity.pay.withholdingSet': [{ from: withholding(), to: withholding() }],
  withReason: [text(), text()],
  'pay.lineWords': [line(), period()],
  'pay.backPayWorking': [backPay(), period()],
  'pay.stepWords': [step(), currency()],
  'pay.formatDuration': [count(60, 120, 90)],
  'pay.': [text(null)],
  'payRules.bandedSentence': [rate(), currency(), names(), names()],
  'payRules.rateSentence': [rate(), currency()],
  'payRules.ruleSentence': [rule(), currency()],
  'payRules.withholdingSentence': [withholding()],
  'mileage.': [text()],
  'files.shares': [[{ instructorName: text(), pct: count() }]],
  'files.refund': [month(null)],
  'files.pdf.heading': [month()],
  'files.': [text(), month(), text()],
};
