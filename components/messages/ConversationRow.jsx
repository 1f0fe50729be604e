import { router } from 'expo-router';
import { View } from 'react-native';
import { getConversationPath } from '../../constants/paths';
import { tw } from '../../constants/theme';
import { useConversationPartner, useUnreadCounts } from '../../hooks/useChat';
import { AppText, Avatar, Timestamp, Touchable } from '../ui';

export default function ConversationRow({ conversation }) {
  const partner = useConversationPartner(conversation.id);
  const unreadCount = useUnreadCounts()[conversation.id] ?? 0;
  const { senderId, preview, isDeleted, createdAt } = conversation.lastMessage;
  const previewText = isDeleted
    ? 'Message deleted'
    : `${senderId === partner.id ? '' : 'You: '}${preview}`;
  return (
    <Touchable
      aria-label={`${partner.gamerTag}, ${unreadCount} unread, ${previewText}`}
      onPress={() => router.push(getConversationPath(conversation.id))}
      style={tw`flex-row items-center gap-3 border-b border-gray-200 px-4 py-3`}
    >
      <Avatar player={partner} size={52} />
      <View style={tw`flex-1 gap-0.5`}>
        <AppText variant="heading" numberOfLines={1}>
          {partner.gamerTag}
        </AppText>
        <AppText variant={unreadCount > 0 ? 'label' : 'meta'} numberOfLines={1}>
          {previewText}
        </AppText>
      </View>
      <View style={tw`items-end gap-1`}>
        <Timestamp instant={createdAt} />
        {unreadCount > 0 && (
          <View style={tw`min-w-5 items-center rounded-full bg-green-700 px-1.5`}>
            <AppText variant="label" color="white">
              {unreadCount}
            </AppText>
          </View>
        )}
      </View>
    </Touchable>
  );
}
