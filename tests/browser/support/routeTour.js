import { createBookedMatch } from '../../support/scenarios.js';

/** A league with 20-character tags and a 40-character name, and a viewer who owns it. */
export async function createTourWorld(server) {
  const players = [];
  for (const name of ['WWWWWWWWWWWW', 'Long_Tag_For', 'A Third Tag '])
    players.push(await server.createPlayer(name));
  const match = await createBookedMatch({
    server,
    players,
    legs: 2,
    name: 'The Wednesday Night Winter Premier Title',
  });
  const {
    home: viewer,
    away: rival,
    owner,
    tournamentId,
    callAsOwner,
    findFixture,
    setWinner,
  } = match;
  await setWinner(viewer, owner);
  const { id: reportedId } = await findFixture(viewer, rival, { leg: 2 });
  await rival.callAction('reportResult', {
    fixtureId: reportedId,
    homeGoals: 12,
    awayGoals: 10,
    imageIds: [await rival.createImage()],
  });
  await callAsOwner('transferOwnership', { userId: viewer.id });
  const { conversationId } = await rival.callAction('openConversation', { userId: viewer.id });
  await rival.sendMessage(conversationId, `A long word: ${'x'.repeat(80)}`);
  await Promise.all([viewer.followPlayer(rival.id), rival.followPlayer(viewer.id)]);
  await server.store.mergeFields('moderators', viewer.id, {});
  await owner.callAction('reportProfile', { userId: rival.id, reason: 'Impersonation' });

  const getRouteParams = (route) => ({
    tournamentId,
    conversationId,
    userId: rival.id,
    code: match.code,
    fixtureId: /(dispute|\])$/.test(route) ? reportedId : match.fixtureId,
  });
  return { viewer, getRouteParams };
}
