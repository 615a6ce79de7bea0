import { ENGLISH } from '@facility/domain/words/index';

/** A record's name is empty once its person has deleted their account. */
export const shownName = (name: string): string => name || ENGLISH.people.deletedAccount;
