import type { Instant } from '@facility/domain/calendar';
import type { Db } from '../../database/database';
import type { Row } from '../../database/tables';

export const saveApproval = (
  db: Db,
  id: string,
  decision: Pick<Row<'facilities'>, 'approval' | 'suspensionReason'>,
): Promise<{ id: string } | undefined> =>
  db.updateTable('facilities').set(decision).where('id', '=', id).returning('id').executeTakeFirst();

export const savePhotoHidden = (
  db: Db,
  id: string,
  hiddenAt: Instant | null,
): Promise<{ id: string } | undefined> =>
  db.updateTable('photos').set({ hiddenAt }).where('id', '=', id).returning('id').executeTakeFirst();
