import { addMonths, firstDayOf, monthOf } from '@facility/domain/calendar';
import type { Day, Month } from '@facility/domain/calendar';
import { found } from '@facility/domain/refusal';
import { transferPass } from '../features/passes/transferPass';
import { quoteRefund } from '../features/refunds/quoteRefund';
import { refundPass } from '../features/refunds/refundPass';
import { sellPass } from '../features/sales/sellPass';
import { addAdjustment } from '../features/settlement/adjustments';
import { reading } from '../features/settlement/books';
import { addExpense } from '../features/settlement/expenses';
import { lockMonth } from '../features/settlement/lockMonth';
import { markPaid } from '../features/settlement/markPaid';
import { readOverview } from '../features/settlement/readMonth';
import { editPayRules } from '../features/staff/payRules/editRules';
import { listPayRules } from '../records/pay/ruleRepository';
import { enrol, sell } from './regulars';
import type { Studio } from './setUpStudio';
import type { Stage } from './stage';

export type Chore = [day: Day, run: () => Promise<unknown>];

async function enterExpenses(stage: Stage, facilityId: string, month: Month): Promise<void> {
  await addExpense(stage, { facilityId, month }, { label: 'Rent', amount: 1_200_000 });
  await addExpense(
    stage,
    { facilityId, month },
    { label: 'Utilities', amount: 180_000 + Math.floor(stage.random() * 60) * 1000 },
  );
}

async function lockAndPay(stage: Stage, { owner }: Studio, month: Month, day: Day): Promise<void> {
  const key = { facilityId: owner.facility.id, month };
  const { fingerprint, instructors } = await reading(stage, key, (view) =>
    readOverview(view, month, stage.words),
  );
  await lockMonth(stage, { ...key, userId: owner.userId, fingerprint: found(fingerprint, 'statement') });
  for (const { instructorId } of instructors)
    await markPaid(stage, { ...key, instructorId }, day, owner.userId);
}

async function giveRaise(stage: Stage, { owner, instructors }: Studio, startsOn: Day): Promise<void> {
  const rules = await listPayRules(stage.database.db, owner.facility.id, instructors.hana);
  await editPayRules(stage, owner, instructors.hana, {
    type: 'change',
    ruleIds: rules.filter(({ kind }) => kind === 'perGroupClass').map(({ id }) => id),
    rules: [{ kind: 'perGroupClass', amount: 22_000, startsOn }],
  });
}

/** A sale that two instructors share, with most of its price still owed. */
async function takeDeposit(
  stage: Stage,
  { owner, passes, instructors }: Studio,
  memberId: string,
): Promise<void> {
  await sellPass(stage, owner, {
    memberId,
    passTypeId: passes.training.id,
    price: passes.training.price,
    amount: 300_000,
    method: 'cash',
    credits: [
      { instructorId: instructors.theo, pct: 70 },
      { instructorId: instructors.hana, pct: 30 },
    ],
  });
}

/** What the owner does at the desk and at each month's end. Last month is left ready to lock. */
export function choresOf(stage: Stage, studio: Studio, monthsBack: number): Chore[] {
  const { owner, passes, instructors } = studio;
  const facilityId = owner.facility.id;
  const month = (back: number): Month => addMonths(monthOf(stage.today), -back);
  const visitor = async (name: string, number: number): Promise<string> => {
    const person = { name, contact: `visitor${number}@example.com`, kioskPhone: `010-0000-300${number}` };
    return (await enrol(stage, studio, { ...person, role: 'member' })).memberId;
  };
  let toRefund = '';
  let toTransfer = '';

  const monthly = Array.from({ length: monthsBack + 1 }, (_, back): Chore[] => {
    const payday = `${month(back - 1)}-10`;
    const lock: Chore = [payday, () => lockAndPay(stage, studio, month(back), payday)];
    return [
      [firstDayOf(month(back)), () => enterExpenses(stage, facilityId, month(back))],
      ...(back >= 2 ? [lock] : []),
    ];
  });
  return [
    ...monthly.flat(),
    [`${month(2)}-16`, () => giveRaise(stage, studio, `${month(2)}-16`)],
    [
      `${month(2)}-20`,
      async () =>
        (toRefund = await sell(
          stage,
          studio,
          await visitor('Remy Sample', 1),
          passes.training,
          instructors.theo,
        )),
    ],
    [
      `${month(1)}-05`,
      async () =>
        (toTransfer = await sell(stage, studio, await visitor('Tess Sample', 2), passes.tenClasses, null)),
    ],
    [
      `${month(1)}-12`,
      async () => transferPass(stage, owner, toTransfer, { memberId: await visitor('Ravi Sample', 3) }),
    ],
    [
      `${month(1)}-21`,
      () =>
        addAdjustment(
          stage,
          { facilityId, month: month(1), instructorId: instructors.jun },
          { amount: 80_000, reason: 'Weekend workshop' },
          owner.userId,
        ),
    ],
    [`${month(1)}-26`, async () => takeDeposit(stage, studio, await visitor('Dara Sample', 4))],
    [
      firstDayOf(month(0)),
      async () => {
        const { suggested: amount } = await quoteRefund(stage, owner, toRefund);
        await refundPass(stage, owner, toRefund, {
          amount,
          endsPass: true,
          reason: 'Moving away',
        });
      },
    ],
  ];
}
