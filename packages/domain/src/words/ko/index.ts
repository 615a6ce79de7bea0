import { english } from '../en';
import type { Catalogue } from '../index';

export const korean: Catalogue = { ...english };
