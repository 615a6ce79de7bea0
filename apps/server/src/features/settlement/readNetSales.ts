// The sales and refunds credited to an instructor in a month. They add up to the statement's net sales.
import type { Month } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import { found } from '@facility/domain/refusal';
import { INCOME_GROUPS } from '@facility/domain/settlement/settle';
import type { Db } from '../../database/database';
import { slicePage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import type { Facility } from '../facilities/facility';
import { getInstructor } from '../staff/repository';
import { openBooks } from './books';
import type { Reading } from './books';
import { describerOf } from './describe';
import { draftOf } from './draft';
import { paymentsIn } from './draftViews';
import { lockedPayments } from './lockedRecord';
import { withNames } from './names';
import type { StatementKey } from './repository/entries';
import { currentNames } from './repository/names';
import type { PaymentView } from './schemas';

export async function lockedNetSales(
  db: Db,
  facility: Facility,
  month: Month,
  instructorId: string,
): Promise<PaymentView[]> {
  const own: PaymentView[] = [];
  for (const group of INCOME_GROUPS) {
    for await (const page of lockedPayments(db, facility, month, group)) {
      own.push(...page.filter((payment) => payment.instructorId === instructorId));
    }
  }
  return own;
}

/** Refunds first, since they are what an instructor does not expect. */
export async function readNetSales(
  view: Reading,
  { month, instructorId }: StatementKey,
  request: PageRequest,
): Promise<Page<PaymentView>> {
  const { db, facility } = view;
  await getInstructor(db, facility.id, instructorId);
  if (isLocked(facility, month))
    return slicePage(await lockedNetSales(db, facility, month, instructorId), request);
  const draft = await draftOf(await openBooks(view, instructorId), month);
  const { work } = found(draft.statements[0], 'instructor');
  const { items, nextCursor } = slicePage(
    INCOME_GROUPS.flatMap((group) => paymentsIn(work, group)),
    request,
  );
  const describe = await describerOf(draft, items);
  return withNames({ items: items.map(describe.payment), nextCursor }, currentNames(db));
}
