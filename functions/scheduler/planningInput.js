import { logger } from 'firebase-functions/logger';
import keyBy from 'lodash/keyBy.js';
import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';
import zipWith from 'lodash/zipWith.js';
import moment from 'moment-timezone';
import { isInOpenSeason } from '../../league/fixtures/fixture.js';
import { parseAvailability } from '../../league/scheduling/availability.js';

const isValidTournament = (tournament) =>
  Number.isFinite(tournament?.deadlineAt) && Number.isFinite(tournament.matchMinutes);

const isValidPlayer = (player) =>
  Array.isArray(player.bookings) && moment.tz.zone(String(player.timeZone));

function createPlayerInput(calendar, availabilityDocument) {
  const availability = parseAvailability(availabilityDocument);
  const postponedRanges = (calendar?.postponedDates ?? []).map((date) => ({
    from: date,
    to: date,
  }));
  return { ...calendar, ...availability, away: [...availability.away, ...postponedRanges] };
}

/** The planner's input for `fixtures`. A fixture that depends on a corrupt document is skipped. */
export async function loadPlanningInput(reader, fixtures, now) {
  const playerIds = uniq(fixtures.flatMap((fixture) => fixture.playerIds));
  const [tournaments, calendars, availabilities] = await Promise.all([
    reader.getDocuments('tournaments', uniq(fixtures.map((fixture) => fixture.tournamentId))),
    reader.getDocuments('calendars', playerIds),
    reader.getDocuments('availabilitySlots', playerIds),
  ]);
  const players = zipWith(calendars, availabilities, createPlayerInput);
  const playersById = keyBy(players.filter(isValidPlayer), 'id');
  const tournamentsById = keyBy(tournaments.filter(isValidTournament), 'id');

  const [valid, invalid] = partition(
    fixtures,
    (fixture) =>
      tournamentsById[fixture.tournamentId] && fixture.playerIds.every((id) => playersById[id]),
  );
  if (invalid.length > 0) {
    logger.error('Skipped fixtures with an invalid tournament or calendar document', {
      fixtureIds: invalid.map((fixture) => fixture.id),
    });
  }
  const isPlannable = (fixture) => {
    const tournament = tournamentsById[fixture.tournamentId];
    return isInOpenSeason(fixture, tournament) && tournament.seasonSetupDueAt === null;
  };
  return { fixtures: valid.filter(isPlannable), tournamentsById, playersById, now };
}
