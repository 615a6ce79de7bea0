// Runs the domain's and the app's formatting on Hermes and on Node, and fails where they differ.
// The last Hermes that npm has as a program is older than the one in the app, and was built without `Intl`.
import { execFileSync } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { isDeepStrictEqual } from 'node:util';
import { runInNewContext } from 'node:vm';
import { build } from 'esbuild';
import { runNpm } from '../run';
import { askNode, INTL_STAND_IN } from './intlStandIn';

type Results = Record<string, unknown>;
interface Babel {
  transformSync(code: string, options: object): { code: string };
}

const ENGINE = 'hermes-engine-cli@0.12.0';
// Not among the project's packages, so that a first start does not download it.
const HOME = '.cache/hermes';
const PROGRAMS: Record<string, string> = {
  'linux x64': 'linux64-bin/hermes',
  'darwin x64': 'osx-bin/hermes',
  'darwin arm64': 'osx-bin/hermes',
  'win32 x64': 'win64-bin/hermes.exe',
};

async function bundleProbes(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: ['apps/mobile/src/testing/formattingProbes.ts'],
    bundle: true,
    write: false,
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  return outputFiles.map(({ text }) => text).join('');
}

function runOnNode(code: string, intlAnswers: Record<string, string>): Results {
  let printed = '';
  runInNewContext(INTL_STAND_IN + code, {
    answer: (question: string) => (intlAnswers[question] = askNode(question)),
    print: (text: string) => (printed = text),
  });
  return JSON.parse(printed) as Results;
}

function runOnHermes(program: string, code: string, intlAnswers: Record<string, string>): Results {
  const babel = createRequire(import.meta.url)('@babel/core') as Babel;
  const { code: compiled } = babel.transformSync(code, {
    filename: 'probes.js',
    sourceType: 'script',
    compact: true,
    presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }]],
  });
  const answers = `var answers = ${JSON.stringify(intlAnswers)};
    function answer(question) { return answers[question] || 'Node never asked Intl for ' + question; }`;
  writeFileSync(`${HOME}/probes.js`, answers + INTL_STAND_IN + compiled);
  return JSON.parse(execFileSync(program, ['-w', `${HOME}/probes.js`], { encoding: 'utf8' })) as Results;
}

async function main(): Promise<number> {
  const machine = `${process.platform} ${process.arch}`;
  if (!PROGRAMS[machine]) {
    console.log(`Not run: ${ENGINE} has no program for ${machine}.`);
    return 0;
  }
  const program = `${HOME}/node_modules/hermes-engine-cli/${PROGRAMS[machine]}`;
  if (!existsSync(program)) {
    const status = await runNpm(['install', '--prefix', HOME, '--no-save', '--ignore-scripts', ENGINE]);
    if (status !== 0) return status;
  }

  // A zone with daylight saving, for what is shown on the device's own clock.
  process.env.TZ = 'America/Los_Angeles';
  const code = await bundleProbes();
  const intlAnswers = {};
  const expected = runOnNode(code, intlAnswers);
  const actual = runOnHermes(program, code, intlAnswers);
  const names = Object.keys(expected);
  const differing = names.filter((name) => !isDeepStrictEqual(actual[name], expected[name]));
  for (const name of differing) console.log(name, { node: expected[name], hermes: actual[name] });
  console.log(`${names.length - differing.length} of ${names.length} probes agree on Node and ${ENGINE}.`);
  return differing.length > 0 ? 1 : 0;
}

process.exitCode = await main();
