/** Something that whoever runs the command must put right. It is printed as a sentence, with no stack. */
export class StartupError extends Error {
  override name = 'StartupError';
}

/** By name, since an error loses its class on the way out of a thread. */
export const isStartupError = (error: unknown): error is StartupError =>
  error instanceof Error && error.name === 'StartupError';
