import AlertBell from '../../components/alerts/AlertBell';
import HomeContent from '../../components/home/HomeContent';
import { AppText, DataBoundary, Screen, ScrollBody, Wordmark } from '../../components/ui';
import { useProfile } from '../../hooks/useSession';
import { usePlayerTournaments } from '../../hooks/useTournaments';

export default function HomeScreen() {
  const profile = useProfile();
  const tournaments = usePlayerTournaments(profile.id);
  const greeting = (
    <AppText variant="title" color="white">
      Ready to play,{' '}
      <AppText variant="title" color="green-400">
        {profile.gamerTag}?
      </AppText>
    </AppText>
  );
  return (
    <Screen isTab title={<Wordmark />} actions={<AlertBell />} headerContent={greeting}>
      <ScrollBody>
        <DataBoundary result={tournaments}>
          {() => <HomeContent tournaments={tournaments} />}
        </DataBoundary>
      </ScrollBody>
    </Screen>
  );
}
