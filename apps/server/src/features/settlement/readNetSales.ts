// The sales and refunds credited to an instructor in a month. They add up to the statement's net sales.
import { isLocked } from '@facility/domain/openMonth';
import { found } from '@facility/domain/refusal';
import { slicePage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import { getInstructor } from '../staff/repository';
import { openBooks } from './books';
import type { Reading } from './books';
import { describerOf } from './describe';
import { draftOf } from './draft';
import { netSalesOf } from './draftViews';
import { LISTS, lockedPage } from './lockedRecord';
import { withNames } from './names';
import type { StatementKey } from './repository/entries';
import { currentNames } from './repository/names';
import type { PaymentView } from './schemas';

export async function readNetSales(
  view: Reading,
  { month, instructorId }: StatementKey,
  request: PageRequest,
): Promise<Page<PaymentView>> {
  const { db, facility } = view;
  await getInstructor(db, facility.id, instructorId);
  if (isLocked(facility, month))
    return lockedPage(db, facility, month, LISTS.netSales(instructorId), request);
  const draft = await draftOf(await openBooks(view, instructorId), month);
  const { work } = found(draft.statements[0], 'instructor');
  const { items, nextCursor } = slicePage(netSalesOf(work), request);
  const describe = await describerOf(draft, items);
  return withNames({ items: items.map(describe.payment), nextCursor }, currentNames(db));
}
