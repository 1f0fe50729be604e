import union from 'lodash/union.js';
import { BOOKING_RELEVANCE_MS } from '../../league/scheduling/playerSchedule.js';
import { toLocalDate } from '../../league/time.js';

/** Stops the scheduler from refilling the day from which a player postponed a match. */
export async function addPostponedDate(transaction, userId, kickOffAt) {
  const calendar = await transaction.getDocument('calendars', userId);
  const today = toLocalDate(transaction.now, calendar.timeZone);
  const dates = union(calendar.postponedDates, [toLocalDate(kickOffAt, calendar.timeZone)]);
  transaction.saveDocument('calendars', {
    ...calendar,
    postponedDates: dates.filter((date) => date >= today),
  });
}

/** Makes the players' calendars reflect the current times of `fixtures`, and prunes old bookings. */
export async function updateCalendars(transaction, fixtures) {
  const playerIds = [...new Set(fixtures.flatMap((fixture) => fixture.playerIds))];
  const fixtureIds = new Set(fixtures.map((fixture) => fixture.id));
  // A deleted account has no calendar.
  const calendars = (await transaction.getDocuments('calendars', playerIds)).filter(Boolean);
  for (const calendar of calendars) {
    const keptBookings = calendar.bookings.filter(
      ({ fixtureId, endAt }) =>
        !fixtureIds.has(fixtureId) && endAt > transaction.now - BOOKING_RELEVANCE_MS,
    );
    const newBookings = fixtures
      .filter((fixture) => fixture.scheduledAt !== null && fixture.playerIds.includes(calendar.id))
      .map(({ id, scheduledAt, endAt }) => ({ fixtureId: id, startAt: scheduledAt, endAt }));
    transaction.saveDocument('calendars', {
      ...calendar,
      bookings: [...keptBookings, ...newBookings],
    });
  }
}
