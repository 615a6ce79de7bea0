import { mkdirSync, mkdtempSync, realpathSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { importViolations } from './violations';
import { writerViolations } from './writers';

function plant(files) {
  const root = realpathSync(mkdtempSync(join(tmpdir(), 'imports-')));
  onTestFinished(() => rmSync(root, { recursive: true }));
  for (const [name, text] of Object.entries({ 'packages/domain/index.ts': '', ...files })) {
    mkdirSync(dirname(join(root, name)), { recursive: true });
    writeFileSync(join(root, name), text);
  }
  return root;
}

const plantInServer = (files) =>
  plant(Object.fromEntries(Object.entries(files).map(([name, text]) => [`apps/server/src/${name}`, text])));
const shortened = (lines) => lines.map((line) => line.replaceAll('apps/server/src/', '')).sort();

test('each import rule reports the import that breaks it, and only that', async () => {
  const root = plant({
    'node_modules/moment-timezone/index.js': '',
    'packages/domain/package.json': '{ "exports": { "./*": "./src/*.ts" } }',
    'packages/domain/src/zones.ts': "import 'moment-timezone'; export type Zone = string;",
    'packages/domain/src/disk.ts': "import 'node:fs';",
    'apps/mobile/src/typesOnly.ts':
      "import type { Zone } from '@facility/domain/zones'; export type Z = Zone;",
    'apps/mobile/src/heavy.ts': "import '@facility/domain/zones';",
    'apps/mobile/src/peek.ts': "export type { Row } from '../../server/src/row';",
    'apps/server/src/row.ts': "import './table'; export type Row = string;",
    'apps/server/src/table.ts': "import './row';",
    'apps/server/src/screen.ts': "import '../../mobile/src/typesOnly';",
    'apps/server/src/seed.ts': "import './testing/studio';",
    'apps/server/src/testing/studio.ts': '',
  });
  mkdirSync(join(root, 'node_modules/@facility'));
  symlinkSync(join(root, 'packages/domain'), join(root, 'node_modules/@facility/domain'), 'junction');

  expect((await importViolations(root)).sort()).toEqual([
    'app-bundle-stays-small: apps/mobile/src/heavy.ts → packages/domain/src/zones.ts → node_modules/moment-timezone/index.js',
    'app-stays-off-the-server: apps/mobile/src/peek.ts → apps/server/src/row.ts',
    'domain-has-no-io-or-framework: packages/domain/src/disk.ts → fs',
    'no-cycles: apps/server/src/row.ts → apps/server/src/table.ts → apps/server/src/row.ts',
    'product-loads-no-test-code: apps/server/src/seed.ts → apps/server/src/testing/studio.ts',
    'server-stays-off-the-app: apps/server/src/screen.ts → apps/mobile/src/typesOnly.ts',
  ]);
});

test('an upward or sideways import in the server is reported, even of a type alone', async () => {
  const uses = (path) => `import type { T } from '${path}'; export type U = T;`;
  const root = plantInServer({
    'features/sales/sale.ts': 'export type T = 1;',
    'records/passes/pass.ts': 'export type T = 1;',
    'records/lockers/locker.ts': 'export type T = 1;',
    'http/route.ts': 'export type T = 1;',
    'features/sales/own.ts': uses('./sale'),
    'features/sales/down.ts': uses('../../records/passes/pass'),
    'records/bookings/down.ts': uses('../passes/pass'),
    'features/notices/sideways.ts': uses('../sales/sale'),
    'features/notices/unlisted.ts': uses('../../records/lockers/locker'),
    'records/passes/up.ts': uses('../../features/sales/sale'),
    'records/passes/routed.ts': uses('../../http/route'),
    'records/members/up.ts': uses('../passes/pass'),
    'database/up.ts': uses('../records/passes/pass'),
  });
  expect(shortened(await importViolations(root))).toEqual([
    'database-imports-no-record: database/up.ts → records/passes/pass.ts',
    'list-the-record-in-order: features/notices/unlisted.ts → records/lockers/locker.ts',
    'no-feature-imports-a-feature: features/notices/sideways.ts → features/sales/sale.ts',
    'nothing-below-imports-a-feature: records/passes/up.ts → features/sales/sale.ts',
    'records-have-no-routes: records/passes/routed.ts → http/route.ts',
    'records-import-only-those-below: records/members/up.ts → records/passes/pass.ts',
  ]);
});

test('a second writer of a table is reported, however it writes', () => {
  const root = plantInServer({
    'records/members/repository.ts': "tx.updateTable('members'); tx.selectFrom('bookings');",
    'records/members/raw.ts': 'sql`insert into members values (1) on conflict do update set name = 1`;',
    'records/loyalty/repository.ts': "tx.updateTable('members');",
    'features/staff/repository.ts': 'sql`delete from "payRules"`;',
    'records/passes/any.ts': 'tx.deleteFrom(table);',
    'records/passes/new.ts': "tx.insertInto('lockers');",
  });
  expect(shortened(writerViolations(root))).toEqual([
    'name-the-table-that-is-written: records/passes/any.ts',
    'one-writer-for-each-table: features/staff/repository.ts writes payRules, which belongs to records/pay',
    'one-writer-for-each-table: records/loyalty/repository.ts writes members, which belongs to records/members',
    'one-writer-for-each-table: records/passes/new.ts writes lockers, which has no area in records/order.ts',
  ]);
});
