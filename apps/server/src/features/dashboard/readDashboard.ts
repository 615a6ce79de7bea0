import { sum } from '@facility/domain/money';
import { INFLOW_SOURCES } from '@facility/domain/vocabulary';
import { z } from 'zod';
import type { Context } from '../../context';
import type { Db } from '../../database/database';
import type { StaffActor } from '../../http/access';
import { listClassTypeRows, listPassTypeRows } from '../../records/catalog/repository';
import type { Facility } from '../../records/facilities/facility';
import { countExpiringMembers } from '../../records/members/groupRepository';
import { listInstructors } from '../../records/staff/instructorRepository';
import { countNewBySource, countOpenInquiries, countUnreadNotices, hasAny } from './repository';

const setupStep = z.object({
  step: z.enum(['facility', 'classType', 'ticket', 'instructor', 'session']),
  done: z.boolean(),
});
type SetupStep = z.infer<typeof setupStep>;

export const dashboardView = z.object({
  newMembers: z.int(),
  expiringMembers: z.int(),
  openInquiries: z.int(),
  unreadNotices: z.int(),
  /** Where the new members came from. */
  inflow: z.array(z.object({ source: z.enum(INFLOW_SOURCES), members: z.int() })),
  checklist: z.array(setupStep),
});

async function readChecklist(db: Db, { id: facilityId, ownerId }: Facility): Promise<SetupStep[]> {
  const classTypes = await listClassTypeRows(db, facilityId);
  const passTypes = await listPassTypeRows(db, facilityId);
  const steps: SetupStep[] = [
    { step: 'facility', done: true },
    { step: 'classType', done: classTypes.length > 0 },
    { step: 'ticket', done: passTypes.some(({ kind }) => kind === 'oneTime') },
  ];
  // Spaces and private lessons are booked from free time, so not every facility needs the last two steps.
  const kinds = classTypes.length === 0 ? ['group'] : classTypes.map(({ kind }) => kind);
  if (kinds.some((kind) => kind !== 'space')) {
    // An owner who teaches may take no pay.
    const ownerTeaches = (await listInstructors(db, facilityId)).some(({ userId }) => userId === ownerId);
    steps.push({ step: 'instructor', done: ownerTeaches || (await hasAny(db, 'payRules', facilityId)) });
  }
  if (kinds.includes('group'))
    steps.push({ step: 'session', done: await hasAny(db, 'sessions', facilityId) });
  return steps;
}

export async function readDashboard(
  { database: { db }, clock }: Context,
  { facility, isFrontDesk }: StaffActor,
): Promise<z.infer<typeof dashboardView>> {
  const now = clock.now();
  const bySource = await countNewBySource(db, facility, now);
  return {
    newMembers: sum(bySource.map(({ members }) => members)),
    expiringMembers: await countExpiringMembers(db, facility, now),
    openInquiries: await countOpenInquiries(db, facility.id),
    unreadNotices: await countUnreadNotices(db, facility, now),
    inflow: INFLOW_SOURCES.map(
      (source) => bySource.find((row) => row.source === source) ?? { source, members: 0 },
    ),
    checklist: isFrontDesk ? [] : await readChecklist(db, facility),
  };
}
