import { createBookedMatch, createDraft } from '../../support/scenarios.js';

const LONG_NAME = 'The Wednesday Night Winter Premier Title';

/** A league with 20-character tags and a 40-character name, and a viewer who owns it. */
export async function createLongNameScenario(server) {
  const players = [];
  for (const name of ['WWWWWWWWWWWW', 'Long_Tag_For', 'A Third Tag '])
    players.push(await server.createPlayer(name));
  const match = await createBookedMatch({
    server,
    players,
    legs: 2,
    name: LONG_NAME,
  });
  const {
    home: viewer,
    away: opponent,
    owner,
    tournamentId,
    callAsOwner,
    findFixture,
    setWinner,
  } = match;
  await setWinner(viewer, owner);
  const { id: reportedId } = await findFixture(viewer, opponent, { leg: 2 });
  await opponent.callAction('reportResult', {
    fixtureId: reportedId,
    homeGoals: 12,
    awayGoals: 10,
    imageIds: [await opponent.createImage()],
  });
  await callAsOwner('transferOwnership', { userId: viewer.id });
  const { conversationId } = await opponent.callAction('openConversation', { userId: viewer.id });
  await opponent.sendMessage(conversationId, `A long word: ${'x'.repeat(80)}`);
  await Promise.all([viewer.followPlayer(opponent.id), opponent.followPlayer(viewer.id)]);
  await server.store.mergeFields('moderators', viewer.id, {});
  await owner.callAction('reportProfile', { userId: opponent.id, reason: 'Impersonation' });
  const draft = await createDraft({
    server,
    players: [viewer, opponent, owner],
    name: LONG_NAME,
    divisionCount: 2,
  });
  await server.waitForSummary(conversationId);
  await server.waitForJobs();

  const getRouteParams = (route) => ({
    tournamentId: route.endsWith('/start') ? draft.tournamentId : tournamentId,
    conversationId,
    userId: opponent.id,
    code: match.code,
    fixtureId: /(dispute|\])$/.test(route) ? reportedId : match.fixtureId,
  });
  return { viewer, getRouteParams };
}
