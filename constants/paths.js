export const PATHS = {
  welcome: '/welcome',
  signIn: '/sign-in',
  signUp: '/sign-up',
  forgotPassword: '/forgot-password',
  chooseGamerTag: '/choose-gamer-tag',
  terms: '/legal/terms',
  privacy: '/legal/privacy',
  home: '/',
  schedule: '/schedule',
  availability: '/availability',
  awayAndPace: '/away-and-pace',
  alerts: '/alerts',
  createTournament: '/tournaments/create',
  joinTournament: '/tournaments/join',
  findPlayer: '/players/find',
  settings: '/settings',
  editProfile: '/settings/profile',
  timeZone: '/settings/time-zone',
  blockedPlayers: '/settings/blocked',
  moderation: '/settings/moderation',
  deleteAccount: '/settings/delete-account',
};

const joinSegments = (...segments) =>
  `/${segments.filter(Boolean).map(encodeURIComponent).join('/')}`;

/** `screen` is attention, edit, start, close, end or seasons. */
export const getTournamentPath = (tournamentId, screen) =>
  joinSegments('tournaments', tournamentId, screen);

export function getSeasonPath({ id, seasonNumber: currentSeasonNumber }, seasonNumber) {
  return seasonNumber === currentSeasonNumber
    ? getTournamentPath(id)
    : `${getTournamentPath(id, 'seasons')}?season=${seasonNumber}`;
}

/** `screen` is report, dispute, propose or set-time. */
export const getFixturePath = (fixtureId, screen) => joinSegments('fixtures', fixtureId, screen);

/** `screen` is followers or following. */
export const getPlayerPath = (userId, screen) => joinSegments('players', userId, screen);

export const getConversationPath = (conversationId) =>
  joinSegments('conversations', conversationId);

export const getInvitePath = (code) => joinSegments('invite', code);

export const getJoinPath = (code) => `${PATHS.joinTournament}?code=${encodeURIComponent(code)}`;

export function getAlertPath({ kind, fixtureId, conversationId, tournamentId }) {
  if (fixtureId) return getFixturePath(fixtureId);
  if (conversationId) return getConversationPath(conversationId);
  if (tournamentId)
    return getTournamentPath(tournamentId, kind === 'tournament' ? null : 'attention');
  return kind === 'moderation' ? PATHS.moderation : PATHS.alerts;
}
