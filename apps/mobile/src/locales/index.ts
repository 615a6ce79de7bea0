export * from './format';
export * from './vocabulary';
export * from './words';
