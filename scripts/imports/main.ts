import { importViolations } from './violations';
import { writerViolations } from './writers';

const violations = [...(await importViolations(process.cwd())), ...writerViolations(process.cwd())];
console.log(violations.join('\n') || 'Every import and write follows the architecture.');
process.exitCode = violations.length > 0 ? 1 : 0;
