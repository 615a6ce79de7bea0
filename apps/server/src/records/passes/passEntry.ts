import type { Row } from '../../database/tables';
import type { NewEntry } from '../activity/repository';

/** The part of an entry of activity that says which pass it is about. */
export const aboutPass = ({
  id,
  facilityId,
  memberId,
}: Row<'memberships'>): Pick<NewEntry, 'facilityId' | 'subjectId' | 'memberId' | 'membershipId'> => ({
  facilityId,
  subjectId: id,
  memberId,
  membershipId: id,
});
