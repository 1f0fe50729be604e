import { useProfile } from '../../hooks/useSession';
import WatchButton from '../fixtures/WatchButton';
import { ScrollBody } from '../ui';
import HeadToHeadSection from './HeadToHeadSection';
import PlayedTournaments from './PlayedTournaments';
import ProfileHeader from './ProfileHeader';
import StatsSection from './StatsSection';

export default function ProfileContent({ player }) {
  const isOwn = useProfile().id === player.id;
  return (
    <ScrollBody>
      <ProfileHeader player={player} isOwn={isOwn} />
      {!isOwn && <WatchButton userId={player.id} />}
      {!isOwn && <HeadToHeadSection player={player} />}
      <StatsSection userId={player.id} />
      <PlayedTournaments userId={player.id} />
    </ScrollBody>
  );
}
