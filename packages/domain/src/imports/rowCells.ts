import { Refusal } from '../refusal';
import type { Reason } from '../refusal';
import { excerptOf, isDash, isNothing } from './cells';
import type { Cell } from './cells';
import type { Field } from './fields';
import type { Problem } from './reading';

/** Where each field's columns are. */
export type Positions = Partial<Record<Field, number[]>>;

const FREE_TEXT: readonly Field[] = ['name', 'firstName', 'lastName', 'notes'];
const NAMES: readonly Field[] = [...FREE_TEXT, 'level', 'passName'];

/** A row by its fields, which collects the problems of reading them. */
export class RowCells {
  readonly problems: Problem[] = [];

  /** In a file that is `verbatim`, a name or a note is what it says, even if that is "-". */
  constructor(
    readonly cells: Cell[],
    private readonly positions: Positions,
    readonly verbatim: boolean,
  ) {}

  /** The field's cells that hold something. */
  filled(field: Field): Cell[] {
    const isEmpty = FREE_TEXT.includes(field) ? isDash : isNothing;
    const isKept = this.verbatim && NAMES.includes(field);
    return (this.positions[field] ?? [])
      .map((position) => this.cells[position] ?? '')
      .filter((cell) => cell !== '' && (isKept || !isEmpty(cell)));
  }

  has(...fields: Field[]): boolean {
    return fields.some((field) => this.filled(field).length > 0);
  }

  /** Undefined if it is blank, or has a problem. */
  read<T>(field: Field, reader: (cell: Cell) => T): T | undefined {
    return this.readAll(field, reader)[0];
  }

  readAll<T>(field: Field, reader: (cell: Cell) => T): T[] {
    return this.filled(field).flatMap((cell) => {
      try {
        return [reader(cell)];
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        this.refuse(field, error.reason, cell);
        return [];
      }
    });
  }

  refuse(field: Field | null, reason: Reason, cell = field ? this.filled(field)[0] : ''): undefined {
    this.problems.push({ field, text: excerptOf(cell), reason });
    return undefined;
  }
}
