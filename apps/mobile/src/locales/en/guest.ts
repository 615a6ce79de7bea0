export const guest = {
  lookAround: 'Look around without signing in',
  signInToContinue: 'Sign in to continue. You will pick up where you left off.',
  havePass: 'Have a pass here? Sign in to book with it.',
} as const;
