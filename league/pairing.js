import sortBy from 'lodash/sortBy.js';

const swapSides = ({ homeId, awayId }) => ({ homeId: awayId, awayId: homeId });

/**
 * One round of the circle method. The player at `roundIndex` meets `pivotId`, or rests when
 * `pivotId` is null. Alternating sides keeps each player's home and away counts within 1.
 */
function pairRound(circleIds, pivotId, roundIndex) {
  const size = circleIds.length;
  const pairs = [];
  if (pivotId !== null) {
    const pair = { homeId: circleIds[roundIndex], awayId: pivotId };
    pairs.push(roundIndex % 2 === 0 ? pair : swapSides(pair));
  }
  for (let distance = 1; distance < size / 2; distance += 1) {
    const pair = {
      homeId: circleIds[(roundIndex + distance) % size],
      awayId: circleIds[(roundIndex - distance + size) % size],
    };
    pairs.push(distance % 2 === 1 ? pair : swapSides(pair));
  }
  return pairs;
}

/** Returns `{ homeId, awayId, round, leg }` for a full round-robin. */
export function pairRoundRobin(playerIds, legs) {
  const isEvenCount = playerIds.length % 2 === 0;
  const circleIds = isEvenCount ? playerIds.slice(0, -1) : playerIds;
  const pivotId = isEvenCount ? playerIds.at(-1) : null;
  const firstLeg = circleIds.flatMap((_, roundIndex) =>
    pairRound(circleIds, pivotId, roundIndex).map((pair) => ({
      ...pair,
      round: roundIndex + 1,
      leg: 1,
    })),
  );
  if (legs === 1) return firstLeg;
  const secondLeg = firstLeg.map((pairing) => ({
    ...swapSides(pairing),
    round: pairing.round + circleIds.length,
    leg: 2,
  }));
  return [...firstLeg, ...secondLeg];
}

const hasPlayer = (pairing, playerId) => pairing.homeId === playerId || pairing.awayId === playerId;

function getHomeSurplus(pairings, playerId) {
  const firstLeg = pairings.filter((pairing) => pairing.leg === 1 && hasPlayer(pairing, playerId));
  const homeCount = firstLeg.filter((pairing) => pairing.homeId === playerId).length;
  return 2 * homeCount - firstLeg.length;
}

/** The entrant's first unused round. An opponent may then have two fixtures in that round. */
function findFreeRound(pairings, playerId) {
  const usedRounds = new Set(
    pairings.filter((pairing) => hasPlayer(pairing, playerId)).map((pairing) => pairing.round),
  );
  let round = 1;
  while (usedRounds.has(round)) round += 1;
  return round;
}

/** The pairings that `playerId` lacks after entering a division that has `existingPairings`. */
export function pairLateEntrant({ playerId, opponentIds, legs, existingPairings }) {
  const pairings = [...existingPairings];
  // The entrant hosts the opponents with the most home matches, which preserves their balance.
  const sortedIds = sortBy(opponentIds, (id) => -getHomeSurplus(existingPairings, id));

  for (let leg = 1; leg <= legs; leg += 1) {
    for (const [index, opponentId] of sortedIds.entries()) {
      const meetings = pairings.filter(
        (pairing) => hasPlayer(pairing, playerId) && hasPlayer(pairing, opponentId),
      );
      if (meetings.some((meeting) => meeting.leg === leg)) continue;
      const [otherLeg] = meetings;
      const entrantAtHome = { homeId: playerId, awayId: opponentId };
      const firstMeeting = index < sortedIds.length / 2 ? entrantAtHome : swapSides(entrantAtHome);
      const pair = otherLeg ? swapSides(otherLeg) : firstMeeting;
      pairings.push({ ...pair, leg, round: findFreeRound(pairings, playerId) });
    }
  }
  return pairings.slice(existingPairings.length);
}
