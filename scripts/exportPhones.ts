import { runAppScript } from './run';

// React Native ships the Hermes compiler for Linux on x64 only.
const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

process.exitCode = await runAppScript('export:phones', [...flags, ...process.argv.slice(2)]);
