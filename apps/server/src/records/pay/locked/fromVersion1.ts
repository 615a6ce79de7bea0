// Version 1 is turned into today's record as it is read, so nothing above this knows of it.
import { transferOf } from '@facility/domain/settlement/advances';
import type * as V1 from '../../../database/tables/lockedRecord/version1';
import type {
  RecordedAdjustment,
  RecordedFact,
  RecordedLine,
  RecordedRow,
  RecordedStatement,
  RecordedSummary,
} from '../../../database/tables/lockedRecord/version2';

const adjustment = (stored: V1.Adjustment): RecordedAdjustment => ({
  ...stored,
  createdAt: Date.parse(stored.createdAt),
});

const line = (stored: V1.Line): RecordedLine =>
  'adjustment' in stored ? { ...stored, adjustment: adjustment(stored.adjustment) } : stored;

const row = (stored: V1.Row): RecordedRow => ({
  ...stored,
  assistedClasses: 0,
  ...transferOf(stored.payable),
});

export const fromVersion1 = {
  fact: (stored: V1.Fact): RecordedFact =>
    stored.type === 'adjustment' ? { ...stored, adjustment: adjustment(stored.adjustment) } : stored,
  statement: ({ withholding, lines, ...stored }: V1.Statement): RecordedStatement => ({
    ...row(stored),
    withholding,
    lines: lines.map(line),
    advances: [],
  }),
  summary: (stored: V1.Summary): RecordedSummary => ({ ...stored, instructors: stored.instructors.map(row) }),
};
