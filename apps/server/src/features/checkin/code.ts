import type { Instant } from '@facility/domain/calendar';
import { CHECK_IN_CODE_LIFETIME } from '@facility/domain/checkIn';
import { conflict, invalid } from '@facility/domain/refusal';
import { timingSafeEqual } from 'node:crypto';
import type { Context } from '../../context';

// "CI", the booking's id, the time and an 80-bit signature, all in hex. With no punctuation and no letter
// case, a scanner that types it gets it right whatever the state of Caps Lock, and the QR picture stays coarse.
const CODE = /^ci(?<signed>(?<id>[0-9a-f]{32})(?<time>[0-9a-f]{12}))(?<signature>[0-9a-f]{20})$/;

const signatureOf = (context: Context, signed: string): string =>
  context.sign('checkInCode', signed).slice(0, 20);

export function signCode(context: Context, bookingId: string, now: Instant): string {
  const signed = bookingId.replaceAll('-', '') + now.toString(16).padStart(12, '0');
  return `ci${signed}${signatureOf(context, signed)}`.toUpperCase();
}

/** The booking that a genuine code of the last 60 seconds stands for. */
export function readCode(context: Context, code: string): string {
  const { signed = '', id = '', time = '', signature } = CODE.exec(code.toLowerCase())?.groups ?? {};
  if (!signature) {
    throw invalid('notACheckInCode', 'code');
  }
  if (!timingSafeEqual(Buffer.from(signature), Buffer.from(signatureOf(context, signed)))) {
    throw invalid('codeNotGenuine', 'code');
  }
  // A code from the future was made before the clock was put back.
  if (Math.abs(context.clock.now() - parseInt(time, 16)) > CHECK_IN_CODE_LIFETIME) {
    throw conflict('codeExpired', 'code');
  }
  return id.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}
