import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';
import { RECORDS } from '../../apps/server/src/records/order';

const SOURCE = 'apps/server/src';
const EXEMPT = /^database\/|\.test\.ts$|(^|\/)testing\//;
const BUILDERS = ['insertInto', 'updateTable', 'deleteFrom', 'replaceInto', 'mergeInto'];
const RAW_WRITE = /\b(?:insert\s+into|(?<!\b(?:do|for)\s+)update|delete\s+from)\s+"?(\w*)/gi;

/** The tables that a node writes. One that is not spelled out is ''. */
function tablesWrittenBy(node: ts.Node): string[] {
  if (ts.isTaggedTemplateExpression(node) && node.tag.getText() === 'sql') {
    return [...node.template.getText().matchAll(RAW_WRITE)].map(([, table = '']) => table);
  }
  if (!ts.isCallExpression(node) || !ts.isPropertyAccessExpression(node.expression)) return [];
  if (!BUILDERS.includes(node.expression.name.text)) return [];
  const [table] = node.arguments;
  return [table && ts.isStringLiteral(table) ? table.text : ''];
}

const tablesWrittenIn = (node: ts.Node): string[] => [
  ...tablesWrittenBy(node),
  ...node.getChildren().flatMap(tablesWrittenIn),
];

function violationsIn(file: string, text: string): string[] {
  const source = ts.createSourceFile(file, text, ts.ScriptTarget.Latest, true);
  return [...new Set(tablesWrittenIn(source))].flatMap((table) => {
    if (!table) return `name-the-table-that-is-written: ${SOURCE}/${file}`;
    const [owner] =
      Object.entries<readonly string[]>(RECORDS).find(([, tables]) => tables.includes(table)) ?? [];
    if (owner && file.startsWith(`records/${owner}/`)) return [];
    const belongs = owner ? `belongs to records/${owner}` : 'has no area in records/order.ts';
    return `one-writer-for-each-table: ${SOURCE}/${file} writes ${table}, which ${belongs}`;
  });
}

/** One line for each file that writes a table of another area. */
export const writerViolations = (baseDir: string): string[] =>
  readdirSync(join(baseDir, SOURCE), { recursive: true, encoding: 'utf8' })
    .map((file) => file.replaceAll('\\', '/'))
    .filter((file) => file.endsWith('.ts') && !EXEMPT.test(file))
    .flatMap((file) => violationsIn(file, readFileSync(join(baseDir, SOURCE, file), 'utf8')));
