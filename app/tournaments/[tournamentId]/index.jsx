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
  const [selectedTab, setSelectedTab] = useState('Table');
  const tournament = result.data;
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
