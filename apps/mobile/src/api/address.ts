import { Platform } from 'react-native';

/** The web build is served by the API itself. A phone is told where it is at build time. */
export const API_URL =
  Platform.OS === 'web'
    ? window.location.origin
    : (process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000').replace(/\/+$/, '');

/** The full address of a path that the server gave, such as a photo's. */
export const apiUrl = (path: string): string => API_URL + path;

export const photoUrl = (photoId: string): string => apiUrl(`/photos/${photoId}`);
