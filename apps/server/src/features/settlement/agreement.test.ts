import { SCENARIO_MONTHS, scenarios } from '@facility/domain/settlement/testing/arbitraries';
import { comparable, figuresOf, readCases, settleInOrder } from '@facility/domain/settlement/testing/cases';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { startStudio } from '../../testing/studio';
import { expectToAddUp } from './testing/addsUp';
import { lock, wholeMonth } from './testing/months';
import { givenScenario } from './testing/scenario';

let studio;
beforeAll(async () => {
  studio = await startStudio();
  return () => studio.close();
});

describe('the worked cases, through the database and the API', () => {
  test.each(readCases('').map((entry) => [entry.name, entry]))('%s', async (_name, entry) => {
    const { figures } = await givenScenario(studio, entry);
    for (const [month, expected] of Object.entries(entry.expected)) {
      expect(comparable(await figures(month)), month).toEqual(comparable(expected));
    }
  });
});

describe('generated studios', () => {
  const months = ['2026-08', ...SCENARIO_MONTHS];
  const samples = fc.sample(scenarios, { seed: 7, numRuns: 8 });

  test.each(samples.map((scenario, index) => [index, scenario]))(
    'studio %i matches the pure calculation, and reads the same once locked',
    async (_index, generated) => {
      const { facility, figures } = await givenScenario(studio, generated);
      async function expectPureFigures(scenario) {
        for (const [index, settlement] of settleInOrder(scenario, months).entries()) {
          expect(comparable(await figures(months[index]))).toEqual(comparable(figuresOf(settlement)));
        }
      }
      await expectPureFigures(generated);

      const now = '2026-12-05T00:00:00Z';
      studio.clock.set(now);
      for (const month of months) {
        const draft = await wholeMonth(facility, month);
        expectToAddUp(draft);
        await lock(facility, month);
        expect(await wholeMonth(facility, month)).toEqual(draft);
      }
      await expectPureFigures({ ...generated, now });
    },
  );
});
