import moment from 'moment-timezone';
import { formatCount } from '../league/text';
import { DATE_FORMAT, MINUTE_MS } from '../league/time';

export const formatClockTime = (instant, timeZone) => moment.tz(instant, timeZone).format('HH:mm');

export const formatWeekday = (instant, timeZone) => moment.tz(instant, timeZone).format('dddd');

export const formatMinuteOfDay = (minute) => moment.utc(minute * MINUTE_MS).format('HH:mm');

export const formatDayHeading = (date) => moment.utc(date).format('dddd D MMMM');

export const formatDateRange = ({ from, to }) =>
  `${moment.utc(from).format('D MMM')} – ${moment.utc(to).format('D MMM YYYY')}`;

export const getMonday = (date) => moment.utc(date).startOf('isoWeek').format(DATE_FORMAT);

/** The time for an instant today, otherwise its date. */
export function formatTimestamp(instant, timeZone, now) {
  const local = moment.tz(instant, timeZone);
  return local.format(local.isSame(now, 'day') ? 'HH:mm' : 'D MMM');
}

/** The two largest units: "2 days 3 h", "1 h 30 min", "45 min". */
export function formatDuration(durationMs) {
  const duration = moment.duration(Math.max(1, Math.ceil(durationMs / MINUTE_MS)), 'minutes');
  const days = Math.floor(duration.asDays());
  const parts = [
    days && formatCount(days, 'day'),
    duration.hours() && `${duration.hours()} h`,
    !days && duration.minutes() && `${duration.minutes()} min`,
  ];
  return parts.filter(Boolean).join(' ');
}
