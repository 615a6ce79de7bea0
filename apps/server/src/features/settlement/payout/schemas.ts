import { CURRENCIES } from '@facility/domain/money';
import { TAX_KINDS } from '@facility/domain/settlement/withholding';
import { z } from 'zod';

const text = z.string();
const payee = { instructorId: text, instructorName: text };

export const bankAccountView = z.object({ bank: text, number: text, holder: text, changedOn: text });

/** Those of a locked month who have something to transfer, and are not marked as paid. */
export const transfersView = z.object({
  currency: z.enum(CURRENCIES),
  items: z.array(z.object({ ...payee, amount: z.number(), account: bankAccountView.nullable() })),
});

const pay = z.object({
  gross: z.number(),
  taxes: z.array(z.object({ kind: z.enum(TAX_KINDS), amount: z.number() })),
  payable: z.number(),
});

/** A calendar year's locked months. */
export const yearView = z.object({
  year: z.int(),
  currency: z.enum(CURRENCIES),
  /** The last of the year's months that is locked. */
  through: text.nullable(),
  total: pay,
  instructors: z.array(pay.extend({ ...payee, months: z.array(pay.extend({ month: text })) })),
});

export type BankAccountView = z.infer<typeof bankAccountView>;
export type TransfersView = z.infer<typeof transfersView>;
export type Pay = z.infer<typeof pay>;
export type YearView = z.infer<typeof yearView>;
