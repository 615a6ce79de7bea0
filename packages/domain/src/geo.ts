import { invalid } from './refusal';

export interface Position {
  lat: number;
  lng: number;
}

const EARTH_RADIUS_METRES = 6_371_008.8;
const radians = (degrees: number): number => (degrees * Math.PI) / 180;

/** Along a great circle (the haversine formula). */
export function metresBetween(a: Position, b: Position): number {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Places at the same distance keep their order. */
export const nearestFirst = <Place extends Position>(
  places: readonly Place[],
  origin: Position,
): (Place & { metres: number })[] =>
  places
    .map((place) => ({ ...place, metres: metresBetween(origin, place) }))
    .sort((a, b) => a.metres - b.metres);

/** An approximate position is off by a kilometre or more, so its distances are whole kilometres. */
export function roundDistance(metres: number, approximate: boolean): { amount: number; unit: 'm' | 'km' } {
  if (approximate || metres >= 10_000) return { amount: Math.max(1, Math.round(metres / 1000)), unit: 'km' };
  const tens = Math.max(10, Math.round(metres / 10) * 10);
  return tens < 1000 ? { amount: tens, unit: 'm' } : { amount: Math.round(metres / 100) / 10, unit: 'km' };
}

/** Five decimals are about a metre. */
export const formatPosition = ({ lat, lng }: Position): string => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

const NUMBER = String.raw`\d{1,3}(?:[.,]\d+)?`;
const ANGLE = String.raw`([+-]?)(${NUMBER})(?: ?°(?: ?(${NUMBER}) ?'(?: ?(${NUMBER}) ?")?)?)?`;
const PAIR = new RegExp(`^${ANGLE} ?([NS]?)(?: ?[,;/] ?| )${ANGLE} ?([EW]?)$`);
const MAP_LINK = /^HTTPS?:\S*?(?:@|[?&](?:Q|QUERY|LL)=)(-?\d+\.\d+)(?:,|%2C)(-?\d+\.\d+)/;

function degreesOf([sign, degrees, minutes, seconds, hemisphere]: (string | undefined)[]): number {
  const [whole = 0, sixtieths = 0, rest = 0] = [degrees, minutes, seconds].map((part) =>
    Number((part ?? '0').replace(',', '.')),
  );
  if (sixtieths >= 60 || rest >= 60 || (sign && hemisphere)) return NaN;
  const negative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return (negative ? -1 : 1) * (whole + sixtieths / 60 + rest / 3600);
}

const unreadable = (): Error => invalid('unreadable');

/** Reads latitude then longitude as map apps copy them: decimals, degrees and minutes, or a link. */
export function parsePosition(typed: string): Position {
  const text = typed
    .replace(/[″”]/g, '"')
    .replace(/[′’]/g, "'")
    .normalize('NFKC')
    .replace(/[−–]/g, '-')
    .replace(/[\s()[\]]+/g, ' ')
    .trim()
    .toUpperCase();
  // "37,56" may be one number with a decimal comma.
  if (/^[+-]?\d+,\d+$/.test(text)) throw unreadable();
  const parts = PAIR.exec(MAP_LINK.exec(text)?.slice(1).join(' ') ?? text);
  if (!parts) throw unreadable();
  const position = { lat: degreesOf(parts.slice(1, 6)), lng: degreesOf(parts.slice(6)) };
  if (Number.isNaN(position.lat + position.lng)) throw unreadable();
  if (Math.abs(position.lat) > 90) {
    throw invalid('latitudeRange');
  }
  if (Math.abs(position.lng) > 180) throw invalid('longitudeRange');
  return position;
}
