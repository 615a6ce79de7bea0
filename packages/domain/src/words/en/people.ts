export const people = {
  /** In place of a name that was erased. */
  deletedAccount: 'Deleted account',
  /** For one who gave no name, and stays on as a manager. */
  formerOwner: 'Former owner',
};
