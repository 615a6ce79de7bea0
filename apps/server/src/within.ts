/** Stops waiting after `limitMs`, and throws what `tooLate` makes. The work itself goes on. */
export function within<T>(limitMs: number, work: Promise<T>, tooLate: () => Error): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(tooLate()), limitMs);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** An error with the code that a socket's own timeout has. */
export const timedOut = (message: string): Error => Object.assign(new Error(message), { code: 'ETIMEDOUT' });
