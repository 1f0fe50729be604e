import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ACTIONS, dispatchAction } from '../../functions/api/actions.js';
import { assertRefused } from '../support/assertions.js';
import { LONDON, TOURNAMENT_SETTINGS } from '../support/defaults.js';
import { createReportedMatch } from '../support/scenarios.js';

const { server, players, home, away, tournamentId, code, report, callAsOwner } =
  await createReportedMatch({ playerCount: 5, divisionCapacity: 5 });
const [owner, admin, member] = players;
await callAsOwner('setRole', { userId: admin.id, role: 'admin' });
const directMessage = await home.sendMessage(
  (await home.callAction('openConversation', { userId: away.id })).conversationId,
  'Hello',
);
await member.callAction('reportMessage', {
  ...(await home.sendMessage(tournamentId, 'Rude')),
  reason: 'Abuse',
});
const [{ id: reportId }] = await server.findDocuments('abuseReports');

const [{ id: evidenceId }] = await server.findDocuments('resultEvidence');

const CALLERS = {
  owner,
  admin,
  member,
  participant: away,
  outsider: await server.createPlayer('Outsider'),
};

// Valid for every action's schema, so that only authorization can refuse it.
const INPUT = {
  ...TOURNAMENT_SETTINGS,
  ...report,
  ...directMessage,
  tournamentId,
  code,
  reportId,
  evidenceId,
  userId: home.id,
  otherUserId: away.id,
  divisionId: `${tournamentId}-1`,
  role: 'admin',
  seasonNumber: 1,
  reason: 'Because',
  points: 1,
  adjustmentId: 'x',
  kickOff: '2027-01-14T20:00:00Z',
  accept: true,
  outcome: 'remove',
  timeZone: LONDON,
  imageId: null,
};

const POLICIES = [
  {
    refusedRoles: ['admin', 'member', 'outsider'],
    actions: ['setRole', 'transferOwnership', 'closeSeason', 'endTournament', 'deleteTournament'],
  },
  {
    refusedRoles: ['member', 'participant', 'outsider'],
    actions: [
      'activateTournament',
      'updateTournament',
      'regenerateCode',
      'moveMember',
      'swapMembers',
      'spreadPlayers',
      'removeMember',
      'allowRejoin',
      'adjustPoints',
      'removeAdjustment',
      'setResult',
      'voidFixture',
      'rescheduleFixture',
      'resolveAbuseReport',
      'removeEvidence',
    ],
  },
  {
    refusedRoles: ['owner', 'admin', 'member', 'outsider'],
    actions: [
      'reportResult',
      'confirmResult',
      'disputeResult',
      'withdrawReport',
      'checkIn',
      'claimWalkover',
      'concedeFixture',
      'proposeTime',
      'answerProposal',
      'withdrawProposal',
      'suggestTimes',
      'markConversationRead',
      'deleteMessage',
      'reportMessage',
    ],
  },
  { refusedRoles: ['outsider'], actions: ['leaveTournament'] },
  {
    refusedRoles: [],
    actions: [
      'createProfile',
      'deleteAccount',
      'setTimeZone',
      'setAvatar',
      'createTournament',
      'joinTournament',
      'suggestSlots',
      'openConversation',
      'reportProfile',
      'exportTables',
      'exportResults',
      'exportCalendar',
    ],
  },
];

test('every action has a policy in this file', () => {
  assert.deepEqual(
    POLICIES.flatMap((policy) => policy.actions).sort(),
    Object.keys(ACTIONS).sort(),
  );
});

for (const { refusedRoles, actions } of POLICIES) {
  for (const action of actions) {
    for (const role of refusedRoles) {
      test(`${action} refuses the ${role}`, () =>
        assertRefused(CALLERS[role].callAction(action, INPUT), { code: 'permission-denied' }));
    }
    test(`${action} refuses a signed-out caller`, () =>
      assertRefused(dispatchAction(server, { data: { action, ...INPUT } }), {
        code: 'unauthenticated',
      }));
    if (!['createProfile', 'deleteAccount'].includes(action)) {
      test(`${action} refuses an account without a profile`, () =>
        assertRefused(server.createAccount().callAction(action, INPUT), /gamer tag first/));
    }
  }
}
