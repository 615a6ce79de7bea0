import { mkdirSync, mkdtempSync, realpathSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { importViolations } from './violations';

test('each import rule reports the import that breaks it, and only that', async ({ onTestFinished }) => {
  const root = realpathSync(mkdtempSync(join(tmpdir(), 'imports-')));
  onTestFinished(() => rmSync(root, { recursive: true }));
  const files = {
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
  };
  for (const [name, text] of Object.entries(files)) {
    mkdirSync(dirname(join(root, name)), { recursive: true });
    writeFileSync(join(root, name), text);
  }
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
