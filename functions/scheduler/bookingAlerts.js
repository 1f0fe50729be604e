import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { getOpponentTag } from '../../league/fixtures/fixture.js';
import { formatKickOff } from '../../league/time.js';
import { addFixtureAlert } from '../alerts/addAlert.js';

/** One alert per player, however many of `bookedFixtures` are theirs. */
export function addBookingAlerts(transaction, bookedFixtures, playersById) {
  const sortedFixtures = sortBy(bookedFixtures, 'scheduledAt');
  for (const userId of uniq(bookedFixtures.flatMap((fixture) => fixture.playerIds))) {
    const [first, ...others] = sortedFixtures.filter((fixture) =>
      fixture.playerIds.includes(userId),
    );
    const summary = `${getOpponentTag(first, userId)}, ${formatKickOff(first.scheduledAt, playersById[userId].timeZone)}`;
    const text =
      others.length === 0
        ? { title: 'Match booked', body: `You play ${summary}`, kickOffAt: first.scheduledAt }
        : { title: `${others.length + 1} matches booked`, body: `First up: ${summary}` };
    addFixtureAlert(transaction, first, {
      ...text,
      userId,
      kind: 'fixture',
      eventKey: first.history.length,
    });
  }
}
