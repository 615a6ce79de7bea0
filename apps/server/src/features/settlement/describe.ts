import { MINUTE, monthOf } from '@facility/domain/calendar';
import { found } from '@facility/domain/refusal';
import { noShowsOf } from '@facility/domain/settlement/classes';
import { creditsFor } from '@facility/domain/settlement/credited';
import { restsOnTeam } from '@facility/domain/settlement/facts';
import type { Fact } from '@facility/domain/settlement/facts';
import type { Adjustment, Refund, Sale, SessionRecord } from '@facility/domain/settlement/inputs';
import type { Line } from '@facility/domain/settlement/lines';
import type { PayRule } from '@facility/domain/settlement/payRule';
import { clockTimeAt, dayAt } from '@facility/domain/zones';
import { fromJson } from '../../database/tables/columns';
import type {
  RecordedAdjustment,
  RecordedClass,
  RecordedFact,
  RecordedLine,
  RecordedPayment,
  RecordedRule,
} from '../../database/tables/lockedRecord/version2';
import { listClassTypeRows } from '../../records/catalog/repository';
import { listInstructors } from '../../records/staff/instructorRepository';
import type { Draft } from './draft';
import { findPaymentDetails } from './repository/payments';

/** Turns a draft into what a lock would record, with the names of classes and passes, and local times. */
export interface Describer {
  instructorName(id: string | null): string | null;
  session(session: SessionRecord): RecordedClass;
  payment(payment: Sale | Refund): RecordedPayment;
  line(line: Line): RecordedLine;
  fact(fact: Fact): RecordedFact;
}

/** `payments` are the only ones that it will be asked to describe. */
export async function describerOf(
  { books, inputs }: { books: Draft['books']; inputs: Pick<Draft['inputs'], 'adjustments'> },
  payments: readonly { id: string }[],
): Promise<Describer> {
  const { db, facility, now } = books;
  const byId = <T extends { id: string }>(rows: readonly T[]) => new Map(rows.map((row) => [row.id, row]));
  const classTypes = byId(await listClassTypeRows(db, facility.id));
  const instructors = byId(await listInstructors(db, facility.id));
  const adjustments = byId(inputs.adjustments);
  const details = await findPaymentDetails(db, [...new Set(payments.map(({ id }) => id))]);
  const classes = new Map<string, RecordedClass>();

  const instructorName = (id: string | null): string | null => instructors.get(id ?? '')?.name ?? null;

  function session(record: SessionRecord): RecordedClass {
    const known = classes.get(record.id);
    if (known) return known;
    const { name, kind, colour } = found(classTypes.get(record.classTypeId), 'class type');
    const view = {
      sessionId: record.id,
      className: name,
      classKind: kind,
      colour,
      day: record.day,
      startTime: clockTimeAt(record.startsAt, facility.timeZone),
      endTime: clockTimeAt(record.endsAt, facility.timeZone),
      minutes: (record.endsAt - record.startsAt) / MINUTE,
      attended: record.attended.count,
      noShows: noShowsOf(record, now),
    };
    classes.set(record.id, view);
    return view;
  }

  function payment(record: Sale | Refund): RecordedPayment {
    const isRefund = 'sale' in record;
    const sale = isRefund ? record.sale : record;
    const signed = (amount: number): number => (isRefund ? 0 - amount : amount);
    const { share } = record;
    const credits = share?.credits ?? creditsFor(record);
    const instructorId = credits[0]?.instructorId ?? null;
    const { memberId, passName, method, isBalance } = found(details.get(record.id), 'payment');
    return {
      paymentId: record.id,
      type: isRefund ? 'refund' : 'purchase',
      day: record.day,
      amount: signed(record.amount),
      method,
      memberId,
      passName,
      saleId: sale?.id ?? null,
      saleMonth: sale && monthOf(sale.day),
      saleKind: sale?.kind,
      ...(isBalance && { isBalance }),
      instructorId,
      instructorName: instructorName(instructorId),
      ...(creditsFor(record).length > 1 && {
        credits: credits.map((credit) => ({
          ...credit,
          instructorName: instructorName(credit.instructorId),
        })),
        wholeAmount: share && signed(share.of),
      }),
    };
  }

  function adjustment({ id }: Adjustment): RecordedAdjustment {
    const row = found(adjustments.get(id), 'adjustment');
    return {
      id,
      month: row.month,
      amount: row.amount,
      reason: row.reason,
      backPay: row.backPay ? fromJson(row.backPay) : undefined,
      correctsMonth: row.correctsMonth,
      saleId: row.correctsPaymentId,
      authorId: row.createdBy,
      createdAt: row.createdAt,
      day: dayAt(row.createdAt, facility.timeZone),
    };
  }

  const rule = ({ instructorId, ...terms }: PayRule): RecordedRule => ({
    ...terms,
    classTypeNames: terms.classTypeIds?.map((id) => found(classTypes.get(id), 'class type').name),
    teamNames: terms.salesOf?.flatMap((id) => instructorName(id) ?? []).sort(),
  });

  function line(record: Line): RecordedLine {
    switch (record.type) {
      case 'rule':
        return { ...record, rule: rule(record.rule) };
      case 'refund': {
        const { refund, ...working } = record;
        const terms = rule(record.rule);
        if (!restsOnTeam(record)) return { ...working, rule: terms, refund: payment(refund) };
        return {
          ...working,
          type: 'teamRefund',
          rule: terms,
          saleMonth: monthOf(found(refund.sale, 'sale').day),
        };
      }
      case 'adjustment':
        return { ...record, adjustment: adjustment(record.adjustment) };
      case 'reversal':
        return {
          ...record,
          adjustment: adjustment(record.adjustment),
          refund: payment(record.refund),
          saleAmount: record.adjustment.sale?.unrefunded ?? 0,
        };
    }
  }

  function fact(record: Fact): RecordedFact {
    const { quantity } = record;
    switch (record.type) {
      case 'days':
        return record;
      case 'class': {
        const { heads, pay, limit } = record;
        return { type: 'class', quantity, class: session(record.session), heads, pay, limit };
      }
      case 'member':
        return record;
      case 'visit': {
        const { memberId, noShow } = record;
        const { sessionId, className, day, startTime } = session(record.session);
        return {
          type: 'visit',
          quantity,
          memberId,
          sessionId,
          className,
          day,
          startTime,
          noShow,
        };
      }
      case 'sale':
        return { type: 'payment', quantity, payment: payment(record.sale) };
      case 'refund':
        return { type: 'payment', quantity, payment: payment(record.refund) };
      case 'adjustment':
        return { type: 'adjustment', quantity, adjustment: adjustment(record.adjustment) };
    }
  }

  return { instructorName, session, payment, line, fact };
}
