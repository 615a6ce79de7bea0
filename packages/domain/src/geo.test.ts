import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatPosition, metresBetween, nearestFirst, parsePosition, roundDistance } from './geo';

const near = (lat, lng) => ({ lat: expect.closeTo(lat, 4), lng: expect.closeTo(lng, 4) });

test('distances match known arcs', () => {
  expect(metresBetween({ lat: 0, lng: 0 }, { lat: 1, lng: 0 })).toBeCloseTo(111_195, 0);
  expect(metresBetween({ lat: 90, lng: 0 }, { lat: -90, lng: 0 })).toBeCloseTo(20_015_114, 0);
  expect(metresBetween({ lat: 60, lng: 0 }, { lat: 60, lng: 0.01 })).toBeCloseTo(556, 0);
});

test('the nearest place may lie across the date line, and ties keep their order', () => {
  const places = [
    { name: 'a', lat: 0, lng: 170 },
    { name: 'b', lat: 0, lng: -179 },
    { name: 'c', lat: 0, lng: -179 },
  ];
  expect(nearestFirst(places, { lat: 0, lng: 179 }).map((place) => place.name)).toEqual(['b', 'c', 'a']);
});

test.each([
  [0, false, 10, 'm'],
  [344, false, 340, 'm'],
  [996, false, 1, 'km'],
  [1249, false, 1.2, 'km'],
  [12_600, false, 13, 'km'],
  [120, true, 1, 'km'],
  [2600, true, 3, 'km'],
])('%i m, approximate %s, rounds to %d %s', (metres, approximate, amount, unit) => {
  expect(roundDistance(metres, approximate)).toEqual({ amount, unit });
});

test.each([
  '37.5665, 126.978',
  '37.5665,126.978',
  ' (37.5665\t126.978) ',
  '37,5665; 126,978',
  '37,5665 126,978',
  '37,5665, 126,978',
  '３７.５６６５，１２６.９７８',
  '37.5665° n, 126.978° e',
  `37°33'59.4"N 126°58'40.8"E`,
  '37° 33′ 59.4″ N, 126° 58′ 40.8″ E',
  'https://maps.example/maps/@37.5665,126.978,17z',
  'https://maps.example/?ll=37.5665%2C126.978',
])('reads %s', (typed) => {
  expect(parsePosition(typed)).toEqual(near(37.5665, 126.978));
});

test.each(['−33.45, −70.66', '33.45 S 70.66 W'])('reads %s as south and west', (typed) => {
  expect(parsePosition(typed)).toEqual(near(-33.45, -70.66));
});

test.each([
  ['', 'unreadable'],
  ['Seoul', 'unreadable'],
  ['37.5665', 'unreadable'],
  ['37,56', 'unreadable'],
  ['-33.45 S, 70.66 W', 'unreadable'],
  [`37°75'N 126°58'E`, 'unreadable'],
  ['126.978, 37.5665', 'latitudeRange'],
  ['37.5, 181', 'longitudeRange'],
])('refuses "%s" as %s', (typed, fault) => {
  expect(() => parsePosition(typed)).toThrow(expect.objectContaining({ code: fault }));
});

test('a formatted position reads back', () => {
  const angle = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  fc.assert(
    fc.property(angle(90), angle(180), (lat, lng) => {
      expect(parsePosition(formatPosition({ lat, lng }))).toEqual(near(lat, lng));
    }),
    { seed: 1 },
  );
});
