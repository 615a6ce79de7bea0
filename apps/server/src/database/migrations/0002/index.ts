import type { Step } from '../statement';
import { memberContacts } from './memberContacts';
import { signInCodes } from './signInCodes';
import { zoneRules } from './zoneRules';

export const format2: Step[] = [
  // In order. Each may use what those above it made.
  ...signInCodes,
  ...zoneRules,
  ...memberContacts,
];
