import groupBy from 'lodash/groupBy.js';

/** Connected components of `fixtures`: two are connected when `listKeys` gives them a common key. */
function groupRelatedFixtures(fixtures, listKeys) {
  const parentByKey = new Map();
  const findRoot = (key) => {
    if (!parentByKey.has(key)) return key;
    const root = findRoot(parentByKey.get(key));
    parentByKey.set(key, root);
    return root;
  };
  for (const [firstKey, ...otherKeys] of fixtures.map(listKeys)) {
    for (const key of otherKeys) {
      if (findRoot(key) !== findRoot(firstKey)) parentByKey.set(findRoot(key), findRoot(firstKey));
    }
  }
  return Object.values(groupBy(fixtures, (fixture) => findRoot(listKeys(fixture)[0])));
}

/** Groups that share no player, so that each can be planned by itself. */
export const groupByPlayer = (fixtures) =>
  groupRelatedFixtures(fixtures, ({ playerIds }) => playerIds);

/** Groups that share no document, so that their transactions never contend. */
export const groupByTournamentOrPlayer = (fixtures) =>
  groupRelatedFixtures(fixtures, ({ tournamentId, playerIds }) => [tournamentId, ...playerIds]);
