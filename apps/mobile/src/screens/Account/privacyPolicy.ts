import { Linking } from 'react-native';
import { apiUrl } from '../../api/address';
import { toastError } from '../../components';
import { words } from '../../locales';

/** The server shows the page that ships with it, or leads on to its host's own. */
export const openPrivacyPolicy = (): void =>
  void Linking.openURL(apiUrl(`/privacy?lang=${words.formats.locale.language}`)).catch(toastError);
