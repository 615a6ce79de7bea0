import { CURRENCIES } from '@facility/domain/money';
import { APPROVALS } from '@facility/domain/vocabulary';
import { dayAt } from '@facility/domain/zones';
import { z } from 'zod';
import type { Context } from '../../context';
import { day, month } from '../../http/fields';
import { countryOf } from '../../records/facilities/country';
import { listFacilitiesOffered } from '../../records/staff/handOverRepository';
import { listInvitations } from '../../records/staff/invitationRepository';
import { withInvitations } from '../../records/staff/invitations';
import { listWorkplaces } from '../../records/staff/standingRepository';

const ROLES_AT_WORK = ['manager', 'instructor'] as const;

export const workplaceView = z.object({
  facilityId: z.string(),
  name: z.string(),
  areaText: z.string(),
  currency: z.enum(CURRENCIES),
  timeZone: z.string(),
  /** In which its staff's phone numbers are read. */
  country: z.string(),
  today: day,
  lockedThrough: month.nullable(),
  closed: z.boolean(),
  approval: z.enum(APPROVALS),
  isOwner: z.boolean(),
  isOperator: z.boolean(),
  /** An operator who works the front desk, and can call only the routes that say so. */
  deskOnly: z.boolean(),
  instructorId: z.string().nullable(),
  lastDay: day.nullable(),
  /** The roles that the facility gave to the user's contact, and that they have not yet joined or declined. */
  invitedAs: z.array(z.enum(ROLES_AT_WORK)),
  /** Its owner has offered it to the user. */
  offered: z.boolean(),
});

export async function readWorkplaces(
  { database: { db }, clock }: Context,
  userId: string,
): Promise<z.infer<typeof workplaceView>[]> {
  const invitations = await listInvitations(db, userId);
  const invitedTo = invitations.map(({ facilityId }) => facilityId);
  const offered = await listFacilitiesOffered(
    db,
    userId,
    invitations.map(({ id }) => id),
  );
  return (await listWorkplaces(db, userId, invitedTo)).map((joined) => {
    const place = withInvitations(
      joined,
      invitations.filter(({ facilityId }) => facilityId === joined.id),
    );
    const isOwner = place.ownerId === userId;
    const isNew = {
      manager: !isOwner && place.managerId !== joined.managerId,
      instructor: place.instructorId !== joined.instructorId,
    };
    return {
      ...place,
      facilityId: place.id,
      country: countryOf(place),
      today: dayAt(clock.now(), place.timeZone),
      closed: place.closedAt !== null,
      isOwner,
      isOperator: isOwner || place.managerId !== null,
      deskOnly: !isOwner && place.deskOnly === 1,
      invitedAs: ROLES_AT_WORK.filter((role) => isNew[role]),
      offered: offered.includes(place.id),
    };
  });
}
