import * as Location from 'expo-location';
import { MINUTE } from '@facility/domain/calendar';

export type Fix = { coords: { latitude: number; longitude: number } } | null;

export const lastKnownFix = (): Promise<Fix> => Location.getLastKnownPositionAsync({ maxAge: 30 * MINUTE });

export const currentFix = (precise: boolean): Promise<Fix> =>
  Location.getCurrentPositionAsync({
    accuracy: precise ? Location.Accuracy.High : Location.Accuracy.Balanced,
    // Google's "improve location accuracy" dialog would be a second prompt, and one that nobody tapped for.
    mayShowUserSettingsDialog: false,
  });
