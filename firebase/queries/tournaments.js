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

export const selectDivision = (divisionId) => ({ collection: 'divisions', id: divisionId });

export const selectPlayerMemberships = (userId) => ({
  collection: 'memberships',
  where: [['userId', '==', userId]],
  orderBy: [['joinedAt', 'desc']],
});

const selectInTournament = (collection, tournamentId, ...filters) => ({
  collection,
  where: [['tournamentId', '==', tournamentId], ...filters],
});

export const selectJoinCodes = (tournamentId) => selectInTournament('joinCodes', tournamentId);

export const selectStandings = (tournamentId, seasonNumber) =>
  selectInTournament('standings', tournamentId, ['seasonNumber', '==', seasonNumber]);

export const selectFormerMembers = (tournamentId) =>
  selectInTournament('memberships', tournamentId, ['active', '==', false]);

export const selectMembersWithoutAvailability = (tournamentId) =>
  selectInTournament(
    'memberships',
    tournamentId,
    ['active', '==', true],
    ['hasAvailability', '==', false],
  );
