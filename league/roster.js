import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';
import { listActiveIds } from './standings.js';

// An allocation is an array of user id arrays: one per division, top tier first.

export const getAllocation = (tables) => tables.map((table) => listActiveIds(table.rows));

const cloneAllocation = (allocation) => allocation.map((userIds) => [...userIds]);

/** Index of the lowest division below `capacity`, or -1. */
export function findOpenDivisionIndex(allocation, capacity) {
  return allocation.map((userIds) => userIds.length < capacity).lastIndexOf(true);
}

export function hasPlayableDivision(allocation) {
  return allocation.some((userIds) => userIds.length >= 2);
}

/** Equalizes division sizes with the fewest moves. Top divisions stay empty rather than hold one. */
export function spreadEvenly(allocation) {
  const playerCount = allocation.flat().length;
  const usedCount = Math.max(1, Math.min(allocation.length, Math.floor(playerCount / 2)));
  const targetSizes = allocation.map((_, index) => {
    const indexFromBottom = allocation.length - 1 - index;
    if (indexFromBottom >= usedCount) return 0;
    return (
      Math.floor(playerCount / usedCount) + (indexFromBottom < playerCount % usedCount ? 1 : 0)
    );
  });
  const surplusIds = allocation.flatMap((userIds, index) => userIds.slice(targetSizes[index]));
  return allocation.map((userIds, index) => {
    const keptIds = userIds.slice(0, targetSizes[index]);
    return [...keptIds, ...surplusIds.splice(0, targetSizes[index] - keptIds.length)];
  });
}

/** Moves the players who don't fit a new format. The total must be within its capacity. */
export function fitToFormat(allocation, { divisionCount, divisionCapacity }) {
  const fitted = Array.from({ length: divisionCount }, (_, index) =>
    (allocation[index] ?? []).slice(0, divisionCapacity),
  );
  const fittedIds = new Set(fitted.flat());
  for (const userId of allocation.flat().filter((id) => !fittedIds.has(id))) {
    fitted[findOpenDivisionIndex(fitted, divisionCapacity)].push(userId);
  }
  return fitted;
}

export function listLonePlayerIds(allocation) {
  return allocation.filter((userIds) => userIds.length === 1).flat();
}

function findNearestPopulatedIndex(allocation, fromIndex) {
  const indexes = [...allocation.keys()].filter(
    (index) => index !== fromIndex && allocation[index].length > 0,
  );
  return minBy(indexes, (index) => Math.abs(index - fromIndex));
}

/** Moves players so that no division holds exactly one. Moves up are preferred to moves down. */
export function regroupLonePlayers(allocation, capacity) {
  const regrouped = cloneAllocation(allocation);
  if (regrouped.flat().length < 2) return regrouped;
  for (const [index, division] of regrouped.entries()) {
    if (division.length !== 1) continue;
    const nearestIndex = findNearestPopulatedIndex(regrouped, index);
    const nearest = regrouped[nearestIndex];
    const isNearestAbove = nearestIndex < index;
    if (isNearestAbove && nearest.length < capacity) nearest.push(division.pop());
    else if (isNearestAbove) division.unshift(nearest.pop());
    else if (nearest.length === 2) nearest.unshift(division.pop());
    else division.push(nearest.shift());
  }
  return regrouped;
}

/** `{ userId, fromTier, toTier }` for each player whose division differs. */
export function listMoves(before, after) {
  const findTier = (allocation, userId) => allocation.findIndex((ids) => ids.includes(userId)) + 1;
  return after
    .flat()
    .map((userId) => ({
      userId,
      fromTier: findTier(before, userId),
      toTier: findTier(after, userId),
    }))
    .filter((move) => move.fromTier !== move.toTier);
}

/** The longest-serving admin, else the longest-serving member, else undefined. */
export function chooseSuccessor(memberships) {
  return sortBy(memberships, (membership) => membership.role !== 'admin', 'joinedAt')[0];
}
