import { MINUTE } from '@facility/domain/calendar';
import { POSITION_TIMEOUT } from '../positionTimeout';

type Fix = GeolocationPosition | null;

/** The browser's own cache is reached through `maximumAge` below. */
export const lastKnownFix = async (): Promise<Fix> => null;

export const currentFix = (precise: boolean): Promise<Fix> =>
  new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(resolve, reject, {
      enableHighAccuracy: precise,
      maximumAge: precise ? 0 : MINUTE,
      timeout: POSITION_TIMEOUT,
    });
  });
