/** What a column can hold. */
export const FIELDS = [
  'name',
  'firstName',
  'lastName',
  'phone',
  'email',
  'otherContacts',
  'kioskPhone',
  'memberRef',
  'notes',
  'level',
  'mileage',
  'passName',
  'status',
  'startsOn',
  'endsOn',
  'totalSessions',
  'remainingSessions',
  'usedSessions',
  'totalDays',
  'price',
  'currency',
  'freezes',
  'passRef',
] as const;

export type Field = (typeof FIELDS)[number];

/** What each column holds, in the file's order. Null is not imported. */
export type Columns = (Field | null)[];

/** Only this product's own export has both. */
export const isOwnExport = (fields: readonly (string | null)[]): boolean =>
  fields.includes('otherContacts') && fields.includes('freezes');

/** Several columns can hold these. */
export const REPEATABLE: readonly Field[] = ['phone', 'email', 'otherContacts', 'notes'];
