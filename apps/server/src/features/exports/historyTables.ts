import { bookingStatusAt } from '@facility/domain/booking';
import { clockTimeAt, dayAt } from '@facility/domain/zones';
import { dayOf, money, text } from '../../files/columns';
import type { Column } from '../../files/columns';
import type { LongTable } from '../../files/streamTable';
import { creditsOf } from '../../records/payments/credits';
import { bookingPages, paymentPages, readInstructorNames } from './repository';
import type { ListedBooking, ListedPayment } from './repository';
import type { Source } from './source';

interface OfMember {
  memberId: string;
  memberName: string;
  membershipId: string | null;
  passName: string;
}

function leadingColumns<Row extends OfMember>(
  { words, facility }: Source,
  instantOf: (row: Row) => number,
): Column<Row>[] {
  const { columns } = words.files;
  return [
    dayOf(columns.day, (row) => dayAt(instantOf(row), facility.timeZone)),
    text(columns.time, 8, (row) => clockTimeAt(instantOf(row), facility.timeZone)),
    text(columns.member, 24, ({ memberName }) => memberName || words.people.deletedAccount),
    text(columns.pass, 24, ({ passName }) => passName),
  ];
}

const idColumns = ({ words }: Source): Column<OfMember>[] => [
  text(words.imports.fields.memberRef, 38, ({ memberId }) => memberId),
  text(words.imports.fields.passRef, 38, ({ membershipId }) => membershipId),
];

export async function bookingsTable(source: Source): Promise<LongTable<ListedBooking>> {
  const { db, words, facility, now } = source;
  const instructors = await readInstructorNames(db, facility.id);
  const columns: Column<ListedBooking>[] = [
    ...leadingColumns<ListedBooking>(source, ({ startsAt }) => startsAt),
    text(words.files.columns.class, 24, ({ className }) => className),
    text(words.files.columns.instructor, 20, ({ instructorId }) => instructors.get(instructorId) ?? null),
    text(
      words.imports.fields.status,
      14,
      (booking) =>
        words.exports.bookingStatuses[booking.forfeited ? 'forfeited' : bookingStatusAt(booking, now)],
    ),
    ...idColumns(source),
  ];
  return { title: words.exports.tables.bookings, columns, pages: bookingPages(db, facility.id) };
}

export async function paymentsTable(source: Source): Promise<LongTable<ListedPayment>> {
  const { db, words, facility } = source;
  const { files } = words;
  const instructors = await readInstructorNames(db, facility.id);
  function creditedTo(payment: ListedPayment): string | null {
    const credits = creditsOf(payment).map(({ instructorId, pct }) => ({
      instructorName: instructors.get(instructorId) ?? null,
      pct,
    }));
    return credits.length > 1 ? files.shares(credits) : (credits[0]?.instructorName ?? null);
  }
  const columns: Column<ListedPayment>[] = [
    ...leadingColumns<ListedPayment>(source, ({ paidAt }) => paidAt),
    text(files.columns.payment, 12, ({ type }) => words.exports.paymentTypes[type]),
    money(files.columns.amount, ({ type, amount }) => (type === 'refund' ? -amount : amount)),
    text(files.columns.currency, 10, () => facility.currency),
    text(files.columns.method, 14, ({ method }) => files.methods[method]),
    text(files.columns.creditedTo, 24, creditedTo),
    ...idColumns(source),
    text(words.exports.paymentId, 38, ({ id }) => id),
  ];
  return { title: words.exports.tables.payments, columns, pages: paymentPages(db, facility.id) };
}
