import FollowListScreen from '../../../components/players/FollowListScreen';

export default function FollowingScreen() {
  return (
    <FollowListScreen
      direction="following"
      title="Following"
      emptyTitle="Not following anyone"
      emptyMessage="Follow a player on their profile to see their matches on Home."
    />
  );
}
