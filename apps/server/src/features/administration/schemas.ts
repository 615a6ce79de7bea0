import { MAX_REPORT_LENGTH, MAX_SEARCH_LENGTH } from '@facility/domain/textLimits';
import { APPROVALS, REPORT_KINDS } from '@facility/domain/vocabulary';
import { z } from 'zod';
import { id, instant, text } from '../../http/fields';
import { pageFields } from '../../http/paging';
import { shownContact } from '../../http/shownFields';

export const reason = text(MAX_REPORT_LENGTH).min(1);

export const facilityFilter = z.object({
  approval: z.enum(APPROVALS).optional(),
  search: text(MAX_SEARCH_LENGTH).optional(),
  ...pageFields,
});
export type FacilityFilter = z.output<typeof facilityFilter>;

export const judgedFacility = z.object({
  id,
  name: z.string(),
  areaText: z.string(),
  description: z.string(),
  approval: z.enum(APPROVALS),
  suspensionReason: z.string().nullable(),
  closed: z.boolean(),
  createdAt: instant,
  ownerName: z.string(),
  ownerContacts: z.array(shownContact),
});
export type JudgedFacility = z.output<typeof judgedFacility>;

/** A facility, a review or a photo. `stars` and `text` are a review's. */
export const subjectView = z.object({
  kind: z.enum(REPORT_KINDS),
  subjectId: id,
  facilityId: id,
  facilityName: z.string(),
  stars: z.int().nullable(),
  text: z.string().nullable(),
});
export type SubjectView = z.output<typeof subjectView>;

/** Who reported is not shown. */
export const reportView = subjectView.extend({ id, reason: z.string(), createdAt: instant });
export type ReportView = z.output<typeof reportView>;
