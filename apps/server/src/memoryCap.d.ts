export function endAboveMegabytes(megabytes: number): void;
