// The built command, killed if it takes more memory than docs/limits.md allows. The cap on time is the test's own.
import { addDays } from '@facility/domain/calendar';
import { request } from 'undici';
import { describe, expect, onTestFinished, test } from 'vitest';
import { clientAt } from '../testing/client';
import { startServerProcess } from '../testing/command';
import { crowd } from '../testing/crowded';
import { storageForTest } from '../testing/forTest';
import { asPhotoBody, interlacedPng, peakMegabytes, phoneJpeg } from '../testing/heavyInput';
import { startStudio } from '../testing/studio';
import { databaseAddressOf, readEnvironment } from './environment';

async function given(prepare = async (_studio, _facility) => {}) {
  const storage = await storageForTest();
  const studio = await startStudio({ address: databaseAddressOf(readEnvironment(storage)), now: Date.now() });
  const facility = await studio.facility();
  await prepare(studio, facility);
  await studio.close();
  const server = await startServerProcess([], storage);
  onTestFinished(() => server.stop('SIGKILL').then(() => {}));
  const client = clientAt(server.url, facility.owner.token);
  return {
    ...facility,
    client,
    async upload(body) {
      const headers = { authorization: `Bearer ${facility.owner.token}`, 'content-type': 'application/json' };
      const answer = await request(`${server.url}${facility.path}/photos`, { method: 'POST', headers, body });
      return (await answer.body.json()).code ?? answer.statusCode;
    },
    async under(megabytes, work) {
      const peak = await peakMegabytes(server.pid, megabytes, work);
      expect(peak).toBeLessThan(megabytes);
      expect(await client.get('/health')).toEqual({ status: 'ok' });
    },
  };
}

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));

describe.runIf(process.platform === 'linux')('under a cap on memory', () => {
  test('costly pictures at once are refused, and the largest phone photos among them are kept', async () => {
    const { upload, under } = await given();
    const [png, jpeg] = (await Promise.all([interlacedPng(), phoneJpeg()])).map(asPhotoBody);
    // A slow machine may tell the last in line to come back.
    const patiently = async (body) =>
      ((code) => (code === 'busy' ? patiently(body) : code))(await upload(body));
    await under(500, async () => {
      const outcomes = await Promise.all(times(14, (index) => patiently(index < 8 ? png : jpeg)));
      expect(outcomes).toEqual([...Array(8).fill('photoTooDemanding'), ...Array(6).fill(201)]);
    });
  });

  test('large bodies that are no photo are refused, however many come at once', async () => {
    const { upload, under } = await given();
    const bodies = {
      tooDeep: Buffer.alloc(12_000_000, '['),
      tooManyValues: Buffer.from(`[${'{},'.repeat(4_000_000)}{}]`),
      invalidInput: Buffer.from(JSON.stringify({ picture: '한'.padEnd(12_000_000) })),
    };
    await under(500, async () => {
      const sent = times(5, () => Object.entries(bodies)).flat();
      expect(await Promise.all(sent.map(([, body]) => upload(body)))).toEqual(sent.map(([code]) => code));
    });
  });

  test('1,000 instructors who each give 199 class types are listed, day after day', async () => {
    const { client, path, today, under } = await given(({ db }, { id }) => crowd(db, id));
    await under(250, async () => {
      const days = times(60, (index) => addDays(today(), index + 1));
      const sizes = await Promise.all(
        days.map(async (day) => (await client.get(`${path}/slots?day=${day}`)).free.length),
      );
      expect(Math.min(...sizes)).toBeGreaterThan(300);
    });
  });
});
