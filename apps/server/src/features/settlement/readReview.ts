import { addMonths } from '@facility/domain/calendar';
import type { Month } from '@facility/domain/calendar';
import { isLocked } from '@facility/domain/openMonth';
import { doubtsIn } from '@facility/domain/payRules/upgradeDoubts';
import { REVIEW_KINDS, reviewMonth } from '@facility/domain/settlement/review';
import type { Finding, ReviewKind } from '@facility/domain/settlement/review';
import { monthAt } from '@facility/domain/zones';
import { slicePage } from '../../http/paging';
import type { Page, PageRequest } from '../../http/paging';
import { listPayPlans } from '../../records/pay/ruleRepository';
import { openBooks } from './books';
import type { Reading } from './books';
import { describerOf } from './describe';
import { draftWithPrevious } from './draft';
import type { Draft } from './draft';
import { lockedSummary } from './lockedRecord';
import { presentAll } from './names';
import { withAdvances } from './payout/draftAdvances';
import { presentPayment } from './present';
import { currentNames } from './repository/names';
import { scopeOf } from './repository/scope';
import { countMarked } from './repository/sessions';
import type { FindingView, ReviewView } from './schemas';

const FIRST_FEW = 5;

async function review(view: Reading, month: Month): Promise<{ draft: Draft; findings: Finding[] }> {
  const { db, facility } = view;
  const books = await openBooks(view);
  const [draft, previous] = await draftWithPrevious(books, month);
  const previousTotals = previous
    ? [...previous.payouts].map(([instructorId, { total }]) => [instructorId, total] as const)
    : (await lockedSummary(db, facility, addMonths(month, -1))).instructors.map(
        ({ instructorId, total }) => [instructorId, total] as const,
      );
  const findings = reviewMonth(draft.inputs, draft.statements, {
    marked: await countMarked(db, scopeOf(facility, month), books.instructors),
    lastDays: new Map(books.instructors.map(({ id, lastDay }) => [id, lastDay])),
    advances: (await withAdvances(draft)).advances,
    // Part of a month is always far from a whole one.
    previousTotals: new Map(month < monthAt(view.now, facility.timeZone) ? previousTotals : []),
  });
  const doubts = (await listPayPlans(db, facility.id)).flatMap((plan) => doubtsIn(plan, month));
  return { draft, findings: [...doubts, ...findings] };
}

async function describeFindings(draft: Draft, findings: Finding[]): Promise<FindingView[]> {
  const describe = await describerOf(
    draft,
    findings.flatMap(({ sale }) => sale ?? []),
  );
  return presentAll(currentNames(draft.books), findings, ({ session, sale, ...finding }, nameOf) => ({
    ...finding,
    instructorName: describe.instructorName(finding.instructorId),
    class: session && describe.session(session),
    payment: sale && presentPayment(describe.payment(sale), nameOf),
  }));
}

/** A locked month has nothing left to fix. */
export async function readReview(view: Reading, month: Month): Promise<ReviewView> {
  if (isLocked(view.facility, month)) return { groups: [] };
  const { draft, findings } = await review(view, month);
  const groups: ReviewView['groups'] = [];
  for (const kind of REVIEW_KINDS) {
    const own = findings.filter((finding) => finding.kind === kind);
    if (own.length === 0) continue;
    groups.push({ kind, count: own.length, items: await describeFindings(draft, own.slice(0, FIRST_FEW)) });
  }
  return { groups };
}

export async function readFindings(
  view: Reading,
  month: Month,
  { kind, ...request }: PageRequest & { kind: ReviewKind },
): Promise<Page<FindingView>> {
  if (isLocked(view.facility, month)) return { items: [], nextCursor: null };
  const { draft, findings } = await review(view, month);
  const { items, nextCursor } = slicePage(
    findings.filter((finding) => finding.kind === kind),
    request,
  );
  return { items: await describeFindings(draft, items), nextCursor };
}
