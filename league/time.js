import moment from 'moment-timezone';
import { LIMITS } from './limits.js';
import { assertValidField } from './ruleViolation.js';

export const MINUTE_MS = 60_000;
/** Every time zone's midnight falls on a UTC quarter hour. */
export const QUARTER_HOUR_MS = 15 * MINUTE_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const DATE_FORMAT = 'YYYY-MM-DD';

export function toLocalDate(instant, timeZone) {
  return moment.tz(instant, timeZone).format(DATE_FORMAT);
}

export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** The half-open interval covering the inclusive local dates `from` to `to`. */
export function getDateRangeInterval({ from, to }, timeZone) {
  return {
    startAt: moment.tz(from, timeZone).valueOf(),
    endAt: moment.tz(addDays(to, 1), timeZone).valueOf(),
  };
}

export function getDeadlineRange(now, timeZone) {
  const minDate = toLocalDate(now, timeZone);
  const maxDate = moment.utc(minDate).add(LIMITS.seasonYears, 'years').format(DATE_FORMAT);
  return { minDate, maxDate };
}

/** Validates `deadline` and resolves it to the end of that date in `timeZone`. */
export function resolveDeadline(deadline, timeZone, now) {
  const { minDate, maxDate } = getDeadlineRange(now, timeZone);
  assertValidField(deadline >= minDate, 'deadline', 'The deadline can’t be in the past.');
  assertValidField(
    deadline <= maxDate,
    'deadline',
    `The deadline must be within ${LIMITS.seasonYears} years.`,
  );
  const { endAt } = getDateRangeInterval({ from: deadline, to: deadline }, timeZone);
  return { deadline, deadlineAt: endAt };
}

export function formatKickOff(instant, timeZone) {
  return moment.tz(instant, timeZone).format('ddd D MMM, HH:mm');
}

export function formatDate(date) {
  return moment.utc(date).format('D MMM YYYY');
}
