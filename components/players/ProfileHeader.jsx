import { router } from 'expo-router';
import { View } from 'react-native';
import { getPlayerPath, PATHS } from '../../constants/paths';
import { tw } from '../../constants/theme';
import { setFollowing } from '../../firebase/writes/players';
import { useConversationOpener } from '../../hooks/useChat';
import { useFollowCounts, useIsFollowing } from '../../hooks/usePlayers';
import { useAccountWrite, useRequest } from '../../hooks/useRequest';
import { formatCount } from '../../league/text';
import { AppText, Avatar, Button } from '../ui';
import GameIdentity from './GameIdentity';

function VisitorButtons({ userId }) {
  const isFollowing = useIsFollowing(userId);
  const followChange = useRequest(useAccountWrite(setFollowing));
  const conversationOpener = useConversationOpener();
  return (
    <View style={tw`flex-row gap-3 self-stretch`}>
      <Button
        label={isFollowing ? 'Unfollow' : 'Follow'}
        variant={isFollowing ? 'secondary' : 'primary'}
        isCompact
        disabled={isFollowing === undefined}
        isBusy={followChange.isPending}
        onPress={() => followChange.run({ followeeId: userId, isFollowing: !isFollowing })}
        style={tw`flex-1`}
      />
      <Button
        label="Message"
        variant="secondary"
        isCompact
        isBusy={conversationOpener.isPending}
        onPress={() => conversationOpener.run({ userId })}
        style={tw`flex-1`}
      />
    </View>
  );
}

export default function ProfileHeader({ player, isOwn }) {
  const counts = useFollowCounts(player.id);
  return (
    <View
      style={tw`-mx-4 -mt-4 items-center gap-1 rounded-b-[36px] border-b border-green-200 bg-green-50 px-6 py-6`}
    >
      <View style={tw`rounded-full border-4 border-white`}>
        <Avatar player={player} size={88} />
      </View>
      <AppText variant="display" style={tw`max-w-full text-center text-2xl`}>
        {player.gamerTag}
      </AppText>
      <GameIdentity player={player} />
      {player.bio !== '' && <AppText style={tw`max-w-full text-center`}>{player.bio}</AppText>}
      <View style={tw`flex-row flex-wrap justify-center gap-x-2`}>
        <Button
          label={counts ? formatCount(counts.followers, 'follower') : 'Followers'}
          variant="link"
          onPress={() => router.push(getPlayerPath(player.id, 'followers'))}
        />
        <Button
          label={counts ? `${counts.following} following` : 'Following'}
          variant="link"
          onPress={() => router.push(getPlayerPath(player.id, 'following'))}
        />
      </View>
      {isOwn ? (
        <Button
          label="Edit profile"
          icon="pencil"
          variant="secondary"
          isCompact
          onPress={() => router.push(PATHS.editProfile)}
        />
      ) : (
        <VisitorButtons userId={player.id} />
      )}
    </View>
  );
}
