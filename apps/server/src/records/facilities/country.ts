import { DEFAULT_COUNTRY, isPhoneCountry } from '@facility/domain/contact';
import { getCountryForTimezone } from 'countries-and-timezones';

/** Where its staff's numbers with no country code are read: the country of its time zone, if that has one. */
export function countryOf({ timeZone }: { timeZone: string }): string {
  const country = getCountryForTimezone(timeZone)?.id;
  return country && isPhoneCountry(country) ? country : DEFAULT_COUNTRY;
}
