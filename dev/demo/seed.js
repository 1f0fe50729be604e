import { collection, getDocs, query, where } from 'firebase/firestore';
import sortBy from 'lodash/sortBy.js';
import { addDays, toLocalDate } from '../../league/time.js';
import { runScheduledWork } from '../launcher/controls.js';
import { DEMO_LOGINS } from './logins.js';
import { signUpPlayer } from './playerClient.js';
import { createSlots, drawScreenshot, EVERY_DAY } from './sampleData.js';

async function createTournament([owner, ...others], settings) {
  const { tournamentId, code } = await owner.callAction('createTournament', {
    gameTitle: 'Demo Football',
    promoteCount: 1,
    matchMinutes: 30,
    deadline: addDays(toLocalDate(Date.now(), 'UTC'), 56),
    ...settings,
  });
  for (const player of others) await player.callAction('joinTournament', { code });
  return tournamentId;
}

/** Confirms the first leg's booked matches, except one left reported and one disputed. */
async function playFirstLeg(tournamentId, players) {
  const [owner] = players;
  const findPlayer = (userId) => players.find((player) => player.id === userId);
  const { docs } = await getDocs(
    query(collection(owner.db, 'fixtures'), where('tournamentId', '==', tournamentId)),
  );
  const fixtures = sortBy(
    docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id })),
    'round',
  ).filter((fixture) => fixture.leg === 1 && fixture.status === 'scheduled');
  const unanswered = fixtures.findLast((fixture) => fixture.playerIds.includes(owner.id));
  const disputed = fixtures.findLast((fixture) => !fixture.playerIds.includes(owner.id));

  for (const [index, fixture] of fixtures.entries()) {
    const [reporter, opponent] = sortBy(fixture.playerIds, (id) => id === owner.id).map(findPlayer);
    const result = { fixtureId: fixture.id, homeGoals: (index * 3 + 2) % 5, awayGoals: index % 3 };
    const imageId = await reporter.saveImage(
      await drawScreenshot(`DEMO ${result.homeGoals} - ${result.awayGoals}`, index),
    );
    await reporter.callAction('reportResult', { ...result, imageIds: [imageId] });
    if (fixture === disputed)
      await opponent.callAction('disputeResult', {
        ...result,
        reason: 'That was the half-time score.',
      });
    else if (fixture !== unanswered) await opponent.callAction('confirmResult', result);
  }
}

async function seedConversations(tournamentId, [owner, admin, member]) {
  await owner.sendMessage(
    tournamentId,
    'Welcome to the demo league. Paint your week and the matches book themselves.',
  );
  await admin.sendMessage(tournamentId, 'Remember to screenshot the final score.');
  const { conversationId } = await member.callAction('openConversation', { userId: owner.id });
  await member.sendMessage(conversationId, 'Ready for the return leg?');
}

/** Creates a two-division league in mid-season and a draft, through the real actions. */
export async function seedDemoData() {
  const accounts = [];
  for (const login of DEMO_LOGINS) accounts.push(await signUpPlayer(login));
  const players = accounts.slice(0, -1);
  const [owner, admin, member] = players;
  const [rookie, spectator] = accounts.slice(-2);

  for (const [index, player] of players.filter((candidate) => candidate !== rookie).entries()) {
    await player.saveAvailability(
      createSlots(
        EVERY_DAY.filter((weekday) => (weekday + index) % 3 !== 0),
        19,
        23,
      ),
    );
  }
  const tournamentId = await createTournament(players, {
    name: 'Demo League',
    colorHex: '#1d4ed8',
    divisionCount: 2,
    divisionCapacity: 5,
    legs: 2,
  });
  await owner.callAction('setRole', { tournamentId, userId: admin.id, role: 'admin' });
  await owner.callAction('updateTournament', {
    tournamentId,
    houseRules: 'Six-minute halves. Club teams only. The home player sends the invite.',
  });
  await owner.callAction('activateTournament', { tournamentId });
  await runScheduledWork();
  await playFirstLeg(tournamentId, players);
  await seedConversations(tournamentId, players);

  await createTournament([owner, member, rookie], {
    name: 'Demo Cup',
    colorHex: '#c2410c',
    divisionCount: 1,
    divisionCapacity: 8,
    legs: 1,
  });
  await spectator.followPlayer(owner.id);
  await owner.followPlayer(member.id);
  await Promise.all(accounts.map((account) => account.close()));
}
