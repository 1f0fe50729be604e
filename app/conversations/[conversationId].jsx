import { router, useLocalSearchParams } from 'expo-router';
import DirectThread from '../../components/messages/DirectThread';
import { Avatar, DataBoundary, Screen, Touchable } from '../../components/ui';
import { getPlayerPath } from '../../constants/paths';
import { useConversation, useConversationPartner } from '../../hooks/useChat';

export default function ConversationScreen() {
  const result = useConversation(useLocalSearchParams().conversationId);
  const partner = useConversationPartner(result.data);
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
      <DataBoundary result={result} missingTitle="Conversation not found">
        {(conversation) => <DirectThread conversation={conversation} partner={partner} />}
      </DataBoundary>
    </Screen>
  );
}
