import type { Instant } from '@facility/domain/calendar';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';
import { fromJson } from '../../database/tables/columns';
import { onPublicSale } from '../../records/catalog/onSale';
import { listClassTypeRows, listPassTypeRows } from '../../records/catalog/repository';
import { isFirstTimer } from '../../records/passes/firstTimerRepository';

/** A slot shows the price that anyone can get, so a cheaper ticket for first-timers is offered at checkout. */
export async function findFirstTimerTicket(
  db: Db,
  chosen: Row<'passTypes'>,
  { classTypeId, memberId, now }: { classTypeId: string; memberId: string | undefined; now: Instant },
): Promise<Row<'passTypes'> | null> {
  const cheaper = (await listPassTypeRows(db, chosen.facilityId)).filter(
    ({ kind, firstTimersOnly, price, allowedClassTypeIds }) =>
      kind === 'oneTime' &&
      firstTimersOnly &&
      price < chosen.price &&
      fromJson(allowedClassTypeIds).includes(classTypeId),
  );
  if (cheaper.length === 0 || !(await isFirstTimer(db, memberId, now))) return null;
  return onPublicSale(cheaper, await listClassTypeRows(db, chosen.facilityId))[0] ?? null;
}
