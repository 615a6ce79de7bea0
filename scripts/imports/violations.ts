import { cruise, type ICruiseResult, type IForbiddenRuleType } from 'dependency-cruiser';
import { RECORDS } from '../../apps/server/src/records/order';

const APP = '^apps/mobile/';
const SERVER = '^apps/server/';
const DOMAIN = '^packages/domain/';
const TESTS = '\\.test\\.tsx?$|/testing/';

const inServer = (path: string): string => `${SERVER}src/${path}`;
const AREAS = Object.keys(RECORDS);

const SERVER_LAYERS: IForbiddenRuleType[] = [
  {
    name: 'no-feature-imports-a-feature',
    from: { path: inServer('features/([^/]+)/'), pathNot: TESTS },
    to: { path: inServer('features/'), pathNot: inServer('features/$1/') },
  },
  {
    name: 'nothing-below-imports-a-feature',
    from: {
      path: inServer('(records|database|services|http)/'),
      pathNot: [TESTS, inServer('http/server\\.ts')],
    },
    to: { path: inServer('features/') },
  },
  {
    name: 'database-imports-no-record',
    from: { path: inServer('(database|services)/'), pathNot: TESTS },
    to: { path: inServer('(records|http)/') },
  },
  {
    name: 'records-have-no-routes',
    from: { path: inServer('records/'), pathNot: TESTS },
    to: { path: inServer('http/'), pathNot: inServer('http/(fields|shownFields|paging)\\.ts') },
  },
  {
    name: 'list-the-record-in-order',
    from: { pathNot: TESTS },
    to: { path: inServer('records/[^/]+/'), pathNot: inServer(`records/(${AREAS.join('|')})/`) },
  },
  ...AREAS.slice(0, -1).map((area, index) => ({
    name: 'records-import-only-those-below',
    from: { path: inServer(`records/${area}/`), pathNot: TESTS },
    to: { path: inServer(`records/(${AREAS.slice(index + 1).join('|')})/`) },
  })),
];

/** These hold for imports of types as well. */
const LAYERS: IForbiddenRuleType[] = [
  ...SERVER_LAYERS,
  { name: 'app-stays-off-the-server', from: { path: APP }, to: { path: SERVER } },
  { name: 'server-stays-off-the-app', from: { path: SERVER }, to: { path: APP } },
  {
    name: 'domain-has-no-io-or-framework',
    from: { path: DOMAIN, pathNot: TESTS },
    to: { pathNot: [DOMAIN, 'node_modules/(moment-timezone|libphonenumber-js|es-hangul)/'] },
  },
];

/** These are about what is loaded, so imports of types do not count. */
const LOADING: IForbiddenRuleType[] = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
  {
    name: 'korean-loads-only-when-chosen',
    from: { path: APP, pathNot: [TESTS, 'locales/(ko/|koreanPack)'] },
    to: { path: '/ko/|words/everyLanguage' },
  },
  {
    name: 'app-bundle-stays-small',
    from: { path: APP, pathNot: TESTS },
    to: { path: 'node_modules/(moment-timezone|zod|libphonenumber-js)/', reachable: true },
  },
  {
    name: 'product-loads-no-test-code',
    from: { path: '/src/', pathNot: TESTS },
    to: { path: TESTS, pathNot: 'node_modules' },
  },
];

async function check(baseDir: string, rules: IForbiddenRuleType[], withTypes: boolean): Promise<string[]> {
  const { output } = await cruise(
    ['apps', 'packages'],
    {
      baseDir,
      validate: true,
      ruleSet: { forbidden: rules },
      tsPreCompilationDeps: withTypes,
      doNotFollow: { path: 'node_modules' },
      exclude: { path: '^apps/mobile/(dist|\\.expo|ios|android)/' },
      skipAnalysisNotInRules: true,
    },
    { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  );
  return (output as ICruiseResult).summary.violations.map(({ rule, from, to, cycle, via }) => {
    const path = (cycle ?? via)?.map((step) => step.name) ?? [to];
    return `${rule.name}: ${[from, ...path].join(' → ')}`;
  });
}

/** One line for each import that breaks the architecture: app → domain ← server, and features → records → database. */
export async function importViolations(baseDir: string): Promise<string[]> {
  return [...(await check(baseDir, LAYERS, true)), ...(await check(baseDir, LOADING, false))];
}
