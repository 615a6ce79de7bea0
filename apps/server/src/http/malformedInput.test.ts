import { latinIn } from '@facility/domain/words/testing/latin';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seededRandom } from '../seededRandom';
import { startStudio } from '../testing/studio';
import { fullFacility, rightfulCaller } from './testing/fullFacility';
import { example, fieldsOf, readOperations, send } from './testing/requests';

const SEED = process.env.FUZZ_SEED ?? '1';
/** How many of the values below each field is sent. */
const VALUES_EACH = Number(process.env.FUZZ_VALUES ?? 4);

/** What was sent, as a refusal repeats it. */
const QUOTED = /“.*?”/gs;

const nested = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));
const cursorOf = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

const ODD_VALUES = [
  ...[undefined, null, true, {}, [], [null], nested(500), { toString: 1 }, Array(5000).fill(1)],
  ...[0, -1, 1.5, 2 ** 31, 2 ** 53, -(2 ** 63), 1e308],
  ...[
    '',
    ' ',
    '\u0000',
    '\ud800',
    '😀',
    "'; --",
    '%_\\',
    '__proto__',
    'constructor',
    '=1+1',
    'x'.repeat(9000),
  ],
  ...[
    '2026-02-30',
    '0000-01-01',
    '2026-13',
    '24:00',
    '+275760-09-13T00:00:00.000Z',
    '9999-12-31T23:30:00.000Z',
  ],
];

/** Values at the edge of what the schema accepts, which reach the rules and the database. */
function extremesOf({ name, schema }) {
  if (name === 'cursor')
    return [-1, 1e300, '\u0000', ['\u0000', '\u0000'], [1e300, 'x'], [2 ** 53 - 1, '']].map(cursorOf);
  if (schema.format === 'date') return ['2000-01-01', '2099-12-31'];
  if (/month$/i.test(name)) return ['2000-01', '2099-12'];
  return [
    schema.minimum,
    schema.maximum,
    schema.maxLength && '한'.repeat(Math.min(schema.maxLength, 5000)),
    ...(schema.enum?.slice(0, 10) ?? []),
  ].filter((value) => value !== undefined);
}

const operations = await readOperations();
let studio, shared;

beforeAll(async () => {
  studio = await startStudio();
  shared = await fullFacility(studio);
});
afterAll(() => studio.close());

const fieldsToTry = ({ schema }) => fieldsOf(schema).filter(({ way }) => way.length > 1 || way[0] === 'body');

test.each(
  operations
    .filter((operation) => fieldsToTry(operation).length > 0)
    .map((operation) => [operation.name, operation]),
)('%s answers odd input with a result or a clear refusal', async (_name, operation) => {
  const random = seededRandom(`${SEED} ${operation.name}`);
  const place = operation.method === 'get' ? shared : await fullFacility(studio);
  const caller = await rightfulCaller(place, operation.access);
  let sends = 0;
  for (const field of fieldsToTry(operation)) {
    const odd = Array.from(
      { length: VALUES_EACH },
      () => ODD_VALUES[Math.floor(random() * ODD_VALUES.length)],
    );
    for (const value of [...odd, ...extremesOf(field)]) {
      const language = (sends += 1) % 2 ? 'ko' : 'en';
      const { status, body } = await send(
        caller,
        operation,
        example(operation.schema, place.values, { way: field.way, value }),
        undefined,
        { 'accept-language': language },
      );
      const sent = `${field.way.join('.')} = ${JSON.stringify(value)?.slice(0, 60)}`;
      expect(status, sent).toBeLessThan(500);
      if (status >= 400)
        expect(body, sent).toMatchObject({
          code: expect.any(String),
          message: expect.stringMatching(/^.{5,400}$/s),
        });
      if (status >= 400 && language === 'ko')
        expect(latinIn(body.message.replaceAll(QUOTED, '')), `${sent}: ${body.message}`).toBeUndefined();
    }
  }
});
