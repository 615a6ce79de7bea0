import { addMonths } from '@facility/domain/calendar';
import type { Month } from '@facility/domain/calendar';
import { sum } from '@facility/domain/money';
import { isLocked } from '@facility/domain/openMonth';
import { groupBy } from '@facility/domain/settlement/inputs';
import { TAX_KINDS } from '@facility/domain/settlement/withholding';
import type { RecordedRow } from '../../../database/tables/lockedRecord/version2';
import type { Reading } from '../books';
import { lockedSummary } from '../lockedRecord';
import type { Pay, YearView } from './schemas';

function addUp(pays: readonly Pay[]): Pay {
  const taxes = groupBy(
    pays.flatMap((pay) => pay.taxes),
    ({ kind }) => kind,
  );
  return {
    gross: sum(pays.map(({ gross }) => gross)),
    taxes: TAX_KINDS.flatMap((kind) => {
      const amounts = taxes.get(kind)?.map(({ amount }) => amount);
      return amounts ? [{ kind, amount: sum(amounts) }] : [];
    }),
    payable: sum(pays.map(({ payable }) => payable)),
  };
}

/** The calendar year that `month` is in. An instructor goes by their name in the last month that paid them. */
export async function readYear({ db, facility }: Reading, month: Month): Promise<YearView> {
  const year = Number(month.slice(0, 4));
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index)).filter((each) =>
    isLocked(facility, each),
  );
  const paid: (RecordedRow & { month: Month })[] = [];
  for (const each of months) {
    const { instructors } = await lockedSummary(db, facility, each);
    paid.push(...instructors.filter(({ gross }) => gross > 0).map((row) => ({ ...row, month: each })));
  }
  const instructors = [...groupBy(paid, (row) => row.instructorId)].map(([instructorId, rows]) => ({
    ...addUp(rows),
    instructorId,
    instructorName: rows.at(-1)?.instructorName ?? '',
    months: rows.map((row) => ({ ...addUp([row]), month: row.month })),
  }));
  instructors.sort((a, b) => a.instructorName.localeCompare(b.instructorName, 'en'));
  return {
    year,
    currency: facility.currency,
    through: months.at(-1) ?? null,
    total: addUp(paid),
    instructors,
  };
}
