import range from 'lodash/range';
import { useState } from 'react';
import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useSeasonFixtures } from '../../hooks/useFixtures';
import { useProfile } from '../../hooks/useSession';
import { useStandings } from '../../hooks/useTournaments';
import { isMember } from '../../league/roles';
import { FIXTURE_STATUSES } from '../../utils/fixtureText';
import FixtureCard from '../fixtures/FixtureCard';
import { ChipRow, EmptyState, ListBody, SelectChip } from '../ui';

const OWN_SCOPE = 'own';

const STATUS_OPTIONS = [
  { value: null, label: 'Any status' },
  ...Object.entries(FIXTURE_STATUSES).map(([value, { label }]) => ({ value, label })),
];

function listRoundOptions(tables) {
  const roundCount = Math.max(0, ...tables.map((table) => table.roundCount));
  return [
    { value: null, label: 'All rounds' },
    ...range(1, roundCount + 1).map((value) => ({ value, label: `Round ${value}` })),
  ];
}

function listScopeOptions(tables, isPlayer) {
  const divisionOptions = tables.map((table) => ({
    value: table.divisionId,
    label: table.divisionName,
  }));
  return [
    { value: null, label: 'Everyone' },
    ...(isPlayer ? [{ value: OWN_SCOPE, label: 'My matches' }] : []),
    ...(tables.length > 1 ? divisionOptions : []),
  ];
}

export default function FixturesTab({ tournament, seasonNumber, initialStatus = null }) {
  const { id: userId } = useProfile();
  const tables = useStandings(tournament, seasonNumber).data ?? [];
  const [scope, setScope] = useState(null);
  const [status, setStatus] = useState(initialStatus);
  const [round, setRound] = useState(null);
  const fixtures = useSeasonFixtures({
    tournamentId: tournament.id,
    seasonNumber,
    round,
    statuses: status && [status],
    ...(scope === OWN_SCOPE ? { userId } : { divisionId: scope }),
  });

  if (tournament.status === 'draft') {
    return (
      <EmptyState
        icon="calendar"
        title="No fixtures yet"
        message="They are drawn when the season starts."
      />
    );
  }
  return (
    <>
      <View style={tw`border-b border-gray-200 py-1`}>
        <ChipRow>
          <SelectChip
            label="Players"
            options={listScopeOptions(tables, isMember(tournament, userId))}
            value={scope}
            onChange={setScope}
          />
          <SelectChip label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
          <SelectChip
            label="Round"
            options={listRoundOptions(tables)}
            value={round}
            onChange={setRound}
          />
        </ChipRow>
      </View>
      <ListBody
        result={fixtures}
        renderItem={(fixture) => <FixtureCard fixture={fixture} isInTournament />}
        emptyState={
          <EmptyState icon="filter" title="No matches here" message="Try another filter." />
        }
      />
    </>
  );
}
