import { formatDate } from '../../../calendar';
import type { Day } from '../../../calendar';
import type { PassState } from '../../../passes/status';

interface OfPass {
  passName: string;
}

interface Days {
  startsOn: Day;
  endsOn: Day;
}

const ORIGINS = {
  app: 'was issued',
  desk: 'was issued',
  carriedOver: 'was carried over from an earlier system',
  transfer: 'was received by transfer',
  change: 'took the place of an earlier pass',
};

const ENDINGS: Record<Exclude<PassState, 'active'>, string> = {
  refunded: 'was ended by a refund',
  transferred: 'was transferred to another member',
  changed: 'was changed to another pass',
  voided: 'was voided',
};

const days = ({ startsOn, endsOn }: Days): string =>
  startsOn === endsOn
    ? `on ${formatDate(startsOn)}`
    : `from ${formatDate(startsOn)} to ${formatDate(endsOn)}`;

const newEnd = (lastDay?: Day): string => (lastDay ? ` Its last day is now ${formatDate(lastDay)}.` : '');

export const passes = {
  'pass.issued': (pass: OfPass & { origin: keyof typeof ORIGINS; valid?: Days }): string =>
    `${pass.passName} ${ORIGINS[pass.origin]}${pass.valid ? `, valid ${days(pass.valid)}` : ''}.`,
  'pass.ended': ({ passName, state }: OfPass & { state: keyof typeof ENDINGS }): string =>
    `${passName} ${ENDINGS[state]}.`,
  'pass.restored': ({ passName }: OfPass): string => `${passName} runs again, as its change was voided.`,
  'pass.frozen': (freeze: OfPass & Days & { lastDay?: Day }): string =>
    `Froze ${freeze.passName} ${days(freeze)}.${newEnd(freeze.lastDay)}`,
  'pass.thawed': (freeze: OfPass & Days & { lastDay: Day }): string =>
    `Ended the freeze of ${freeze.passName} ${days(freeze)}.${newEnd(freeze.lastDay)}`,
  'pass.sessionsReturned': ({ passName }: OfPass): string =>
    `A booking on the pass before ${passName} was cancelled.`,
};
