import { conflict, forbidden, found } from '@facility/domain/refusal';
import type { Row } from '../../database/tables';

type Standing = Pick<Row<'facilities'>, 'approval' | 'closedAt'>;

/** For what a facility's staff do that reaches other people or moves money. */
export function assertApproved({ approval }: Pick<Standing, 'approval'>): void {
  if (approval === 'waiting') {
    throw forbidden('facilityWaiting');
  }
  if (approval === 'suspended') {
    throw forbidden('facilitySuspended');
  }
}

export const isOpenToPublic = ({ approval, closedAt }: Standing): boolean =>
  approval === 'approved' && closedAt === null;

export function assertNotSuspended({ approval }: Pick<Standing, 'approval'>): void {
  if (approval === 'suspended') {
    throw conflict('facilitySuspended.member');
  }
}

export function assertNotClosed({ closedAt }: Pick<Standing, 'closedAt'>): void {
  if (closedAt !== null) throw conflict('facilityClosed');
}

/** Before someone buys from a facility, books there or writes to it. To them a waiting one does not exist. */
export function assertOpenToPublic(facility: Standing): void {
  found(facility.approval === 'waiting' ? null : facility, 'facility');
  assertNotSuspended(facility);
  assertNotClosed(facility);
}
