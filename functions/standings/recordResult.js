import { FieldValue } from 'firebase-admin/firestore';
import mapValues from 'lodash/mapValues.js';
import unionBy from 'lodash/unionBy.js';
import { getGamerTag, listExistingPlayerIds } from '../../league/fixtures/fixture.js';
import { getRecordDelta } from '../../league/playerStats.js';
import { updateTable } from './tables.js';

/** Updates the table, statistics and head-to-head for a result that is new, corrected or voided. */
export async function recordResultChange(transaction, change) {
  const fixture = change.after;
  const tournament = await transaction.getDocument('tournaments', fixture.tournamentId);
  // A player who left with a report pending has no row until that result is confirmed.
  const departedEntrants = fixture.playerIds.map((userId) => ({
    userId,
    gamerTag: getGamerTag(fixture, userId),
    isActive: false,
  }));
  await updateTable(transaction, tournament, fixture.divisionId, ({ entrants, results }) => {
    const otherResults = results.filter((result) => result.id !== fixture.id);
    return {
      entrants: unionBy(entrants, departedEntrants, 'userId'),
      results: fixture.status === 'confirmed' ? [...otherResults, fixture] : otherResults,
    };
  });

  const incrementsByPlayer = {};
  for (const userId of listExistingPlayerIds(fixture)) {
    incrementsByPlayer[userId] = mapValues(getRecordDelta(change, userId), (delta) =>
      FieldValue.increment(delta),
    );
    transaction.mergeFields('playerStats', userId, incrementsByPlayer[userId]);
  }
  transaction.mergeFields('headToHead', fixture.pairId, incrementsByPlayer);
}
