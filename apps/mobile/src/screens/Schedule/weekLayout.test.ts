import { axisFor, layOutDay } from './weekLayout';

const at = (...ranges) => ranges.map((range) => ({ startTime: range.slice(0, 5), endTime: range.slice(6) }));
const lanesOf = (...ranges) => layOutDay(at(...ranges), 40).map(({ lane, lanes }) => `${lane + 1}/${lanes}`);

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
  const span = ({ hours }) => [hours[0].start / 60, hours.at(-1).start / 60 + 1];
  expect(span(axisFor([], 600))).toEqual([7, 21]);
  expect(span(axisFor(at('05:30-06:30', '23:45-00:45'), 600))).toEqual([5, 24]);
});

test.each([300, 596, 900, 1400])(
  'in %i points every tile can be pressed, and idle hours give way',
  (room) => {
    const sessions = at('06:30-06:45', '10:00-10:50', '11:00-12:00', '19:40-20:10', '23:45-00:45');
    const { topOf, shortest } = axisFor(sessions, room);
    const tiles = layOutDay(sessions, shortest);
    for (const { from, to } of tiles) expect(topOf(to) - topOf(from)).toBeGreaterThanOrEqual(45);
    expect(tiles.map(({ lanes }) => lanes)).toEqual([1, 1, 1, 1, 1]);
    expect(topOf(24 * 60)).toBeLessThanOrEqual(Math.max(room, 7 * 45 + 11 * 18));
  },
);
