import groupBy from 'lodash/groupBy.js';

/** Connected components of `fixtures`: two are connected when `listKeys` gives them a common key. */
export function groupRelatedFixtures(fixtures, listKeys) {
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
