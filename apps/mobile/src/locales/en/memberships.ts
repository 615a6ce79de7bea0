export const memberships = {} as const;
