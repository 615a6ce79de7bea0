import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { z } from 'zod';
import { StartupError } from '../startupError';
import { outcomeWithin, UNKNOWN_OUTCOME } from './paymentService';
import type { PaymentResult, PaymentService } from './paymentService';

const METHODS = ['purchase', 'refund', 'lookup'] as const;

/** `fetch` quotes an address that it refuses, password and all. */
const SIGN_IN_OF_ADDRESS = /\/\/\S*@/g;

const optional = <Value>(shape: z.ZodType<Value>) => shape.nullish().transform((given) => given ?? undefined);

const plainResult = z.object({
  status: z.enum(['paid', 'failed', 'pending']),
  providerRef: z
    .unknown()
    .optional()
    .transform((given) => String(given ?? '')),
});

// A field is read only beside the status that it belongs to: a module may hand on all that its provider said.
const paid = plainResult.extend({
  status: z.literal('paid'),
  charged: optional(
    z.object({ reference: z.string(), amount: z.int().positive(), currency: z.string().toUpperCase() }),
  ),
});
const failed = plainResult.extend({ status: z.literal('failed') });
const pending = plainResult.extend({ status: z.literal('pending') });

// The app opens it, so `javascript:` or another app's address must never get through.
const onPage = pending.extend({ payUrl: optional(z.url({ protocol: /^https?$/ })) });

const result = z.discriminatedUnion('status', [paid, failed, pending]);
const purchaseResult = z.discriminatedUnion('status', [paid, failed, onPage]);

const FAULTS: Partial<Record<PropertyKey, string>> = {
  payUrl: 'a payUrl that is not an http or https address',
  charged: 'a charged that lacks its reference, amount in minor units or currency',
};

export interface ModuleOptions {
  timeoutMs: number;
  /** Told why a call gave no usable answer, which the buyer is never shown. */
  onTrouble?: (sentence: string) => void;
}

/** An answer outside the contract may hide money that moved, so it throws, and counts as an unknown outcome. */
function guarded(service: PaymentService, { timeoutMs, onTrouble }: ModuleOptions): PaymentService {
  async function ask<Answer>(
    method: keyof PaymentService,
    shape: z.ZodType<Answer>,
    call: () => Promise<unknown>,
  ): Promise<Answer | PaymentResult> {
    let trouble = `gave no answer within ${timeoutMs} ms`;
    const outcome = await outcomeWithin(timeoutMs, async () => {
      try {
        const answer = shape.safeParse(await call());
        if (answer.success) return answer.data;
        const fault = FAULTS[answer.error.issues[0]?.path[0] ?? ''];
        trouble = `answered with ${fault ?? 'no status of paid, failed or pending'}`;
      } catch (error) {
        trouble = `threw “${String(error).replace(SIGN_IN_OF_ADDRESS, '//')}”`;
      }
      return UNKNOWN_OUTCOME;
    });
    if (outcome !== UNKNOWN_OUTCOME) return outcome;
    const sentence = `PAYMENT_MODULE’s ${method} ${trouble}.`;
    onTrouble?.(sentence);
    throw new Error(sentence);
  }

  const confirm = typeof service.confirm === 'function' ? service.confirm.bind(service) : undefined;
  return {
    purchase: (...given) => ask('purchase', purchaseResult, () => service.purchase(...given)),
    confirm: confirm && ((...given) => ask('confirm', result, () => confirm(...given))),
    refund: (...given) => ask('refund', plainResult, () => service.refund(...given)),
    lookup: (reference) => ask('lookup', result.nullable(), () => service.lookup(reference)),
  };
}

/** Loads the operator's own `PaymentService`: the default export of a JavaScript file. */
export async function loadPaymentModule(file: string, options: ModuleOptions): Promise<PaymentService> {
  const loaded = (await import(pathToFileURL(resolve(file)).href).catch((error: Error) => {
    throw new StartupError(`PAYMENT_MODULE could not be loaded: ${error.message}`);
  })) as { default?: Partial<PaymentService> };
  const missing = METHODS.filter((method) => typeof loaded.default?.[method] !== 'function');
  if (missing.length > 0) {
    throw new StartupError(`PAYMENT_MODULE’s default export has no function named ${missing.join(' or ')}.`);
  }
  return guarded(loaded.default as PaymentService, options);
}
