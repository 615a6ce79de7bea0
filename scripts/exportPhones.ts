import { runAppScript } from './run';

// React Native ships the Hermes compiler for Linux on x64 only.
const flags = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

// These bundles only show that the app compiles, so any address will do.
process.env.EXPO_PUBLIC_API_URL ??= 'https://booking.example';

process.exitCode = await runAppScript('export:phones', [...flags, ...process.argv.slice(2)]);
