import { MINUTE } from '@facility/domain/calendar';
import type { Context } from '../../context';

/** How long a hold outlives the wait for the payment service, so that a busy server can still confirm it. */
const HOLD_GRACE_MS = 30_000;

export const holdLifetime = ({ paymentTimeoutMs }: Context): number => paymentTimeoutMs + HOLD_GRACE_MS;

/** From when the buyer is sent to a provider's page. */
export const PAGE_HOLD_LIFETIME = 10 * MINUTE;
