// The one in-app payment that is under way. It belongs to no screen, so that it outlives Back, a reload and a restart.
import { onlineManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { create } from 'zustand';
import { onSignOut } from '../session/store';
import { deviceValue, isRecord, isString } from '../storage/deviceValue';
import { askUntilAnswered } from './askUntilAnswered';
import type { Goods, Receipt } from './checkout';
import { api, dataOf } from './client';
import { fieldOf, isKeyTaken, isRefusal, messageOf, offlineError } from './errors';
import { queryClient } from './queryClient';
import type { Body, Reply } from './types';
import { newKey } from './unanswered';

interface Sent {
  key: string;
  /** Of the pass, or of the ticket's class. */
  name: string;
  goods: string;
}

type Outcome =
  | { status: 'sending' | 'unknown' }
  | { status: 'paid'; receipt: Receipt }
  | { status: 'failed'; message: string };

export type Payment = Sent & Outcome;

/** A request that the server has not seen may still be on its way. */
const ASKS_BEFORE_NOT_MADE = 3;

const unfinished = deviceValue(
  'payment.unfinished',
  (stored): stored is Sent => isRecord(stored) && [stored.key, stored.name, stored.goods].every(isString),
);

/** An ended payment stays until the user has seen how it ended. */
export const usePayment = create<Payment | null>(() => {
  const sent = unfinished.read();
  return sent ? { ...sent, status: 'unknown' } : null;
});

/** Of a payment that the server never saw. The next one takes it, so that only one of the two can ever be made. */
let unusedKey: string | undefined;

export const isUnfinished = (payment: Payment | null): boolean =>
  payment?.status === 'sending' || payment?.status === 'unknown';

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

/** Only asks. Sending the order again would be a new attempt at a payment that had failed. */
async function findOut(sent: Sent): Promise<void> {
  usePayment.setState({ ...sent, status: 'unknown' }, true);
  let misses = 0;
  const found = await askUntilAnswered(['payment', sent.key], async (): Promise<Reply<'/checkout'>> => {
    const answer = await dataOf(api.GET('/checkout', { params: { query: { key: sent.key } } }));
    if (answer.status === 'notMade') misses += 1;
    const mayChange =
      answer.status === 'notMade' ? misses < ASKS_BEFORE_NOT_MADE : answer.status === 'pending';
    if (mayChange) throw new Error(answer.status);
    return answer;
  });
  if (!found) return;
  if (found.receipt) return end(sent, { status: 'paid', receipt: found.receipt });
  if (!found.failure) unusedKey = sent.key;
  end(sent, { status: 'failed', message: found.failure?.message ?? t('payment.notMade') });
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
export async function pay(order: Body<'/checkout'>, name: string): Promise<void> {
  resumePayment();
  if (isUnfinished(usePayment.getState())) return;
  forgetEndedPayment();
  if (!onlineManager.isOnline()) throw offlineError();

  const sent = { key: unusedKey ?? newKey(), name, goods: textOf(order) };
  unusedKey = undefined;
  unfinished.write(sent);
  usePayment.setState({ ...sent, status: 'sending' }, true);
  try {
    const headers = { 'idempotency-key': sent.key };
    end(sent, { status: 'paid', receipt: await dataOf(api.POST('/checkout', { body: order, headers })) });
  } catch (error) {
    if (!isCurrent(sent)) return;
    if (!isRefusal(error) || isKeyTaken(error)) return void findOut(sent);
    end(sent, { status: 'failed', message: messageOf(error) });
    if (!fieldOf(error)) return;
    forgetEndedPayment();
    throw error;
  }
}
