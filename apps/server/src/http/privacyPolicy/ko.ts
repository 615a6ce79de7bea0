import { policy as english } from './en';

export const policy: typeof english = english;
