import { isAdmin } from '../../league/roles.js';
import { selectTournamentAbuseReports } from '../store/queries.js';

/** Hands a tournament's abuse reports to the moderators when its admins can no longer judge them. */
export async function escalateAbuseReports({ store }, tournamentId) {
  const tournament = await store.getDocument('tournaments', tournamentId);
  for (const { id, subjectId } of await store.findDocuments(
    selectTournamentAbuseReports(tournamentId),
  )) {
    if (!tournament || isAdmin(tournament, subjectId))
      await store.updateIfExists('abuseReports', id, { tournamentId: null });
  }
}
