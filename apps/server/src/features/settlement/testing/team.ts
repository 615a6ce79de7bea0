import { randomUUID } from 'node:crypto';
import { ENGLISH } from '@facility/domain/words/index';
import { studioForTest } from '../../../testing/forTest';
import { statementPath } from './months';

export const [MARCH, APRIL, MAY] = ['2026-03', '2026-04', '2026-05'];

/** It is 25 March in a studio of three instructors. Whatever feeds their pay goes through the API. */
export async function team(currency = 'KRW') {
  const studio = await studioForTest({ now: '2026-03-25T03:00:00Z' });
  const facility = await studio.facility({ currency });
  const { owner, path } = facility;
  const ana = await facility.instructor({ name: 'Ana Lee' });
  const ben = await facility.instructor({ name: 'Ben Park' });
  const cho = await facility.instructor({ name: 'Cho Han' });
  const yoga = await facility.classType({ capacity: 30 });
  const passType = await facility.passType([yoga], { sessions: 10, days: 180 });
  const statement = (instructor, month = MARCH) => owner.get(statementPath(facility, month, instructor));
  let [buyers, classes] = [0, 0];

  /** A pass of ten, to a new member unless one is named. */
  async function sell(amount: number, sale = {}) {
    const { id } = await facility.member({ name: `Buyer ${(buyers += 1)}` });
    const body = { memberId: id, passTypeId: passType.id, amount, method: 'card', ...sale };
    const sold = await owner.post(`${path}/sales`, { ...body, idempotencyKey: randomUUID() });
    return { ...sold, memberId: body.memberId };
  }

  /** A class earlier today, which these members attended. */
  async function teach(staff: object, attendees: { memberId: string }[] = []) {
    const startTime = `${String((classes += 1)).padStart(2, '0')}:00`;
    const body = { classTypeId: yoga.id, day: facility.today(), startTime, ...staff };
    const session = await owner.post(`${path}/sessions`, body);
    const roster = `${path}/sessions/${session.id}/roster`;
    for (const { memberId } of attendees) {
      const { bookingId } = await owner.post(roster, { memberId });
      await owner.put(`${roster}/${bookingId}`, { status: 'attended' });
    }
    return session;
  }

  return {
    ...{ studio, facility, owner, path, ana, ben, cho, sell, teach, statement },
    goTo: (month: string) => studio.clock.set(`${month}-10T03:00:00Z`),
    addRules: (instructor, ...rules) =>
      owner.post(`${path}/instructors/${instructor.id}/pay/edits`, {
        type: 'add',
        rules: rules.map((rule) => ({ startsOn: '2026-03-01', ...rule })),
      }),
    refund: ({ membershipId }, amount: number) =>
      owner.post(`${path}/memberships/${membershipId}/refunds`, {
        amount,
        endsPass: false,
        idempotencyKey: randomUUID(),
      }),
    /** Each line's title, working and amount. */
    async lines(instructor, month = MARCH) {
      const read = await statement(instructor, month);
      return read.lines.map((line) => {
        const { title, working } = ENGLISH.pay.lineWords(line, read);
        return [title, working, line.amount];
      });
    },
  };
}
