import type { Day } from '@facility/domain/calendar';
import { firstDayFor } from '@facility/domain/passes/renewal';
import { useMember } from '../../../api/members';
import type { PassType } from '../../../api/catalog';
import { useFacility } from '../../../session';
import { isUnended } from '../../Memberships/passFacts';

/** Today, or for a renewal the day after the pass that the member holds. */
export function useFirstDay(memberId: string, passType: PassType | undefined): Day {
  const { today } = useFacility();
  const held = (useMember(memberId).data?.memberships ?? [])
    .filter(isUnended)
    .map((pass) => ({ ...pass, classTypeIds: pass.classTypes.map(({ id }) => id) }));
  if (!passType) return today;
  return firstDayFor(
    { ...passType, passTypeId: passType.id, classTypeIds: passType.allowedClassTypeIds },
    held,
    today,
  );
}
