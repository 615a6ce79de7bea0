import { addMonths } from '@facility/domain/calendar';
import type { Month } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import { transferOf } from '@facility/domain/settlement/advances';
import { groupBy } from '@facility/domain/settlement/inputs';
import type { RecordedAdvance } from '../../../database/tables/lockedRecord/version2';
import { findSummary } from '../../../records/pay/locked/readingRepository';
import { narrowBooks } from '../books';
import type { Books } from '../books';
import { outcomesOf } from '../draft';
import type { Draft } from '../draft';
import { listAdvances } from './repository';
import type { StoredAdvance } from './repository';

/** By instructor: what the month before left over, and the month's own. Those with neither are left out. */
type Advances = Map<string, { advanceIn: number; advances: RecordedAdvance[] }>;

export interface DraftWithAdvances extends Draft {
  advances: Advances;
}

type LeftOver = [instructorId: string, amount: number][];

function advancesIn({ instructors }: Books, leftOver: LeftOver, own: StoredAdvance[] = []): Advances {
  const carried = new Map(leftOver);
  const entries = groupBy(own, ({ instructorId }) => instructorId);
  const byInstructor: Advances = new Map();
  for (const { id } of instructors) {
    const advanceIn = carried.get(id) ?? 0;
    const advances = (entries.get(id) ?? []).map(({ instructorId, month, ...advance }) => advance);
    if (advanceIn > 0 || advances.length > 0) byInstructor.set(id, { advanceIn, advances });
  }
  return byInstructor;
}

async function leftAfter(books: Books, month: Month, held: Advances): Promise<LeftOver> {
  if (held.size === 0) return [];
  const [outcome] = await outcomesOf(narrowBooks(books, [...held.keys()]), [month]);
  return [...held].map(([id, { advanceIn, advances }]) => [
    id,
    transferOf(outcome?.payouts.get(id)?.payable ?? 0, advanceIn, advances).advanceOut,
  ]);
}

/** What is left over starts from the last locked record, and passes through every open month since. */
export async function withAdvances(draft: Draft): Promise<DraftWithAdvances> {
  const { books } = draft;
  const { db, facility } = books;
  const { month } = draft.inputs;
  const lastLocked = isLocked(facility, month) ? addMonths(month, -1) : facility.lockedThrough;
  const record = lastLocked
    ? await findSummary(db, { facilityId: facility.id, month: lastLocked })
    : undefined;
  const stored = await listAdvances(db, facility.id, lastLocked ?? '', month);
  const byMonth = groupBy(stored, (advance) => advance.month);

  let leftOver: LeftOver = record?.instructors.map((row) => [row.instructorId, row.advanceOut]) ?? [];
  const first = lastLocked ? addMonths(lastLocked, 1) : (stored[0]?.month ?? month);
  for (let open = first; open < month; open = addMonths(open, 1)) {
    leftOver = await leftAfter(books, open, advancesIn(books, leftOver, byMonth.get(open)));
  }
  return { ...draft, advances: advancesIn(books, leftOver, byMonth.get(month)) };
}
