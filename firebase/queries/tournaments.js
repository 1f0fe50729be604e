export const selectTournament = (tournamentId) => ({ collection: 'tournaments', id: tournamentId });

/** The statuses sort as active, draft, finished. */
export const selectPlayerTournaments = (userId) => ({
  collection: 'tournaments',
  where: [['memberIds', 'array-contains', userId]],
  orderBy: [
    ['status', 'asc'],
    ['createdAt', 'desc'],
  ],
});

const selectInTournament = (collection, tournamentId, ...filters) => ({
  collection,
  where: [['tournamentId', '==', tournamentId], ...filters],
});

export const selectJoinCodes = (tournamentId) => selectInTournament('joinCodes', tournamentId);

export const selectStandings = (tournamentId, seasonNumber) =>
  selectInTournament('standings', tournamentId, ['seasonNumber', '==', seasonNumber]);

export const selectRemovedMembers = (tournamentId) =>
  selectInTournament('memberships', tournamentId, ['departure', '==', 'removed']);

export const selectMembersWithoutAvailability = (tournamentId) =>
  selectInTournament(
    'memberships',
    tournamentId,
    ['active', '==', true],
    ['hasAvailability', '==', false],
  );
