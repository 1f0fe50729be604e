import { formatCount } from '../../league/text.js';
import { DAY_MS } from '../../league/time.js';
import { addAlert } from '../alerts/addAlert.js';
import { selectBlockedFixtures } from '../store/queries.js';

/** Alerts the admins to blocked fixtures. Within 24 hours of the last alert, it is delayed instead. */
export async function addBlockedAlert(transaction, tournament, blockedCount) {
  const internals = await transaction.getDocument('tournamentInternals', tournament.id);
  const dueAt = (internals.blockedAlertAt ?? 0) + DAY_MS;
  if (transaction.now < dueAt) {
    transaction.saveDocument('jobs', {
      id: `blockedAlert_${tournament.id}`,
      tasks: { alertIfBlocked: [tournament.id] },
      isDelayed: true,
      dueAt,
    });
    return;
  }
  transaction.saveDocument('tournamentInternals', {
    ...internals,
    blockedAlertAt: transaction.now,
  });
  for (const userId of tournament.adminIds) {
    addAlert(transaction, {
      userId,
      kind: 'attention',
      eventKey: `${tournament.id}_${transaction.now}`,
      title: `${tournament.name} needs attention`,
      body: `${formatCount(blockedCount, 'match', 'matches')} can’t be booked yet.`,
      subject: { tournamentId: tournament.id },
    });
  }
}

export async function alertIfBlocked({ store }, tournamentId) {
  const tournament = await store.getDocument('tournaments', tournamentId);
  const blockedCount = await store.countDocuments(
    selectBlockedFixtures(tournamentId, tournament.seasonNumber),
  );
  if (blockedCount > 0)
    await store.runTransaction((transaction) =>
      addBlockedAlert(transaction, tournament, blockedCount),
    );
}
