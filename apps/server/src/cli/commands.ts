// Every command but `serve`. Each gives what to print.
export { checkPayments } from './checkPayments';
export { backup, copyToPostgres, restore } from './copying';
export { readEnvironment } from './environment';
export { approve, listFacilities, suspend } from './facilities';
export { makeLive } from './makeLive';
