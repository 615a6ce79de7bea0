import { v7 } from 'uuid';

/** Ids sort in the order they were made, which keeps index writes local and breaks ties in lists. */
export const newId = (): string => v7();
