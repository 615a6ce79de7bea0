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
const NONE: readonly Cell[] = [];

/** A row by its fields, which collects the problems of reading them. */
export class RowCells {
  readonly problems: Problem[] = [];

  /** In a file that is `verbatim`, a name or a note is what it says, even if that is "-". */
  constructor(
    /** As a spreadsheet numbers it. */
    readonly number: number,
    readonly cells: Cell[],
    private readonly positions: Positions,
    readonly verbatim: boolean,
  ) {}

  private holds(field: Field, cell: Cell): boolean {
    if (cell === '') return false;
    if (!isNothing(cell) || (this.verbatim && NAMES.includes(field))) return true;
    return FREE_TEXT.includes(field) && !isDash(cell);
  }

  /** The field's cells that hold something. */
  filled(field: Field): readonly Cell[] {
    const positions = this.positions[field];
    if (!positions) return NONE;
    return positions.map((position) => this.cells[position] ?? '').filter((cell) => this.holds(field, cell));
  }

  /** For a field that has one column at most. */
  cell(field: Field): Cell | undefined {
    const position = this.positions[field]?.[0];
    const cell = position === undefined ? '' : (this.cells[position] ?? '');
    return this.holds(field, cell) ? cell : undefined;
  }

  has(...fields: Field[]): boolean {
    return fields.some((field) =>
      this.positions[field]?.some((position) => this.holds(field, this.cells[position] ?? '')),
    );
  }

  /** Undefined if it is blank, or has a problem. */
  read<T>(field: Field, reader: (cell: Cell) => T): T | undefined {
    const cell = this.cell(field);
    return cell === undefined ? undefined : this.attempt(field, cell, reader);
  }

  readAll<T>(field: Field, reader: (cell: Cell) => T): T[] {
    const values: T[] = [];
    for (const cell of this.filled(field)) {
      const value = this.attempt(field, cell, reader);
      if (value !== undefined) values.push(value);
    }
    return values;
  }

  private attempt<T>(field: Field, cell: Cell, reader: (cell: Cell) => T): T | undefined {
    try {
      return reader(cell);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return this.refuse(field, error.reason, cell);
    }
  }

  refuse(field: Field | null, reason: Reason, cell = field ? this.filled(field)[0] : ''): undefined {
    this.problems.push({ field, text: excerptOf(cell), reason });
    return undefined;
  }
}
