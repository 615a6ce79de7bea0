import { lengthOf } from '@facility/domain/passes/status';
import { conflict, invalid } from '@facility/domain/refusal';
import type { Context } from '../../context';
import type { StaffActor } from '../../http/access';
import { getPassType } from '../../records/catalog/repository';
import { lockMember } from '../../records/members/memberRecord';
import { lockPass } from '../../records/passChanges/lockPass';
import { voidUnusedPass } from '../../records/passChanges/voidPass';
import { issuePass } from '../../records/passes/issuePass';
import type { PassOffer } from '../../records/passes/issuePass';
import { readMembership } from '../../records/passes/membershipView';
import type { DeskMembershipView } from '../../records/passes/membershipView';
import { deriveFromPasses } from '../../records/sales/renewals';
import type { CarriedOverPass } from './schemas';

function originalSize(
  passType: PassOffer,
  input: CarriedOverPass,
): { sessions: number | null; days: number | null; remainingSessions: number | null } {
  if (passType.kind === 'oneTime') {
    throw invalid('ticketNotCarried', 'passTypeId');
  }
  if (input.endsOn < input.startsOn)
    throw invalid({ code: 'datesReversed', first: input.startsOn, last: input.endsOn }, 'endsOn');
  if (passType.sessions === null) {
    return { sessions: null, remainingSessions: null, days: input.totalDays ?? lengthOf(input) };
  }
  const { totalSessions: sessions = passType.sessions, remainingSessions } = input;
  if (remainingSessions === undefined) {
    throw invalid('balanceMissing', 'remainingSessions');
  }
  if (remainingSessions > sessions) {
    throw invalid({ code: 'balanceTooLarge', sessions }, 'remainingSessions');
  }
  return { sessions, remainingSessions, days: lengthOf(input) };
}

/** Brings a pass in from an earlier system. Its price gives it a visit value and a refund value, but it is no sale. */
export async function carryOverPass(
  { database, clock }: Context,
  actor: StaffActor,
  input: CarriedOverPass,
): Promise<DeskMembershipView> {
  const { memberId, passTypeId, originalPrice: value, startsOn, endsOn } = input;
  const membershipId = await database.write(async (tx) => {
    const facility = await lockMember(tx, actor.facility.id, memberId);
    const now = clock.now();
    const offer = await getPassType(tx, facility.id, passTypeId);
    const { remainingSessions, ...size } = originalSize(offer, input);
    const passType = { ...offer, ...size };
    const pass = await issuePass(
      tx,
      {
        facility,
        memberId,
        passType,
        origin: 'carriedOver',
        purchaseId: null,
        value,
        startsOn,
        by: actor,
        now,
      },
      { remainingSessions, endsOn },
    );
    await deriveFromPasses(tx, facility, memberId);
    return pass.id;
  });
  return readMembership(database.db, membershipId, clock.now());
}

/** For one that was entered by mistake. */
export const voidCarriedOverPass = (
  { database, clock }: Context,
  actor: StaffActor,
  membershipId: string,
): Promise<DeskMembershipView> =>
  database.write(async (tx) => {
    const held = await lockPass(tx, clock, actor.facility.id, membershipId);
    if (held.pass.origin !== 'carriedOver') {
      throw conflict('notCarriedOver');
    }
    await voidUnusedPass(tx, held, actor);
    await deriveFromPasses(tx, held.facility, held.pass.memberId);
    return readMembership(tx, membershipId, held.now);
  });
