import type { FastifySchemaCompiler, FastifyServerOptions } from 'fastify';
import type { z } from 'zod';
import { serialize } from './serialize';
import { validatorOf } from './validation';

// The one header that is declared, the key, is checked by `readKey`.
const check: FastifySchemaCompiler<z.ZodType> = ({ schema, httpPart }) =>
  httpPart === 'headers' ? () => true : validatorOf(schema);

/**
 * Given as an option, these keep Fastify from loading its own compilers, which the build leaves out. Its types
 * describe only those.
 */
export const ZOD_COMPILERS = {
  compilersFactory: { buildValidator: () => check, buildSerializer: () => serialize },
} as unknown as FastifyServerOptions['schemaController'];
