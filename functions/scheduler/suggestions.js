import { assertFixtureAction } from '../../league/fixtures/permissions.js';
import { suggestSlots } from '../../league/scheduling/slotHints.js';
import { suggestKickOffs } from '../../league/scheduling/suggestions.js';
import { emptySchema } from '../../league/schemas/accounts.js';
import { fixtureIdSchema } from '../../league/schemas/fixtures.js';
import { MINUTE_MS } from '../../league/time.js';
import { loadFixture } from '../fixtures/applyTransition.js';
import { selectOpenProposals, selectUnscheduledFixtures } from '../store/queries.js';
import { loadPlanningInput } from './planningInput.js';

async function suggestTimes({ backend: { store, clock }, user, input }) {
  const fixture = await loadFixture(store, input.fixtureId);
  const { tournamentsById, playersById, now } = await loadPlanningInput(
    store,
    [fixture],
    clock.getNow(),
  );
  const context = {
    fixture,
    tournament: tournamentsById[fixture.tournamentId],
    playersById,
    userId: user.id,
    now,
  };
  assertFixtureAction('proposeTime', context);
  const proposedBookings = (
    await store.findDocuments(selectOpenProposals(fixture.playerIds, now))
  ).map(({ id, playerIds, proposal }) => ({
    fixtureId: id,
    playerIds,
    startAt: proposal.kickOffAt,
    endAt: proposal.kickOffAt + context.tournament.matchMinutes * MINUTE_MS,
  }));
  const suggestions = suggestKickOffs({ ...context, proposedBookings }).map(
    ({ kickOffAt, ...details }) => ({
      kickOff: new Date(kickOffAt).toISOString(),
      ...details,
    }),
  );
  return { suggestions };
}

async function handleSuggestSlots({ backend: { store, clock }, user }) {
  const fixtures = await store.findDocuments(selectUnscheduledFixtures([user.id]));
  const input = await loadPlanningInput(store, fixtures, clock.getNow());
  if (input.fixtures.length === 0) return { slots: [], unlockedCount: 0 };
  return suggestSlots({ ...input, userId: user.id });
}

export const suggestionActions = {
  suggestTimes: { schema: fixtureIdSchema, rateLimit: 'planning', execute: suggestTimes },
  suggestSlots: { schema: emptySchema, rateLimit: 'planning', execute: handleSuggestSlots },
};
