import { ESLint } from 'eslint';
import typescript from 'typescript-eslint';
import { expect, test } from 'vitest';

const eslint = new ESLint();
const SCREEN = 'apps/mobile/src/screens/Example.tsx';
const RULE = 'packages/domain/src/example.ts';

test.each([
  [SCREEN, "import 'expo-camera';", ['no-restricted-imports']],
  ['apps/mobile/src/permissions/example.ts', "import 'expo-camera';", []],
  [SCREEN, "export { House } from 'phosphor-react-native';", ['no-restricted-imports']],
  [SCREEN, "export { House } from 'phosphor-react-native/src/icons/House';", []],
  [SCREEN, "export { Alert } from 'react-native';", ['no-restricted-imports']],
  [SCREEN, 'export const text = <>Book now</>;', ['no-restricted-syntax']],
  [SCREEN, 'export const text = <input placeholder="Name" />;', ['no-restricted-syntax']],
  [SCREEN, 'export const text = <> · </>;', []],
  [RULE, 'export const now = Date.now();', ['no-restricted-syntax']],
  [RULE, 'export const now = new Date();', ['no-restricted-syntax']],
  [RULE, 'export const epoch = new Date(0);', []],
  [RULE, 'export const value: any = 1;', ['no-explicit-any']],
  [RULE, 'export function one() { return 1; }', ['explicit-module-boundary-types']],
])('%s: %s reports %j', async (filePath, code, rules) => {
  const [result] = await eslint.lintText(code, { filePath });
  expect(result.messages.map(({ ruleId }) => ruleId?.replace('@typescript-eslint/', ''))).toEqual(rules);
});

test.each([
  ['notices/routes.ts', true],
  ['notices/repository.ts', false],
  ['facilities/photoRepository.ts', false],
])('SQL in %s is refused: %s', async (file, refused) => {
  // Without type information, which takes long to gather and which this rule does not need.
  const untyped = new ESLint({ overrideConfig: typescript.configs.disableTypeChecked });
  const code = "db.selectFrom('notices');\nvoid sql`select 1`;";
  const [{ messages }] = await untyped.lintText(code, { filePath: `apps/server/src/features/${file}` });
  expect(messages.map(({ ruleId }) => ruleId)).toEqual(Array(refused ? 2 : 0).fill('no-restricted-syntax'));
});
