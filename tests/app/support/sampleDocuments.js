import { createFixture, deriveQueryFields } from '../../../league/fixtures/fixture';
import { markScheduled } from '../../../league/fixtures/stateChanges';
import { assignZones, buildRows } from '../../../league/standings';
import { LONDON, NOW, TOURNAMENT_SETTINGS } from '../../support/defaults';

const gamerTagsById = { viewer: 'Viewer', opponent: 'Opponent' };
const memberIds = Object.keys(gamerTagsById);

const tournament = {
  ...TOURNAMENT_SETTINGS,
  id: 'league',
  status: 'active',
  seasonNumber: 1,
  deadlineAt: Date.parse('2027-04-01'),
  houseRules: '',
  ownerId: 'viewer',
  adminIds: ['viewer'],
  memberIds,
};

const pairing = { homeId: 'viewer', awayId: 'opponent', round: 1, leg: 1 };
const fixture = markScheduled(
  createFixture({ tournament, divisionId: 'league-1', pairing, gamerTagsById }),
  Date.parse('2027-01-12T20:00Z'),
  30,
);
const entrants = memberIds.map((userId) => ({
  userId,
  gamerTag: gamerTagsById[userId],
  isActive: true,
}));
const message = {
  id: 'first',
  clientId: 'first',
  conversationId: 'direct',
  senderId: 'opponent',
  body: 'Ready?',
  createdAt: NOW,
};

export const SAMPLE_DOCUMENTS = {
  users: memberIds.map((id) => ({
    id,
    gamerTag: gamerTagsById[id],
    timeZone: LONDON,
    bio: '',
    platform: null,
    inGameId: null,
  })),
  tournaments: [tournament],
  joinCodes: [{ id: 'ABC234', tournamentId: 'league' }],
  fixtures: [{ ...fixture, ...deriveQueryFields(fixture), id: 'match' }],
  standings: [
    {
      id: 'league-1_1',
      tournamentId: 'league',
      seasonNumber: 1,
      divisionId: 'league-1',
      divisionName: 'Division 1',
      tier: 1,
      roundCount: 1,
      adjustments: [],
      rows: assignZones(buildRows({ entrants, results: [] }), 1, tournament),
    },
  ],
  conversations: [
    { id: 'direct', kind: 'direct', memberIds, lastMessage: { ...message, preview: message.body } },
  ],
  'conversations/direct/messages': [message],
};
