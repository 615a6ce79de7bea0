export const people = {
  /** In place of a name that was erased. */
  deletedAccount: 'Deleted account',
};
