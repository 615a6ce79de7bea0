import type { FastifySerializerCompiler } from 'fastify';
import type { z } from 'zod';
import { compiledOnUse } from './compiled';

/** Writes a reply through its schema. A handler that returns the same frozen object again has it written once. */
export const serialize: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiled = compiledOnUse(schema);
  const write = (reply: unknown): string => JSON.stringify(compiled().parse(reply));
  const written = new WeakMap<object, Buffer>();
  return (reply: unknown) => {
    if (typeof reply !== 'object' || reply === null || !Object.isFrozen(reply)) return write(reply);
    const bytes = written.get(reply) ?? Buffer.from(write(reply));
    written.set(reply, bytes);
    // Fastify sends bytes as they are, though its types ask for text.
    return bytes as unknown as string;
  };
};
