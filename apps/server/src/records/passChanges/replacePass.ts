import { whyPassCannotBook } from '@facility/domain/booking';
import { dayAt } from '@facility/domain/zones';
import type { Tx } from '../../database/database';
import { fromJson } from '../../database/tables/columns';
import type { PassChange } from '../../database/tables/payments';
import type { Author } from '../activity/repository';
import { moveToPass } from '../bookings/changeBooking';
import { getPassType } from '../catalog/repository';
import { issuePass } from '../passes/issuePass';
import type { Pass } from '../passes/repository';
import { endPass } from './endPass';
import type { PassSnapshot } from './lockPass';

/** Issues the new pass and ends the old. The future bookings that the new one allows move, earliest first. */
export async function replacePass(
  tx: Tx,
  held: PassSnapshot,
  { passTypeId, startsOn, value, movedValue }: PassChange,
  purchaseId: string | null,
  by: Author,
): Promise<Pass> {
  const { facility, pass, now } = held;
  const passType = await getPassType(tx, facility.id, passTypeId);
  const successor = await issuePass(
    tx,
    { facility, memberId: pass.memberId, passType, origin: 'change', purchaseId, value, startsOn, by, now },
    { previousId: pass.id, movedValue },
  );

  const bookable = {
    ...successor,
    allowedClassTypeIds: fromJson(successor.allowedClassTypeIds),
    freezes: [],
    refundPending: false,
  };
  const moving = held.future
    .filter(
      ({ classTypeId, startsAt }) =>
        !whyPassCannotBook(bookable, { classTypeId, day: dayAt(startsAt, facility.timeZone) }),
    )
    .slice(0, successor.totalSessions ?? undefined);
  for (const booking of moving) await moveToPass(tx, booking, { from: pass, to: successor }, { by, now });

  await endPass(
    tx,
    { ...held, future: held.future.filter((booking) => !moving.includes(booking)) },
    'changed',
    by,
    successor,
  );
  return successor;
}
