import type { Table } from '@facility/domain/imports/cells';
import { MAX_COLUMNS } from '@facility/domain/imports/limits';
import { Parser } from 'htmlparser2';

interface OpenTable extends Table {
  rows: string[][];
  /** By column: a cell that reaches down from an earlier row, and the index of its last row. */
  above: { text: string; until: number }[];
  cell?: { text: string; columns: number; rows: number };
}

const spanOf = (attribute = '1'): number => Math.max(1, Number.parseInt(attribute) || 1);

/** A cell that spans rows holds for each of them, as one person's name does beside their passes. */
function fillFromAbove({ rows, above }: OpenTable): void {
  const row = rows.at(-1) ?? [];
  for (let cell = above[row.length]; cell && cell.until >= rows.length; cell = above[row.length]) {
    row.push(cell.text);
  }
}

function endCell(table: OpenTable): void {
  const { cell, rows, above } = table;
  const row = rows.at(-1);
  if (!cell || !row) return;
  for (let column = 0; column < Math.min(cell.columns, MAX_COLUMNS); column += 1) {
    const text = column === 0 ? cell.text.replace(/ *\n */g, '\n').trim() : '';
    above[row.length] = { text, until: rows.length + cell.rows - 1 };
    row.push(text);
  }
  table.cell = undefined;
  fillFromAbove(table);
}

export function readHtmlTables(html: string): Table[] {
  const tables: OpenTable[] = [];
  const open: OpenTable[] = [];
  new Parser({
    onopentag(tag, { colspan, rowspan }) {
      const table = open.at(-1);
      if (tag === 'table') open.push({ name: String(tables.length + 1), rows: [], above: [] });
      if (!table) return;
      if (tag === 'tr') {
        table.rows.push([]);
        fillFromAbove(table);
      }
      if (tag === 'td' || tag === 'th')
        table.cell = { text: '', columns: spanOf(colspan), rows: spanOf(rowspan) };
      if (tag === 'br' && table.cell) table.cell.text += '\n';
    },
    ontext(text) {
      const cell = open.at(-1)?.cell;
      if (cell) cell.text += text.replace(/\s+/g, ' ');
    },
    onclosetag(tag) {
      const table = open.at(-1);
      if (table && (tag === 'td' || tag === 'th')) endCell(table);
      if (tag === 'table') tables.push(...open.splice(-1).filter(({ rows }) => rows.length > 0));
    },
  }).end(html);
  return tables;
}
