import { formatPhone } from '@facility/domain/contact';
import { writeFreezes } from '@facility/domain/imports/values';
import { membershipStatus } from '@facility/domain/passes/status';
import type { DayRange } from '@facility/domain/passes/status';
import type { Row } from '../../database/tables';
import { count, dayOf, money, text } from '../../files/columns';
import type { Column } from '../../files/columns';
import type { LongTable } from '../../files/streamTable';
import { isPhone } from '../../records/members/contactRepository';
import { listContactsOf, listFreezesOf, listPassesOf, memberPages } from './repository';
import type { ListedMember } from './repository';
import type { Source } from './source';

type Pass = Row<'memberships'> & { freezes: DayRange[] };

interface Holding {
  member: ListedMember;
  pass: Pass | null;
}

async function passesOf(
  { db, today }: Source,
  members: ListedMember[],
  which: 'running' | 'all',
): Promise<Pass[]> {
  const ids = members.map(({ id }) => id);
  const freezes = await listFreezesOf(db, ids);
  return (await listPassesOf(db, ids, which === 'running' ? today : undefined)).map((pass) => ({
    freezes: freezes.filter(({ membershipId }) => membershipId === pass.id),
    ...pass,
  }));
}

function passColumns({ words, facility }: Source): Column<Holding>[] {
  const { fields } = words.imports;
  return [
    text(fields.passName, 24, ({ pass }) => pass && pass.name),
    dayOf(fields.startsOn, ({ pass }) => pass && pass.startsOn),
    dayOf(fields.endsOn, ({ pass }) => pass && pass.endsOn),
    count(fields.totalSessions, ({ pass }) => pass && pass.totalSessions),
    count(fields.remainingSessions, ({ pass }) => pass && pass.remainingSessions),
    count(fields.totalDays, ({ pass }) => pass && pass.totalDays),
    money(fields.price, ({ pass }) => pass && pass.value),
    money(words.exports.owed, ({ pass }) => pass && pass.owed),
    text(fields.currency, 10, () => facility.currency),
    text(fields.freezes, 26, ({ pass }) => pass && writeFreezes(pass.freezes)),
    text(fields.memberRef, 38, ({ member }) => member.id),
    text(fields.passRef, 38, ({ pass }) => pass && pass.id),
  ];
}

type MemberRow = Holding & { phone: string | null; email: string | null; others: string[] };

async function* memberRows(source: Source): AsyncGenerator<MemberRow[]> {
  for await (const members of memberPages(source.db, source.facility.id)) {
    const passes = await passesOf(source, members, 'running');
    const contacts = await listContactsOf(
      source.db,
      members.map(({ id }) => id),
    );
    yield members
      .filter(({ deletedAt }) => deletedAt === null)
      .flatMap((member) => {
        const typed = contacts.filter(({ memberId }) => memberId === member.id).map(({ contact }) => contact);
        // Someone who joined in the app signs in with the number that staff see. Any other is theirs to keep.
        const all = [
          ...new Set([
            ...typed,
            ...(member.phone && member.phone === member.accountPhone ? [member.phone] : []),
          ]),
        ];
        const [phone = null, email = null] = [all.find(isPhone), all.find((one) => !isPhone(one))];
        const others = all.filter((one) => one !== phone && one !== email);
        const held = passes.filter(({ memberId }) => memberId === member.id);
        return (held.length > 0 ? held : [null]).map((pass) => ({ member, pass, phone, email, others }));
      });
  }
}

/** A row for each running pass, or one for a member who has none. It imports again. */
export function membersTable(source: Source): LongTable<MemberRow> {
  const { fields } = source.words.imports;
  const columns: Column<MemberRow>[] = [
    text(fields.name, 24, ({ member }) => member.name),
    text(fields.phone, 18, ({ phone }) => phone && formatPhone(phone)),
    text(fields.email, 28, ({ email }) => email),
    text(fields.otherContacts, 18, ({ others }) => others.join('; ')),
    text(fields.kioskPhone, 18, ({ member, phone }) =>
      member.phone && member.phone !== phone ? formatPhone(member.phone) : null,
    ),
    text(fields.level, 12, ({ member }) => member.level),
    money(fields.mileage, ({ member }) => member.mileage),
    text(fields.notes, 30, ({ member }) => member.notes),
    ...passColumns(source),
  ];
  return { title: source.words.exports.tables.members, columns, pages: memberRows(source) };
}

async function* passRows(source: Source): AsyncGenerator<Holding[]> {
  for await (const members of memberPages(source.db, source.facility.id)) {
    const passes = await passesOf(source, members, 'all');
    yield members.flatMap((member) =>
      passes.filter(({ memberId }) => memberId === member.id).map((pass) => ({ member, pass })),
    );
  }
}

export function passesTable(source: Source): LongTable<Holding> {
  const { words, today } = source;
  const columns: Column<Holding>[] = [
    text(words.imports.fields.name, 24, ({ member }) => member.name || words.people.deletedAccount),
    text(
      words.imports.fields.status,
      14,
      ({ pass }) => pass && words.exports.passStatuses[membershipStatus(pass, pass.freezes, today)],
    ),
    ...passColumns(source),
  ];
  return { title: words.exports.tables.passes, columns, pages: passRows(source) };
}
