export const signIn = {
  subject: 'Your sign-in code',
  message: ({ code }: { code: string }): string =>
    `Your Facility Booking code is ${code}. It works for 5 minutes.`,
};
