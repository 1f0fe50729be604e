import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { assignZones, buildRows, findChampionId } from '../../league/standings.js';
import { SEED } from '../support/defaults.js';

/** `lines` are results such as "Ann 2-0 Bob", in order of confirmation. */
function buildTable(
  lines,
  { tags = ['Dan', 'Cat', 'Bob', 'Ann'], inactiveTags = [], adjustments } = {},
) {
  const entrants = tags.map((tag) => ({
    userId: tag,
    gamerTag: tag,
    isActive: !inactiveTags.includes(tag),
  }));
  const results = lines.map((line, index) => {
    const [homeId, homeGoals, awayGoals, awayId] = line.split(/[ -]/);
    return {
      id: `r${index}`,
      homeId,
      awayId,
      homeGoals: Number(homeGoals),
      awayGoals: Number(awayGoals),
      confirmedAt: index,
    };
  });
  return buildRows({ entrants, results, adjustments });
}

const formatOrder = (rows) => rows.map((row) => row.gamerTag).join(' ');
const listZones = (rows, tier, promoteCount) =>
  assignZones(rows, tier, { divisionCount: 3, promoteCount }).map((row) => row.zone);

test('a win is 3 points, a draw 1 and a loss 0', () => {
  assert.deepEqual(
    buildTable(['Ann 3-1 Bob', 'Cat 2-2 Dan']).map((row) => row.points),
    [3, 1, 1, 0],
  );
});

test('a circular tie falls to gamer tags in any order of results', () => {
  const lines = [
    'Ann 1-0 Bob',
    'Bob 1-0 Cat',
    'Cat 1-0 Ann',
    'Ann 1-0 Dan',
    'Bob 1-0 Dan',
    'Cat 1-0 Dan',
  ];
  const permutations = fc.shuffledSubarray(lines, { minLength: lines.length });
  fc.assert(
    fc.property(permutations, (shuffled) =>
      assert.equal(formatOrder(buildTable(shuffled)), 'Ann Bob Cat Dan'),
    ),
    { seed: SEED },
  );
});

test('goal difference ranks before head-to-head', () => {
  assert.equal(formatOrder(buildTable(['Bob 1-0 Ann', 'Ann 6-0 Cat'])), 'Ann Bob Dan Cat');
});

test('goals for ranks before head-to-head', () => {
  assert.equal(formatOrder(buildTable(['Ann 1-0 Bob', 'Bob 4-2 Cat'])), 'Bob Ann Dan Cat');
});

test('head-to-head ranks before gamer tag', () => {
  assert.equal(
    formatOrder(buildTable(['Bob 1-0 Ann', 'Ann 1-0 Cat', 'Dan 1-0 Bob'])),
    'Dan Bob Ann Cat',
  );
});

test('gamer tags compare without case', () => {
  assert.equal(formatOrder(buildTable([], { tags: ['Zed', 'bob', 'Ann'] })), 'Ann bob Zed');
});

test('form is the last five results, oldest first', () => {
  const [ann] = buildTable([
    'Ann 0-1 Bob',
    'Ann 1-0 Bob',
    'Ann 1-0 Cat',
    'Ann 1-0 Dan',
    'Ann 0-0 Cat',
    'Dan 1-0 Ann',
  ]);
  assert.equal(ann.form, 'WWWDL');
});

test('a deduction changes the order', () => {
  assert.equal(
    formatOrder(buildTable(['Ann 1-0 Bob'], { adjustments: [{ userId: 'Ann', points: -4 }] })),
    'Cat Dan Bob Ann',
  );
});

test('a departed player keeps a row only with results', () => {
  assert.equal(
    formatOrder(buildTable(['Ann 1-0 Bob'], { inactiveTags: ['Ann', 'Dan'] })),
    'Ann Cat Bob',
  );
});

test('a departed player takes no promotion position', () => {
  assert.deepEqual(listZones(buildTable(['Ann 1-0 Bob'], { inactiveTags: ['Ann'] }), 2, 1), [
    null,
    'promotion',
    null,
    'relegation',
  ]);
});

test('a player in both zones goes up', () => {
  assert.deepEqual(listZones(buildTable([], { tags: ['Ann', 'Bob', 'Cat'] }), 2, 2), [
    'promotion',
    'promotion',
    'relegation',
  ]);
});

test('the top tier has no promotion', () => {
  assert.deepEqual(listZones(buildTable([]), 1, 1), [null, null, null, 'relegation']);
});

test('the bottom tier has no relegation', () => {
  assert.deepEqual(listZones(buildTable([]), 3, 1), ['promotion', null, null, null]);
});

test('nobody is champion without playing', () => {
  assert.equal(findChampionId(buildTable([])), null);
});
