// The one in-app payment that is under way. It belongs to no screen, so that it outlives Back, a reload and a restart.
import { onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { create } from 'zustand';
import { onSignOut } from '../session/store';
import { deviceValue, isRecord, isString } from '../storage/deviceValue';
import { askUntilAnswered } from './askUntilAnswered';
import type { Goods, Receipt } from './checkout';
import { api, dataOf } from './client';
import { fieldOf, hasCode, isKeyTaken, isRefusal, messageOf, offlineError } from './errors';
import { RETURN_TO, showPayPage } from './payPage';
import { queryClient } from './queryClient';
import type { Body, Reply } from './types';
import { newKey } from './unanswered';

interface Sent {
  key: string;
  /** Of the pass, or of the ticket's class. */
  name: string;
  facilityId: string;
  goods: string;
}

type Outcome =
  | { status: 'sending' | 'unknown' }
  | { status: 'onPage'; payUrl: string }
  | { status: 'paid'; receipt: Receipt }
  | { status: 'failed'; message: string };

export type Payment = Sent & Outcome;

/** A request that the server has not seen may still be on its way. */
const ASKS_BEFORE_NOT_MADE = 3;

const unfinished = deviceValue(
  'payment.unfinished',
  (stored): stored is Sent =>
    isRecord(stored) && [stored.key, stored.name, stored.facilityId, stored.goods].every(isString),
);

/** An ended payment stays until the user has seen how it ended. */
export const usePayment = create<Payment | null>(() => {
  const sent = unfinished.read();
  return sent ? { ...sent, status: 'unknown' } : null;
});

/** Of a payment that the server never saw. The next one takes it, so that only one of the two can ever be made. */
let unusedKey: string | undefined;

export const isUnfinished = (payment: Payment | null): boolean =>
  payment !== null && payment.status !== 'paid' && payment.status !== 'failed';

const textOf = ({ passTypeId, slot }: Goods): string => JSON.stringify({ passTypeId, slot });

export const isFor = (payment: Payment | null, goods: Goods): boolean => payment?.goods === textOf(goods);

export function forgetEndedPayment(): void {
  if (!isUnfinished(usePayment.getState())) usePayment.setState(null, true);
}

onSignOut(() => {
  unfinished.clear();
  usePayment.setState(null, true);
});

/** False once the user has signed out. */
const isCurrent = ({ key }: Sent): boolean => usePayment.getState()?.key === key;

function end(sent: Sent, outcome: Outcome): void {
  if (!isCurrent(sent)) return;
  unfinished.clear();
  usePayment.setState({ ...sent, ...outcome }, true);
  void queryClient.invalidateQueries();
}

/** Opens the provider's page, if the payment waits on one. */
export async function openPayPage(): Promise<void> {
  const payment = usePayment.getState();
  if (payment?.status === 'onPage') await showPayPage(payment.payUrl);
}

function keepWaiting(sent: Sent, payUrl: string | undefined): void {
  if (!isCurrent(sent) || !isUnfinished(usePayment.getState())) return;
  const isWebPage = payUrl !== undefined && /^https?:\/\//i.test(payUrl);
  usePayment.setState(
    isWebPage ? { ...sent, status: 'onPage', payUrl } : { ...sent, status: 'unknown' },
    true,
  );
}

function endAs(sent: Sent, { receipt, failure }: Reply<'/checkout'>): void {
  if (receipt) return end(sent, { status: 'paid', receipt });
  if (!failure) unusedKey = sent.key;
  end(sent, { status: 'failed', message: failure?.message ?? t('payment.notMade') });
}

const stopAsking = (): Promise<void> => queryClient.cancelQueries({ queryKey: ['payment'] });

/** Only asks. Sending the order again would be a new attempt at a payment that had failed. */
async function findOut(sent: Sent, { opensPage = false } = {}): Promise<void> {
  if (!isCurrent(sent) || usePayment.getState()?.status !== 'onPage') {
    usePayment.setState({ ...sent, status: 'unknown' }, true);
  }
  let misses = 0;
  let shouldOpen = opensPage;
  const found = await askUntilAnswered(['payment', sent.key], async (): Promise<Reply<'/checkout'>> => {
    const answer = await dataOf(api.GET('/checkout', { params: { query: { key: sent.key } } }));
    if (answer.status === 'notMade') misses += 1;
    const mayChange =
      answer.status === 'notMade' ? misses < ASKS_BEFORE_NOT_MADE : answer.status === 'pending';
    if (!mayChange) return answer;
    keepWaiting(sent, answer.payUrl);
    if (shouldOpen && answer.payUrl) {
      shouldOpen = false;
      // If it does not open, the screen's button does, or says why not.
      await openPayPage();
    }
    throw new Error(answer.status);
  });
  if (found) endAs(sent, found);
}

/** Asks at once, for when the buyer is back from the provider's page. */
export function askAboutPage(): void {
  if (usePayment.getState()?.status === 'onPage') void stopAsking().then(resumePayment);
}

/** False if it could not be given up, as when it had been paid after all. */
export async function giveUpPayment(): Promise<boolean> {
  const payment = usePayment.getState();
  if (payment?.status !== 'onPage') return false;
  const answer = await dataOf(api.POST('/checkout/give-up', { body: { key: payment.key } }));
  if (answer.status === 'pending') return false;
  await stopAsking();
  endAs(payment, answer);
  const gaveUp = !answer.receipt && answer.failure?.code !== 'paymentInDoubt';
  if (gaveUp) forgetEndedPayment();
  return gaveUp;
}

/** Takes up a payment from before a restart, or from another browser tab. */
export function resumePayment(): void {
  const sent = unfinished.read();
  if (sent && usePayment.getState()?.status !== 'sending') void findOut(sent);
}

/**
 * Pays, unless another payment is unfinished. `usePayment` tells how it ends. It throws only what the form
 * shows itself: being offline, or a refusal of one of its fields.
 */
export async function pay(order: Body<'/checkout'>, about: Pick<Sent, 'name' | 'facilityId'>): Promise<void> {
  resumePayment();
  if (isUnfinished(usePayment.getState())) return;
  forgetEndedPayment();
  if (!onlineManager.isOnline()) throw offlineError();

  const sent = { key: unusedKey ?? newKey(), ...about, goods: textOf(order) };
  unusedKey = undefined;
  unfinished.write(sent);
  usePayment.setState({ ...sent, status: 'sending' }, true);
  try {
    const headers = { 'idempotency-key': sent.key };
    const body = { ...order, returnTo: RETURN_TO };
    end(sent, { status: 'paid', receipt: await dataOf(api.POST('/checkout', { body, headers })) });
  } catch (error) {
    if (!isCurrent(sent)) return;
    const isUndecided = !isRefusal(error) || isKeyTaken(error) || hasCode(error, 'payOnPage');
    if (isUndecided) return void findOut(sent, { opensPage: true });
    end(sent, { status: 'failed', message: messageOf(error) });
    if (!fieldOf(error)) return;
    forgetEndedPayment();
    throw error;
  }
}
