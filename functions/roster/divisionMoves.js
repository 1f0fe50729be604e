import { getDivisionId, getMembershipId } from '../../league/documentIds.js';
import { applyDeparture, applyReturn } from '../../league/fixtures/rosterChanges.js';
import { pairLateEntrant } from '../../league/pairing.js';
import { listActiveIds } from '../../league/standings.js';
import { addTournamentAlert } from '../alerts/addAlert.js';
import { addCancellationAlerts } from '../fixtures/fixtureAlerts.js';
import { saveFixtureChanges, saveNewFixtures } from '../fixtures/saveFixtures.js';
import { updateTable } from '../standings/tables.js';
import { selectDivisionFixtures, selectMemberFixtures } from '../store/queries.js';

function saveEntrant(transaction, tournament, { divisionId, userId, gamerTag }, isActive) {
  return updateTable(transaction, tournament, divisionId, ({ entrants }) => ({
    entrants: [
      ...entrants.filter((entrant) => entrant.userId !== userId),
      { userId, gamerTag, isActive },
    ],
  }));
}

export async function exitDivision(transaction, tournament, membership) {
  await saveEntrant(transaction, tournament, membership, false);
  if (tournament.status !== 'active') return;
  const fixtures = await transaction.findDocuments(
    selectMemberFixtures(membership.divisionId, tournament.seasonNumber, membership.userId),
  );
  const changes = fixtures.map((before) => ({
    before,
    after: applyDeparture(before, transaction.now),
  }));
  await saveFixtureChanges(transaction, changes);
  await addCancellationAlerts(
    transaction,
    fixtures.filter((fixture) => fixture.status === 'scheduled'),
    membership.userId,
  );
  // During a season's setup, this player's other leagues may still await a freed time.
  if (tournament.seasonSetupDueAt !== null)
    transaction.enqueueTask('schedulePlayers', [membership.userId]);
}

export async function enterDivision(transaction, tournament, membership) {
  const { divisionId, userId } = membership;
  const table = await saveEntrant(transaction, tournament, membership, true);
  const division = await transaction.getDocument('divisions', divisionId);
  // A division that awaits its round-robin will include this player in it.
  if (division.pairedSeasonNumber !== tournament.seasonNumber) return;

  const activeIds = listActiveIds(table.rows);
  const fixtures = await transaction.findDocuments(
    selectDivisionFixtures(divisionId, tournament.seasonNumber),
  );
  const returned = fixtures.filter(
    (fixture) =>
      fixture.hasDepartedPlayer &&
      fixture.playerIds.every((playerId) => activeIds.includes(playerId)),
  );
  await saveFixtureChanges(
    transaction,
    returned.map((before) => ({ before, after: applyReturn(before, transaction.now) })),
  );
  const pairings = pairLateEntrant({
    playerId: userId,
    opponentIds: activeIds.filter((playerId) => playerId !== userId),
    legs: tournament.legs,
    existingPairings: fixtures,
  });
  saveNewFixtures(transaction, tournament, table, pairings);
  transaction.enqueueTask('schedulePlayers', [userId]);
}

/** Applies `{ userId, toTier }` moves. All exits precede all entries, so swapped players aren't paired. */
export async function applyMoves(transaction, tournament, moves) {
  const memberships = await transaction.getDocuments(
    'memberships',
    moves.map((move) => getMembershipId(tournament.id, move.userId)),
  );
  for (const membership of memberships) await exitDivision(transaction, tournament, membership);
  for (const [index, membership] of memberships.entries()) {
    const moved = { ...membership, divisionId: getDivisionId(tournament.id, moves[index].toTier) };
    await enterDivision(transaction, tournament, transaction.saveDocument('memberships', moved));
    if (tournament.status !== 'active') continue;
    const { name } = await transaction.getDocument('divisions', moved.divisionId);
    addTournamentAlert(
      transaction,
      tournament,
      moved.userId,
      `An admin moved you to ${name}. New matches replace your unplayed ones.`,
    );
  }
}
