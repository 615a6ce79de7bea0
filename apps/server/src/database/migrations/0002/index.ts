import type { Step } from '../statement';

export const format2: Step[] = [];
