import { useProfile } from '../../hooks/useSession';
import { usePlayerTournaments } from '../../hooks/useTournaments';
import WatchButton from '../fixtures/WatchButton';
import TournamentSummaryCard from '../tournaments/TournamentSummaryCard';
import { PagedSection, ScrollBody } from '../ui';
import HeadToHeadSection from './HeadToHeadSection';
import ProfileHeader from './ProfileHeader';
import StatsSection from './StatsSection';

export default function ProfileContent({ player }) {
  const isOwn = useProfile().id === player.id;
  const tournaments = usePlayerTournaments(player.id);
  return (
    <ScrollBody>
      <ProfileHeader player={player} isOwn={isOwn} />
      {!isOwn && <WatchButton userId={player.id} />}
      {!isOwn && <HeadToHeadSection player={player} />}
      <StatsSection userId={player.id} />
      <PagedSection
        title="Tournaments"
        result={tournaments}
        renderItem={(tournament) => <TournamentSummaryCard tournament={tournament} />}
      />
    </ScrollBody>
  );
}
