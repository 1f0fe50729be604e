const WALKOVER_GOALS = 3;
export const WALKOVER_SCORE_TEXT = `${WALKOVER_GOALS}–0`;

export const OUTCOMES = {
  W: { points: 3, counter: 'won', label: 'Won' },
  D: { points: 1, counter: 'drawn', label: 'Drawn' },
  L: { points: 0, counter: 'lost', label: 'Lost' },
};

export const EMPTY_RECORD = { played: 0, won: 0, drawn: 0, lost: 0, goalsFor: 0, goalsAgainst: 0 };

function getOutcome(goalsFor, goalsAgainst) {
  if (goalsFor === goalsAgainst) return 'D';
  return goalsFor > goalsAgainst ? 'W' : 'L';
}

/** `result` from the perspective of `userId`. */
export function getPlayerResult(result, userId) {
  const isHome = result.homeId === userId;
  const goalsFor = isHome ? result.homeGoals : result.awayGoals;
  const goalsAgainst = isHome ? result.awayGoals : result.homeGoals;
  return { goalsFor, goalsAgainst, outcome: getOutcome(goalsFor, goalsAgainst) };
}

export function getOpponentId(fixture, userId) {
  return fixture.homeId === userId ? fixture.awayId : fixture.homeId;
}

export function sumRecord(playerResults) {
  const record = { ...EMPTY_RECORD };
  for (const { goalsFor, goalsAgainst, outcome } of playerResults) {
    record.played += 1;
    record[OUTCOMES[outcome].counter] += 1;
    record.goalsFor += goalsFor;
    record.goalsAgainst += goalsAgainst;
  }
  return record;
}

export function getWalkoverScore(fixture, winnerId) {
  return {
    homeGoals: fixture.homeId === winnerId ? WALKOVER_GOALS : 0,
    awayGoals: fixture.awayId === winnerId ? WALKOVER_GOALS : 0,
    isWalkover: true,
  };
}
