import { z } from 'zod';

/** The schema as one generated function, which is several times faster. Made when first needed, to keep the start quick. */
export function compiledOnUse<T>(schema: z.ZodType<T>): () => z.ZodType<T> {
  let compiled: z.ZodType<T> | undefined;
  return () => (compiled ??= z.compile(schema));
}
