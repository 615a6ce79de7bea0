import { runAppScript } from './run';

process.exitCode = await runAppScript('export:phones', process.argv.slice(2));
