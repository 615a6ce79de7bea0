import type { Step } from '../statement';
import { signInCodes } from './signInCodes';

export const format2: Step[] = [...signInCodes];
