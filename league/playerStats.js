import mapValues from 'lodash/mapValues.js';
import { EMPTY_RECORD, getPlayerResult, sumRecord } from './outcomes.js';

/** What `fixture` adds to the personal record of `userId`. Walkover goals are excluded. */
function getContribution(fixture, userId) {
  if (fixture.status !== 'confirmed') return EMPTY_RECORD;
  const record = sumRecord([getPlayerResult(fixture, userId)]);
  return fixture.isWalkover ? { ...record, goalsFor: 0, goalsAgainst: 0 } : record;
}

export function getRecordDelta({ before, after }, userId) {
  const previous = getContribution(before, userId);
  return mapValues(getContribution(after, userId), (value, field) => value - previous[field]);
}
