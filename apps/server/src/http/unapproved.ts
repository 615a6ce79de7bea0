// What a facility that is waiting or suspended is kept from. A new route is closed to it until it is listed here.
import { found } from '@facility/domain/refusal';
import type { Approval } from '@facility/domain/vocabulary';
import type { Db } from '../database/database';
import { assertApproved } from '../records/facilities/approval';
import { FIND_PUBLIC } from '../records/facilities/publicRepository';
import type { Access, ActorFor } from './access';
import { ID_PATTERN } from './fields';
import type { Route } from './route';

const INSTRUCTOR = '/instructors/:instructorId';
const MONTH = '/settlement/:month';
const STATEMENT = `${MONTH}/statements/:instructorId`;

/** These reach nobody outside the facility. Giving an instructor a contact does, and is refused where it is read. */
const HOUSEKEEPING = [
  ...['PATCH /setup', 'POST /close', 'POST /reopen'],
  ...['POST /class-types', 'PATCH /class-types/:classTypeId'],
  ...['POST /pass-types', 'PATCH /pass-types/:passTypeId'],
  ...['POST /levels', 'PATCH /levels/:levelId'],
  ...['POST /sessions', 'POST /sessions/:sessionId/cancel'],
  ...['POST /instructors', `PATCH ${INSTRUCTOR}`, `DELETE ${INSTRUCTOR}`, `PUT ${INSTRUCTOR}/last-day`],
  ...[`POST ${INSTRUCTOR}/pay/edits`, `POST ${INSTRUCTOR}/pay/back-pay`, `PUT ${INSTRUCTOR}/pay/withholding`],
  ...[`POST ${STATEMENT}/preview`, `PUT ${STATEMENT}/paid`, `POST ${MONTH}/lock`],
  ...[`POST ${STATEMENT}/adjustments`, `DELETE ${STATEMENT}/adjustments/:adjustmentId`],
  ...[`POST ${STATEMENT}/advances`, `DELETE ${STATEMENT}/advances/:advanceId`],
  ...[`PUT ${INSTRUCTOR}/bank-account`, `DELETE ${INSTRUCTOR}/bank-account`],
  ...[`POST ${MONTH}/expenses`, `POST ${MONTH}/expenses/copy`],
  ...[`PUT ${MONTH}/expenses/:expenseId`, `DELETE ${MONTH}/expenses/:expenseId`],
];

/** A suspended facility still honours the bookings that stand, gives back what it owes, and takes things down. */
const WINDING_DOWN = [
  ...['POST /stopped-jobs/:jobId/resume', 'DELETE /stopped-jobs/:jobId'],
  ...[
    'POST /kiosk',
    'POST /kiosk/sign-in',
    'PUT /sessions/:sessionId/roster/:bookingId',
    'DELETE /sessions/:sessionId/roster/:bookingId',
  ],
  'POST /sessions/:sessionId/attendance',
  ...['POST /memberships/:membershipId/refunds', 'POST /memberships/:membershipId/freezes'],
  'POST /memberships/:membershipId/freezes/:freezeId/end',
  ...['DELETE /photos/:photoId', 'DELETE /notices/:noticeId', 'DELETE /managers/:managerId'],
  'PATCH /managers/:managerId',
  ...['DELETE /hand-over', 'POST /hand-over/decline'],
];

/** The writes under `/facilities/:facilityId` that its staff may still make. They can always read. */
export const STILL_ALLOWED: Record<Exclude<Approval, 'approved'>, string[]> = {
  waiting: [
    ...HOUSEKEEPING,
    'PATCH /sessions/:sessionId',
    'POST /closures',
    'POST /closures/:closureId/reopen',
  ],
  suspended: [...HOUSEKEEPING, ...WINDING_DOWN],
};

/** A public route finds nothing by an id in its path that the public may not see. */
async function assertPublic(db: Db, params: Partial<Record<string, string>>): Promise<void> {
  for (const noun of Object.keys(FIND_PUBLIC) as (keyof typeof FIND_PUBLIC)[]) {
    const id = params[`${noun}Id`];
    if (id && ID_PATTERN.test(id)) found(await FIND_PUBLIC[noun](db, id), noun);
  }
}

export async function assertApprovalAllows(
  db: Db,
  { method, path, access }: Pick<Route, 'method' | 'path' | 'access'>,
  params: Partial<Record<string, string>>,
  actor: ActorFor<Access>,
): Promise<void> {
  const name = `${method} ${path.replace('/facilities/:facilityId', '')}`;
  if (access === 'public')
    return STILL_ALLOWED.suspended.includes(name) ? undefined : assertPublic(db, params);
  if (method === 'GET' || access === 'kiosk' || !actor || !('facility' in actor)) return;
  const { approval } = actor.facility;
  if (approval !== 'approved' && !STILL_ALLOWED[approval].includes(name)) assertApproved(actor.facility);
}
