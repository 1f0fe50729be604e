import FollowListScreen from '../../../components/players/FollowListScreen';

export default function FollowersScreen() {
  return (
    <FollowListScreen
      direction="followers"
      title="Followers"
      emptyTitle="No followers yet"
      emptyMessage="Followers see a player’s next matches on their Home."
    />
  );
}
