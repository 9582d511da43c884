import { buildSearchText } from '@wrenchbook/domain/values/text.js';
import COUNTRIES from '#i18n/countryTimeZones.json';
import { sortByText } from '../sortByText.js';

// Hermes has no Intl.supportedValuesOf, so the app ships the zones of the IANA database's zone.tab.
const COUNTRIES_BY_TIME_ZONE = new Map(
  COUNTRIES.flatMap((country) => country.timeZones.map((timeZone) => [timeZone, country])),
);

/** Returns the picker option of the IANA `timeZone`: its city, over its country's name in `language`. */
export function buildTimeZoneOption(timeZone, language) {
  const segments = timeZone.replace(/_/g, ' ').split('/');
  const countryName = COUNTRIES_BY_TIME_ZONE.get(timeZone)?.[language];
  return {
    value: timeZone,
    title: segments.at(-1),
    subtitle: countryName,
    searchText: buildSearchText([...segments, countryName]),
  };
}

/** Returns the options of `firstTimeZones`, followed by all others in the order of their cities. */
export function listTimeZoneOptions(firstTimeZones, language) {
  const sortedTimeZones = sortByText([...COUNTRIES_BY_TIME_ZONE.keys(), 'UTC'], (name) => name.split('/').at(-1));
  const timeZones = new Set([...firstTimeZones.filter(Boolean), ...sortedTimeZones]);
  return [...timeZones].map((timeZone) => buildTimeZoneOption(timeZone, language));
}
