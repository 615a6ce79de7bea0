import { parseContact } from '@facility/domain/contact';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import type { DatabaseAddress } from '../database/database';
import { isLoopback } from '../loopback';
import { LOCAL_OUTCOMES } from '../services/localPayments';
import { StartupError } from '../startupError';

const LOG_LEVELS = ['error', 'warn', 'info', 'silent'] as const;

const wholeNumber = (min: number, max: number): z.ZodType<number> => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int(error).min(min, error).max(max, error);
};

const oneOf = <const Value extends string>(values: readonly Value[]): z.ZodType<Value> =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(values, `must be one of ${values.join(', ')}`));

const partsAre =
  (acceptable: (parts: URL) => boolean) =>
  (url: string): boolean =>
    URL.canParse(url) && acceptable(new URL(url));

/** Codes and tokens travel to these, so plain HTTP is for this computer only. */
const secureUrl = z
  .url({ protocol: /^https?$/, error: 'must be an address that starts with https://', abort: true })
  .refine(
    partsAre(({ protocol, hostname }) => protocol === 'https:' || isLoopback(hostname)),
    'must use https://',
  );

const publicUrl = secureUrl.refine(
  partsAre(({ pathname }) => pathname === '/'),
  'must have no path: the app is served from the root of its host',
);

// `fetch` refuses such an address, so no code would ever be sent.
const gatewayUrl = secureUrl.refine(
  partsAre(({ username, password }) => !username && !password),
  'must hold no user name or password. Set SMS_GATEWAY_TOKEN instead',
);

// A bare # / or ? in a password ends the host early, and leaves the @ behind it.
const mailUrl = z
  .string()
  .regex(/^smtps?:\/\/[^/?#]/i, 'must be an address that starts with smtp:// or smtps://')
  .refine(
    partsAre(({ pathname, search, hash }) => !(pathname + search + hash).includes('@')),
    'could not be read. Check its port, and percent-encode the punctuation in its password',
  );

const proxy = z.union([z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

/** A range of /0 would believe anyone. */
const isProxy = (entry: string): boolean => proxy.safeParse(entry).success && !entry.endsWith('/0');

/** A number read in the wrong country would make a stranger an administrator, so each needs its country code. */
const contactList = z.string().transform((list, context) => {
  try {
    const entries = list.split(/[,;\n]/).filter((entry) => entry.trim());
    if (entries.length > 0 && entries.every((entry) => /[@+]/.test(entry)))
      return entries.map((entry) => parseContact(entry).value);
  } catch {
    // The sentence below says what is wanted.
  }
  context.addIssue(
    'must list e-mail addresses, or phone numbers that start with +, with commas between them',
  );
  return z.NEVER;
});

const variables = z.object({
  PORT: wholeNumber(0, 65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().regex(/^[^~]/, 'must spell out the folder that ~ stands for').default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  PUBLIC_URL: publicUrl.optional(),
  PRIVACY_URL: secureUrl.optional(),
  SMTP_URL: mailUrl.optional(),
  MAIL_FROM: z.string().regex(/\S@\S/, 'must be an e-mail address').optional(),
  SMS_GATEWAY_URL: gatewayUrl.optional(),
  SMS_GATEWAY_TOKEN: z
    .string()
    .regex(/^[ -~]+$/, 'must be plain ASCII. Look for curly quotes')
    .optional(),
  SMS_MESSAGES: oneOf(['on', 'off']).default('off'),
  PAYMENT_MODULE: z.string().optional(),
  PAYMENT_TIMEOUT_MS: wholeNumber(100, 120_000).default(15_000),
  LOCAL_PAYMENT: oneOf(LOCAL_OUTCOMES).default('paid'),
  TRUST_PROXY: z
    .string()
    .transform((list) => (/^none$/i.test(list) ? [] : list.split(/[\s,]+/).filter(Boolean)))
    .refine(
      (list) => list.every(isProxy),
      'must list your proxies’ addresses, such as 127.0.0.1 or 10.0.0.0/8, or be none',
    )
    .optional(),
  ADMIN_CONTACTS: contactList.optional(),
  RATE_LIMIT_PER_MINUTE: wholeNumber(1, 100_000_000).default(3000),
  LOG_LEVEL: oneOf(LOG_LEVELS).optional(),
});

export type Environment = z.infer<typeof variables>;

/** Docker's `--env-file` passes a value's quotes on. */
const unquoted = (value = ''): string => value.trim().replace(/^(["'])(.*)\1$/, '$2');

/** An empty variable counts as unset. A bad one is named, and its value never shown: it may hold a password. */
export function readEnvironment(source: NodeJS.ProcessEnv): Environment {
  const given = Object.entries(source)
    .map(([name, value]) => [name, unquoted(value)])
    .filter(([, value]) => value);
  const result = variables.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new StartupError(`${String(issue?.path[0])} ${issue?.message}.`);
}

export const sqliteFileOf = (environment: Environment): string =>
  resolve(join(environment.DATA_DIR, 'facility.sqlite'));

export const databaseAddressOf = (environment: Environment): DatabaseAddress =>
  environment.DATABASE_URL
    ? { engine: 'postgres', url: environment.DATABASE_URL }
    : { engine: 'sqlite', file: sqliteFileOf(environment) };
