import type { Day } from '@facility/domain/calendar';
import { sum } from '@facility/domain/money';
import { PAYMENT_METHODS } from '@facility/domain/vocabulary';
import { dayAt, spanOfDays } from '@facility/domain/zones';
import { z } from 'zod';
import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { day } from '../../http/fields';
import { listTakings } from './tillRepository';
import type { Takings } from './tillRepository';

const figures = z.object({
  sales: z.int(),
  balances: z.int().describe('Later payments of what was owed on a sale.'),
  refunds: z.int(),
  net: z.int().describe('Sales and balances, less refunds.'),
});
const byMethod = figures.extend({ methods: z.array(figures.extend({ method: z.enum(PAYMENT_METHODS) })) });

export const tillView = byMethod.extend({
  day,
  people: z
    .array(byMethod.extend({ name: z.string().nullable(), isYou: z.boolean() }))
    .describe('Who took it, the most first. Payments in the app are nobody’s.'),
});

function addUp(rows: Takings[]): z.infer<typeof figures> {
  const total = (figure: 'sales' | 'balances' | 'refunds'): number => sum(rows.map((row) => row[figure]));
  const [sales, balances, refunds] = [total('sales'), total('balances'), total('refunds')];
  return { sales, balances, refunds, net: sales + balances - refunds };
}

const splitByMethod = (rows: Takings[]): z.infer<typeof byMethod> => ({
  ...addUp(rows),
  methods: PAYMENT_METHODS.flatMap((method) => {
    const paid = rows.filter((row) => row.method === method);
    return paid.length > 0 ? { method, ...addUp(paid) } : [];
  }),
});

export async function readTill(
  { database: { db }, clock }: Context,
  { facility, userId }: StaffActor,
  chosen: Day = dayAt(clock.now(), facility.timeZone),
): Promise<z.infer<typeof tillView>> {
  const rows = await listTakings(db, facility.id, spanOfDays(chosen, chosen, facility.timeZone));
  const names = new Map(rows.filter(({ takerId }) => takerId).map((row) => [row.takerId, row.takerName]));
  const people = [...names].map(([id, name]) => ({
    name: name || null,
    isYou: id === userId,
    ...splitByMethod(rows.filter(({ takerId }) => takerId === id)),
  }));
  return { day: chosen, ...splitByMethod(rows), people: people.sort((a, b) => b.net - a.net) };
}
