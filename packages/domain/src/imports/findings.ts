// A long file is handed on while it is read, so that little of it is held, and the server can work on it meanwhile.
import { addTo } from '../settlement/inputs';
import type { Cell } from './cells';
import { gatherPeople } from './people';
import type { NewPassType, Person, RowRead } from './reading';
import type { RowReader } from './readRows';

export type Finding =
  | { kind: 'row'; row: RowRead; cells: Cell[] }
  | { kind: 'person'; person: Person }
  | { kind: 'catalog'; passTypes: NewPassType[]; levels: string[] };

/**
 * A row can be joined to, repeat or contradict only a namesake's. So people come once the last row of their name has
 * been read, and rows, in the file's order, once that is so of them.
 */
export function* findRowsAndPeople({ lines, nameOf, read }: RowReader): Generator<Finding> {
  const names = lines.map(nameOf);
  const lastOfName = new Map<string, number>();
  names.forEach((name, index) => lastOfName.set(name, index));
  const namesakes = new Map<string, RowRead[]>();
  const held = new Map<number, { row: RowRead; cells: Cell[]; until: number }>();
  let next = 0;
  for (const [index, line] of lines.entries()) {
    const [row, name = ''] = [read(line), names[index]];
    const last = lastOfName.get(name) ?? index;
    held.set(index, { row, cells: line.cells, until: row.person ? last : index });
    addTo(namesakes, name, row);
    if (last === index) {
      for (const person of gatherPeople(namesakes.get(name) ?? [])) yield { kind: 'person', person };
      namesakes.delete(name);
    }
    for (let first = held.get(next); first && first.until <= index; first = held.get(next)) {
      yield { kind: 'row', row: first.row, cells: first.cells };
      held.delete(next++);
    }
  }
}
