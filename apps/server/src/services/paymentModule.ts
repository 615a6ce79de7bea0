import { resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { StartupError } from '../startupError';
import type { PaymentService } from './paymentService';

const METHODS = ['purchase', 'refund', 'lookup'] as const;

/** Loads the operator's own `PaymentService`: the default export of a JavaScript file. */
export async function loadPaymentModule(file: string): Promise<PaymentService> {
  const loaded = (await import(pathToFileURL(resolve(file)).href).catch((error: Error) => {
    throw new StartupError(`PAYMENT_MODULE could not be loaded: ${error.message}`);
  })) as { default?: Partial<PaymentService> };
  const missing = METHODS.filter((method) => typeof loaded.default?.[method] !== 'function');
  if (missing.length > 0) {
    throw new StartupError(`PAYMENT_MODULE’s default export has no function named ${missing.join(' or ')}.`);
  }
  return loaded.default as PaymentService;
}
