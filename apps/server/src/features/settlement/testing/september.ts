import { instantOf } from '@facility/domain/zones';
import { studioForTest } from '../../../testing/forTest';
import type { StudioOptions } from '../../../testing/studio';
import { monthPath, statementPath } from './months';

export const SEPTEMBER = '2026-09';
export const OCTOBER = '2026-10';

/**
 * It is 5 October. In September Ana, on 20,000 a group class and 10% of sales, taught Mina once and sold
 * her a pass for 200,000.
 */
export async function september(options: StudioOptions = {}) {
  const studio = await studioForTest({ now: '2026-10-05T03:00:00Z', ...options });
  const facility = await studio.facility();
  const ana = await facility.instructor({ name: 'Ana Lee' });
  const mina = await facility.member({ name: 'Mina Zyxwv' });
  const yoga = await facility.classType();
  const passType = await facility.passType([yoga]);
  const startsOn = '2026-09-01';
  const perClass = await facility.payRule(ana, { kind: 'perGroupClass', amount: 20_000, startsOn });
  const commission = await facility.payRule(ana, { kind: 'salesPct', pct: 10, startsOn });
  const pass = await facility.pass(mina, passType, {
    sale: { instructorId: ana.id, paidAt: instantOf('2026-09-02', '12:00', facility.timeZone) },
  });
  const session = await facility.session(yoga, { day: '2026-09-10', instructorId: ana.id });
  const booking = await facility.booking(pass, session, { status: 'attended' });
  const { owner } = facility;
  let keys = 0;
  const idempotencyKey = () => `test-key-${(keys += 1)}`;

  return {
    ...{ studio, facility, owner, ana, mina, yoga, passType, perClass, commission, pass, session, booking },
    month: (month = SEPTEMBER) => monthPath(facility, month),
    statement: (month = SEPTEMBER, instructor: { id: string } = ana) =>
      statementPath(facility, month, instructor),
    refund: (amount: number, membership: { id: string } = pass) =>
      owner.post(`${facility.path}/memberships/${membership.id}/refunds`, {
        amount,
        endsPass: false,
        idempotencyKey: idempotencyKey(),
      }),
    /** The answer to a desk sale dated in September. */
    backDateSale: () =>
      owner.try.post(`${facility.path}/sales`, {
        memberId: mina.id,
        passTypeId: passType.id,
        amount: 50_000,
        method: 'cash',
        paidOn: '2026-09-20',
        instructorId: ana.id,
        idempotencyKey: idempotencyKey(),
      }),
  };
}
