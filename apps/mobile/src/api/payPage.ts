import { Linking } from 'react-native';

export const RETURN_TO: 'phone' | 'web' = 'phone';

/** In the phone's own browser, from which a bank's or a card's app can be opened. */
export const showPayPage = (url: string): Promise<unknown> => Linking.openURL(url);
