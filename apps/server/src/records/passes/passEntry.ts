import type { NewRow } from '../../database/tables';
import type { Author, NewEntry } from '../activity/repository';

/** The part of an entry of activity that says which pass it is about. */
export const aboutPass = ({
  id,
  facilityId,
  memberId,
}: NewRow<'memberships'>): Pick<NewEntry, 'facilityId' | 'subjectId' | 'memberId' | 'membershipId'> => ({
  facilityId,
  subjectId: id,
  memberId,
  membershipId: id,
});

export function issuingOf(pass: NewRow<'memberships'>, by: Author): NewEntry {
  const { name: passName, origin, startsOn, endsOn } = pass;
  return {
    what: { code: 'pass.issued', passName, origin, valid: { startsOn, endsOn } },
    sessions: pass.remainingSessions ?? 0,
    by,
    at: pass.createdAt,
    ...aboutPass(pass),
  };
}
