// A government can change a zone's rules after a class is scheduled. Vancouver kept summer time from November 2026,
// so a 19:00 class stored under the old rules would read 20:00. It is moved by an hour, and stays at 19:00.
import { DAY, MINUTE } from '@facility/domain/calendar';
import type { Instant } from '@facility/domain/calendar';
import { offsetIn } from '@facility/domain/offsetTable';
import { dayAt, instantShowing, offsetAt, offsetTableOf, spanOfMonth } from '@facility/domain/zones';
import type { Database, Tx } from '../../database/database';
import { fromJson, toJson } from '../../database/tables/columns';
import { lockFacility } from '../../records/facilities/facility';
import type { Facility } from '../../records/facilities/facility';
import { listZonesInUse, saveZoneRules } from '../../records/facilities/zoneRulesRepository';
import type { ZoneInUse } from '../../records/facilities/zoneRulesRepository';
import { updatePayment } from '../../records/payments/repository';
import { listPaymentTimes } from './correctionRepository';
import { keepClockTimes } from './corrections';
import type { OffsetAt } from './corrections';

function offsetsOfNode(timeZone: string): OffsetAt {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  return (instant) => {
    const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(format.format(instant)) ?? [];
    return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE;
  };
}

function earlierOffsets({ timeZone, offsets }: ZoneInUse): OffsetAt {
  if (offsets === null) return offsetsOfNode(timeZone);
  const table = fromJson(offsets);
  return (instant) => offsetIn(table, instant);
}

/** Otherwise a payment at 23:30 on a locked month's last day would be counted again in the next month. */
async function keepLockedPaymentDays(tx: Tx, facility: Facility, earlier: OffsetAt): Promise<void> {
  const { id, timeZone, lockedThrough } = facility;
  if (lockedThrough === null) return;
  const until: Instant = spanOfMonth(lockedThrough, timeZone).endsAt + DAY;
  for (const payment of await listPaymentTimes(tx, id, until)) {
    const reading = payment.paidAt + earlier(payment.paidAt);
    if (reading === payment.paidAt + offsetAt(payment.paidAt, timeZone)) continue;
    if (dayAt(reading, 'UTC') === dayAt(payment.paidAt, timeZone)) continue;
    await updatePayment(tx, payment.id, { paidAt: instantShowing(reading, timeZone) });
  }
}

const isOutOfDate = ({ timeZone, offsets }: ZoneInUse): boolean =>
  offsets !== toJson(offsetTableOf(timeZone));

/** Run at the start, before any request is served. */
export async function followZoneRules(database: Database): Promise<void> {
  for (const { facilityId } of (await listZonesInUse(database.db)).filter(isOutOfDate)) {
    await database.write(async (tx) => {
      const facility = await lockFacility(tx, facilityId, 'exclusive');
      // Another process may have started first.
      const [zone] = (await listZonesInUse(tx, facilityId)).filter(isOutOfDate);
      if (!zone) return;
      const earlier = earlierOffsets(zone);
      await keepClockTimes(tx, facilityId, earlier, zone.timeZone);
      await keepLockedPaymentDays(tx, facility, earlier);
      await saveZoneRules(tx, facilityId, zone.timeZone);
    });
  }
}
