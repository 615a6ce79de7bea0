import { cruise, type ICruiseResult, type IForbiddenRuleType } from 'dependency-cruiser';

const APP = '^apps/mobile/';
const SERVER = '^apps/server/';
const DOMAIN = '^packages/domain/';
const TESTS = '\\.test\\.tsx?$|/testing/';

/** These hold for imports of types as well. */
const LAYERS: IForbiddenRuleType[] = [
  { name: 'app-stays-off-the-server', from: { path: APP }, to: { path: SERVER } },
  { name: 'server-stays-off-the-app', from: { path: SERVER }, to: { path: APP } },
  {
    name: 'domain-has-no-io-or-framework',
    from: { path: DOMAIN, pathNot: TESTS },
    to: { pathNot: [DOMAIN, 'node_modules/(moment-timezone|libphonenumber-js)/'] },
  },
];

/** These are about what is loaded, so imports of types do not count. */
const LOADING: IForbiddenRuleType[] = [
  { name: 'no-cycles', from: {}, to: { circular: true } },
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

/** One line for each import that breaks the architecture: app → domain ← server. */
export async function importViolations(baseDir: string): Promise<string[]> {
  return [...(await check(baseDir, LAYERS, true)), ...(await check(baseDir, LOADING, false))];
}
