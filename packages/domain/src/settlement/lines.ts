import type { Adjustment, Refund } from './inputs';
import type { PayRule } from './payRule';

export const LINE_UNITS = ['days', 'members', 'classes', 'minutes', 'heads', 'money'] as const;
export type LineUnit = (typeof LINE_UNITS)[number];

/** A figure that must be strictly above a threshold before a rule pays. */
export interface ThresholdProgress {
  measure: 'classes' | 'netSales';
  threshold: number;
  current: number;
  /** How much more it takes to be above the threshold; 0 once there. */
  toGo: number;
}

/** How many classes pay the rule's least and its most, and the heads that the others pay for. */
export interface LimitedClasses {
  atLeast: number;
  atMost: number;
  heads: number;
}

interface Working {
  /** Unique in its statement, and the same from one draft to the next. */
  id: string;
  /** The sum of the facts behind the line. */
  quantity: number;
  unit: LineUnit;
  amount: number;
}

export interface RuleLine extends Working {
  type: 'rule';
  rule: PayRule;
  /** False when net sales are not above the rule's `aboveNetSales`: the quantity then earns nothing. */
  conditionMet: boolean;
  thresholds: ThresholdProgress[];
  /** Set on a rule with a least or a most for a class. */
  limited?: LimitedClasses;
}

/** Takes back the commission on a refund of an earlier month's sale, or on the part of it that the rule paid on. */
export interface RefundLine extends Working {
  type: 'refund';
  rule: PayRule;
  refund: Refund;
}

export interface AdjustmentLine extends Working {
  type: 'adjustment';
  adjustment: Adjustment;
}

/** Undoes the share of an adjustment that a refund of its sale took away. */
export interface ReversalLine extends Working {
  type: 'reversal';
  adjustment: Adjustment;
  refund: Refund;
}

export type Line = RuleLine | RefundLine | AdjustmentLine | ReversalLine;
