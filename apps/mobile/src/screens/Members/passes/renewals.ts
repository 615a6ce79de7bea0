import type { Day } from '@facility/domain/calendar';
import { makeUpForClosures } from '@facility/domain/closures';
import {
  firstDayFor,
  firstDayOfChange,
  renewalsOf,
  renewalStartAfter,
  type HeldCover,
} from '@facility/domain/passes/renewal';
import { lastValidDay } from '@facility/domain/passes/status';
import { t } from 'i18next';
import type { PassType } from '../../../api/catalog';
import { useClosures } from '../../../api/closures';
import { useMember } from '../../../api/members';
import type { DeskPass } from '../../../api/passes';
import { formatDay } from '../../../locales';
import { useFacility } from '../../../session';
import { isUnended } from '../../Memberships/passFacts';

const withCover = (pass: DeskPass): DeskPass & HeldCover => ({
  ...pass,
  classTypeIds: pass.classTypes.map(({ id }) => id),
});

const coverOf = ({ id, kind, days, allowedClassTypeIds }: PassType) => ({
  ...{ kind, days },
  passTypeId: id,
  classTypeIds: allowedClassTypeIds,
});

const useHeld = (memberId: string | undefined): (DeskPass & HeldCover)[] =>
  (useMember(memberId).data?.memberships ?? []).filter(isUnended).map(withCover);

/** Today, or for a renewal the day after the pass that the member holds. */
export function useFirstDay(memberId: string, passType: PassType | undefined): Day {
  const { today } = useFacility();
  const held = useHeld(memberId);
  return passType ? firstDayFor(coverOf(passType), held, today) : today;
}

export function useFirstDayOfChange(pass: DeskPass | undefined, passType: PassType | undefined): Day {
  const { today } = useFacility();
  const held = useHeld(pass?.memberId);
  return pass && passType ? firstDayOfChange(coverOf(passType), withCover(pass), held, today) : today;
}

/** The last day of a pass that is sold now, with what it gains for planned closures. */
export function useLastDay(): (passType: PassType, startsOn: Day) => Day {
  const closures = useClosures().data?.items ?? [];
  return (passType, startsOn) => {
    const sold = { startsOn, endsOn: lastValidDay(passType, startsOn), freezes: [] };
    return passType.kind === 'oneTime'
      ? sold.endsOn
      : makeUpForClosures(sold, { madeUp: [], freezes: [] }, closures, startsOn).endsOn;
  };
}

/** Says where a waiting renewal will go if the pass ends, or is changed for another. False if none moves. */
export function useRenewalNotice(
  pass: DeskPass | undefined,
  change?: { passType: PassType; startsOn: Day },
): string | false {
  const held = useHeld(pass?.memberId);
  const lastDayOf = useLastDay();
  if (!pass || !isUnended(pass)) return false;
  const [renewal] = renewalsOf(withCover(pass), held, pass.today);
  if (!renewal) return false;
  const replacement = change && {
    ...coverOf(change.passType),
    startsOn: change.startsOn,
    endsOn: lastDayOf(change.passType, change.startsOn),
  };
  const day = renewalStartAfter({ pass, freezes: pass.freezes, today: pass.today, replacement }, renewal);
  return (
    day !== renewal.startsOn && t('members.pass.renewalMoves', { name: renewal.name, day: formatDay(day) })
  );
}
