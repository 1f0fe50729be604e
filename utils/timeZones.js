import { getCalendars } from 'expo-localization';
import moment from 'moment-timezone';
import { toSearchKey } from '../league/text';

/** The device's zone, or null if it has none that the time zone database knows. */
export function getDeviceTimeZone() {
  return moment.tz.zone(getCalendars()[0].timeZone ?? '')?.name ?? null;
}

export const formatZoneName = (timeZone) => timeZone.replace(/_/g, ' ');

export const formatZoneCity = (timeZone) => formatZoneName(timeZone.split('/').at(-1));

export const formatZoneTime = (timeZone, now) =>
  moment.tz(now, timeZone).format('HH:mm [now, UTC]Z');

export function searchTimeZones(text) {
  const searchKey = toSearchKey(formatZoneName(text));
  // Etc/ names are omitted because their signs are inverted.
  const names = moment.tz
    .names()
    .filter((name) => name === 'UTC' || (name.includes('/') && !name.startsWith('Etc/')));
  return names.filter((name) => toSearchKey(formatZoneName(name)).includes(searchKey));
}
