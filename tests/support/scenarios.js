import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import { createSlots } from '../../dev/demo/sampleData.js';
import {
  getDivisionId,
  getMembershipId,
  getPairId,
  getStandingsId,
} from '../../league/documentIds.js';
import { TOURNAMENT_SETTINGS, TUESDAY } from './defaults.js';
import { TestServer } from './testServer.js';

export const TUESDAY_EVENING = createSlots([TUESDAY], 20, 21);

/** Readers and shortcuts for one tournament. `players` may be in-process or client SDK players. */
function createLeagueHandle(server, players, { tournamentId, code }) {
  const [owner] = players;
  const listFixtures = async (fields) =>
    sortBy(await server.findDocuments('fixtures', { tournamentId, ...fields }), 'round');
  const findFixture = async (first, second, fields) =>
    (await listFixtures({ pairId: getPairId(first.id, second.id), ...fields }))[0];
  return {
    server,
    players,
    owner,
    tournamentId,
    code,
    listFixtures,
    findFixture,
    findPlayer: (userId) => players.find((player) => player.id === userId),
    callAsOwner: (action, input) => owner.callAction(action, { tournamentId, ...input }),
    getTournament: () => server.store.getDocument('tournaments', tournamentId),
    getMembership: (player) =>
      server.store.getDocument('memberships', getMembershipId(tournamentId, player.id)),
    getTable: (tier = 1, seasonNumber = 1) =>
      server.store.getDocument(
        'standings',
        getStandingsId(getDivisionId(tournamentId, tier), seasonNumber),
      ),
    async setWinner(winner, loser, fields) {
      const fixture = await findFixture(winner, loser, fields);
      const [homeGoals, awayGoals] = fixture.homeId === winner.id ? [2, 0] : [0, 2];
      await owner.callAction('setResult', { fixtureId: fixture.id, homeGoals, awayGoals });
    },
  };
}

/** A draft that `players`, or `playerCount` new ones, joined in order. The first is the owner. */
export async function createDraft({
  server = new TestServer(),
  playerCount = 2,
  players,
  slots,
  ...settings
} = {}) {
  const members =
    players ??
    (await Promise.all(
      range(playerCount).map((index) => server.createPlayer(`Player ${index + 1}`)),
    ));
  if (slots) await Promise.all(members.map((player) => player.saveAvailability(slots)));
  const created = await members[0].callAction('createTournament', {
    ...TOURNAMENT_SETTINGS,
    ...settings,
    requestId: server.getNextId(),
  });
  for (const player of members.slice(1))
    await player.callAction('joinTournament', { code: created.code });
  return createLeagueHandle(server, members, created);
}

/** Activates a draft and books what can be booked. Returns `league`. */
export async function startSeason(league) {
  await league.callAsOwner('activateTournament');
  await league.server.runDueWork();
  return league;
}

export const createActiveLeague = async (options) => startSeason(await createDraft(options));

/** Two players with a match on Tuesday 2027-01-12 at 20:00Z. The owner is a third player. */
export async function createBookedMatch(options) {
  const league = await createDraft({ playerCount: 3, ...options });
  const [first, second] = league.players.slice(-2);
  for (const player of [first, second]) await player.saveAvailability(TUESDAY_EVENING);
  await startSeason(league);
  const { id: fixtureId, homeId } = await league.findFixture(first, second);
  const [home, away] = homeId === first.id ? [first, second] : [second, first];
  const getFixture = () => league.server.store.getDocument('fixtures', fixtureId);
  return {
    ...league,
    home,
    away,
    fixtureId,
    getFixture,
    score: { fixtureId, homeGoals: 3, awayGoals: 1 },
  };
}

/** As createBookedMatch, after the home player reported 3–1. */
export async function createReportedMatch(options) {
  const match = await createBookedMatch(options);
  const report = { ...match.score, imageIds: [await match.home.createImage()] };
  await match.home.callAction('reportResult', report);
  return { ...match, report };
}
