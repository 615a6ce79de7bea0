import { importViolations } from './violations';

const violations = await importViolations(process.cwd());
console.log(violations.join('\n') || 'Every import follows the architecture.');
process.exitCode = violations.length > 0 ? 1 : 0;
