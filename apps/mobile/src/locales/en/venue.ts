export const venue = {} as const;
