import moment from 'moment';

/** In display order, Monday first. `weekday` is the stored number, where 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0].map((weekday) => ({
  weekday,
  name: moment.weekdays(weekday),
  shortName: moment.weekdaysShort(weekday),
}));
