import { z } from 'zod';

export const MAX_SESSION_MINUTES = 720;
export const MAX_CATALOG_ITEMS = 200;
export const MAX_CAPACITY = 1000;

export const capacity = z.int().min(1).max(MAX_CAPACITY);
export const minutes = z.int().min(5).max(MAX_SESSION_MINUTES);
