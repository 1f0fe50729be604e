import { router, useLocalSearchParams } from 'expo-router';
import Thread from '../../components/messages/Thread';
import { Avatar, Screen, Touchable } from '../../components/ui';
import { getPlayerPath } from '../../constants/paths';
import { useConversationPartner, useReadReceipt } from '../../hooks/useChat';
import { useBlockedIds } from '../../hooks/useModeration';

function getLockReason(partner, blockedIds) {
  if (partner.isDeleted) return 'This player deleted their account.';
  return blockedIds?.includes(partner.id)
    ? 'You blocked this player. Unblock them on their profile to write.'
    : null;
}

export default function ConversationScreen() {
  const { conversationId } = useLocalSearchParams();
  const partner = useConversationPartner(conversationId);
  const blockedIds = useBlockedIds().data;
  useReadReceipt(conversationId);
  const profileButton = (
    <Touchable aria-label="View profile" onPress={() => router.push(getPlayerPath(partner.id))}>
      <Avatar player={partner} size={44} />
    </Touchable>
  );
  return (
    <Screen
      title={partner.gamerTag || 'Conversation'}
      actions={partner.id && !partner.isDeleted && profileButton}
    >
      <Thread
        key={conversationId}
        conversationId={conversationId}
        lockReason={getLockReason(partner, blockedIds)}
      />
    </Screen>
  );
}
