import countBy from 'lodash/countBy.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { getOpponentTag } from '../../league/fixtures/fixture.js';
import { formatCount } from '../../league/text.js';
import { DAY_MS, formatKickOff } from '../../league/time.js';
import { addAlert, addFixtureAlert } from '../alerts/addAlert.js';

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
        ? { title: 'Match booked', body: `You play ${summary}` }
        : { title: `${others.length + 1} matches booked`, body: `First up: ${summary}` };
    addFixtureAlert(transaction, first, {
      ...text,
      userId,
      kind: 'fixture',
      eventKey: first.history.length,
    });
  }
}

/** Alerts each tournament's admins to newly blocked fixtures, at most once in 24 hours. */
export async function addBlockedAlerts(transaction, blockedFixtures, tournamentsById) {
  const countsByTournament = countBy(blockedFixtures, 'tournamentId');
  for (const internals of await transaction.getDocuments(
    'tournamentInternals',
    Object.keys(countsByTournament),
  )) {
    if (transaction.now < (internals.blockedAlertAt ?? 0) + DAY_MS) continue;
    transaction.saveDocument('tournamentInternals', {
      ...internals,
      blockedAlertAt: transaction.now,
    });
    const tournament = tournamentsById[internals.id];
    for (const userId of tournament.adminIds) {
      addAlert(transaction, {
        userId,
        kind: 'attention',
        eventKey: `${tournament.id}_${transaction.now}`,
        title: `${tournament.name} needs attention`,
        body: `${formatCount(countsByTournament[tournament.id], 'match', 'matches')} can’t be booked yet.`,
        subject: { tournamentId: tournament.id },
      });
    }
  }
}
