import { axisFor, layOutDay } from './weekLayout';

const at = (...ranges) => ranges.map((range) => ({ startTime: range.slice(0, 5), endTime: range.slice(6) }));
const lanesOf = (...ranges) => layOutDay(at(...ranges)).map(({ lane, lanes }) => `${lane + 1}/${lanes}`);

test('sessions share the width only while they overlap, and a freed lane is used again', () => {
  expect(lanesOf('09:00-11:00', '09:30-10:15', '10:15-11:00', '11:00-12:00')).toEqual([
    '1/2',
    '2/2',
    '2/2',
    '1/1',
  ]);
});

test('short sessions do not cover each other, and a fifth at once is left out', () => {
  expect(lanesOf('09:00-09:15', '09:15-09:30')).toEqual(['1/2', '2/2']);
  expect(lanesOf(...Array(5).fill('09:00-10:00'), '20:00-21:00')).toEqual([
    '1/4',
    '2/4',
    '3/4',
    '4/4',
    '1/1',
  ]);
});

test('the axis grows to hold early sessions, and ends at midnight', () => {
  expect(axisFor([])).toEqual({ from: 7 * 60, to: 21 * 60 });
  expect(axisFor(at('05:30-06:30', '23:45-00:45'))).toEqual({ from: 5 * 60, to: 24 * 60 });
});
