import { CURRENCIES, MAX_AMOUNT } from '@facility/domain/money';
import { checkPaymentContract } from '../services/paymentContract';
import { loadPaymentModule } from '../services/paymentModule';
import { StartupError } from '../startupError';
import { waitForBuyer } from './checkingBuyer';
import type { Environment } from './environment';

export async function checkPayments(
  { PAYMENT_MODULE, PAYMENT_TIMEOUT_MS }: Environment,
  typedAmount: string,
  typedCurrency: string,
): Promise<string> {
  const amount = Number(typedAmount);
  const currency = CURRENCIES.find((code) => code === typedCurrency.toUpperCase());
  if (!PAYMENT_MODULE) throw new StartupError('Set PAYMENT_MODULE to the file to check.');
  if (!/^\d+$/.test(typedAmount) || amount < 2 || amount > MAX_AMOUNT) {
    throw new StartupError('Give the amount in minor units, as digits alone, such as 1000. The least is 2.');
  }
  if (!currency) throw new StartupError(`The currency must be one of ${CURRENCIES.join(', ')}.`);

  const service = await loadPaymentModule(PAYMENT_MODULE, { timeoutMs: PAYMENT_TIMEOUT_MS });
  const buyer = await waitForBuyer();
  const clauses = await checkPaymentContract(service, amount, currency, PAYMENT_TIMEOUT_MS, buyer)
    .catch(({ message }: Error) => {
      throw new StartupError(message);
    })
    .finally(buyer.close);
  for (const { promise, kept } of clauses) console.log(`${kept ? 'ok    ' : 'FAILED'}  ${promise}`);
  if (clauses.some(({ kept }) => !kept)) throw new StartupError('The module breaks the contract.');
  return 'The module keeps the contract.';
}
