import range from 'lodash/range.js';
import { pairRoundRobin } from '../../league/pairing.js';
import { DAY_MS } from '../../league/time.js';
import { LONDON, NOW } from './defaults.js';

/** A planner input. `players` maps an id to its overrides; `pairings` defaults to a round-robin. */
export function createPlanningInput({
  players,
  pairings,
  now = NOW,
  matchMinutes = 30,
  seasonDays = 56,
}) {
  const playerEntries = Object.entries(players).map(([id, player]) => [
    id,
    { timeZone: LONDON, bookings: [], ...player },
  ]);
  const fixtures = (pairings ?? pairRoundRobin(Object.keys(players), 1)).map((pairing, index) => ({
    id: `fixture${index}`,
    tournamentId: 'league',
    round: 1,
    excludedIntervals: [],
    history: [],
    playerIds: [pairing.homeId, pairing.awayId],
    ...pairing,
  }));
  const league = {
    id: 'league',
    createdAt: 0,
    matchMinutes,
    deadlineAt: now + seasonDays * DAY_MS,
  };
  return {
    fixtures,
    playersById: Object.fromEntries(playerEntries),
    tournamentsById: { league },
    now,
  };
}

/** Divisions of 20 players with random evening availability. */
export function createRandomLeagueInput(random, { divisionCount, legs, timeZones }) {
  const divisions = range(divisionCount).map((division) =>
    range(20).map((index) => `player${division}-${index}`),
  );
  const players = divisions
    .flat()
    .map((id) => [
      id,
      { timeZone: random.pickItem(timeZones), slots: random.createEveningSlots() },
    ]);
  return createPlanningInput({
    players: Object.fromEntries(players),
    pairings: divisions.flatMap((ids) => pairRoundRobin(ids, legs)),
  });
}
