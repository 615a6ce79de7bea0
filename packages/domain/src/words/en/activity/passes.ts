import type { Day } from '../../../calendar';
import type { PassState } from '../../../passes/status';
import { onDays } from '../phrases';
import type { Formats } from '../../../formats';

interface OfPass {
  passName: string;
}

interface Days {
  startsOn: Day;
  endsOn: Day;
}

/** Never stored: it is filled in for staff as they read. */
interface OtherHolder {
  otherHolder?: string;
}

type Naming = (passName: string, otherHolder?: string) => string;

const issued: Naming = (name) => `Issued ${name}`;

const ORIGINS: Record<'app' | 'desk' | 'carriedOver' | 'transfer' | 'change', Naming> = {
  app: issued,
  desk: issued,
  carriedOver: (name) => `Carried over ${name} from an earlier system`,
  transfer: (name, from) => `Received ${name} by transfer${from ? ` from ${from}` : ''}`,
  change: (name) => `Issued ${name} in place of an earlier pass`,
};

const ENDINGS: Record<Exclude<PassState, 'active'>, Naming> = {
  refunded: (name) => `Ended ${name} with a refund`,
  transferred: (name, to = 'another member') => `Transferred ${name} to ${to}`,
  changed: (name) => `Changed ${name} to another pass`,
  voided: (name) => `Voided ${name}`,
};

const newEnd = (lastDay: Day | undefined, formats: Formats): string =>
  lastDay ? ` Its last day is now ${formats.date(lastDay)}.` : '';

function counted(count: number, unit: string): string {
  const size = Math.abs(count);
  return count === 0 ? '' : ` ${count > 0 ? 'Added' : 'Took off'} ${size} ${unit}${size === 1 ? '' : 's'}.`;
}

export const passes = {
  'pass.issued': (
    pass: OfPass & OtherHolder & { origin: keyof typeof ORIGINS; valid?: Days },
    formats: Formats,
  ): string =>
    `${ORIGINS[pass.origin](pass.passName, pass.otherHolder)}${pass.valid ? `, valid ${onDays(pass.valid, formats)}` : ''}.`,
  'pass.ended': ({
    passName,
    state,
    otherHolder,
  }: OfPass & OtherHolder & { state: keyof typeof ENDINGS }): string =>
    `${ENDINGS[state](passName, otherHolder)}.`,
  'pass.restored': ({ passName }: OfPass): string => `Brought back ${passName}, as its change was voided.`,
  'pass.frozen': (freeze: OfPass & Days & { lastDay?: Day }, formats: Formats): string =>
    `Froze ${freeze.passName} ${onDays(freeze, formats)}.${newEnd(freeze.lastDay, formats)}`,
  'pass.thawed': (freeze: OfPass & Days & { lastDay: Day }, formats: Formats): string =>
    `Ended the freeze of ${freeze.passName} ${onDays(freeze, formats)}.${newEnd(freeze.lastDay, formats)}`,
  'pass.adjusted': (
    pass: OfPass & Days & { sessions: number; days: number; reason: string },
    formats: Formats,
  ): string =>
    `Adjusted ${pass.passName}.${counted(pass.sessions, 'session')}${counted(pass.days, 'day')} It is valid ${onDays(pass, formats)}.`,
  'pass.closureDays': (
    { passName, days, lastDay }: OfPass & { days: number; lastDay: Day },
    formats: Formats,
  ): string =>
    `${passName} ${days > 0 ? 'was extended for a closure' : 'was shortened, as closed days reopened'}.${counted(days, 'day')}${newEnd(lastDay, formats)}`,
  'pass.moved': (pass: OfPass & Days, formats: Formats): string =>
    `${pass.passName} moved with the pass that it renews. It is valid ${onDays(pass, formats)}.`,
  'pass.sessionsReturned': ({ passName }: OfPass): string =>
    `A booking on the pass before ${passName} was cancelled.`,
};
