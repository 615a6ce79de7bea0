import { nearestFirst, type Position } from '@facility/domain/geo';

export interface Place extends Position {
  id: string;
  name: string;
  areaText?: string;
}

export interface PlacesMapProps {
  places: readonly Place[];
  /** Without it, the map starts with every place in view. */
  centre?: Position;
  onOpen?: (id: string) => void;
  onPick?: (position: Position) => void;
  onFailed: () => void;
}

export interface Region {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

const NEIGHBOURHOOD_DEGREES = 0.04;
/** Each marker is a native view, and thousands would stall the map. */
const MOST_MARKERS = 150;

function spanOf(angles: number[], widest: number): [middle: number, width: number] {
  const [low, high] = [Math.min(...angles), Math.max(...angles)];
  return [(low + high) / 2, Math.min(widest, (high - low) * 1.2 + NEIGHBOURHOOD_DEGREES)];
}

export function regionAround(positions: readonly Position[]): Region | undefined {
  if (positions.length === 0) return undefined;
  const [latitude, latitudeDelta] = spanOf(
    positions.map(({ lat }) => lat),
    160,
  );
  const [longitude, longitudeDelta] = spanOf(
    positions.map(({ lng }) => lng),
    340,
  );
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

/** The places nearest to where the map is looking. */
export const placesToMark = (places: readonly Place[], region: Region | undefined): Place[] =>
  (region ? nearestFirst(places, { lat: region.latitude, lng: region.longitude }) : places).slice(
    0,
    MOST_MARKERS,
  );
