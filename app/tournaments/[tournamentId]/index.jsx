import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import InviteBar from '../../../components/tournaments/InviteBar';
import TournamentIcon from '../../../components/tournaments/TournamentIcon';
import TournamentTabs from '../../../components/tournaments/TournamentTabs';
import { DataBoundary, Screen } from '../../../components/ui';
import { useTournament } from '../../../hooks/useTournaments';
import { describeTournamentStatus } from '../../../utils/tournamentText';

export default function TournamentHomeScreen() {
  const result = useTournament(useLocalSearchParams().tournamentId);
  const tournament = result.data;
  // Each season opens on its table.
  const [tabsBySeason, setTabsBySeason] = useState({});
  const seasonNumber = tournament?.seasonNumber;
  const selectedTab = tabsBySeason[seasonNumber] ?? 'Table';
  const setSelectedTab = (tab) => setTabsBySeason({ [seasonNumber]: tab });
  const headerProps = tournament && {
    title: tournament.name,
    subtitle: `${describeTournamentStatus(tournament).label} · ${tournament.gameTitle}`,
    colorHex: tournament.colorHex,
    actions: <TournamentIcon tournament={tournament} />,
    // The chat needs the height for the keyboard.
    headerContent: selectedTab !== 'Chat' && tournament.status !== 'finished' && (
      <InviteBar tournament={tournament} />
    ),
  };
  return (
    <Screen title="Tournament" {...headerProps}>
      <DataBoundary result={result} missingTitle="Tournament not found">
        {() => (
          <TournamentTabs
            tournament={tournament}
            selectedTab={selectedTab}
            onSelect={setSelectedTab}
          />
        )}
      </DataBoundary>
    </Screen>
  );
}
