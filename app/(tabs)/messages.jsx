import { router } from 'expo-router';
import ConversationRow from '../../components/messages/ConversationRow';
import UnsentMessages from '../../components/messages/UnsentMessages';
import { Button, EmptyState, IconButton, ListBody, Screen } from '../../components/ui';
import { PATHS } from '../../constants/paths';
import { useConversations } from '../../hooks/useChat';

const openPlayerSearch = () => router.push(PATHS.findPlayer);

export default function MessagesScreen() {
  const conversations = useConversations();
  return (
    <Screen
      isTab
      title="Messages"
      actions={
        <IconButton
          icon="create-outline"
          label="New message"
          variant="onDark"
          onPress={openPlayerSearch}
        />
      }
    >
      <ListBody
        isFlush
        header={<UnsentMessages />}
        result={conversations}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
        emptyState={
          <EmptyState
            icon="chatbubbles"
            title="No messages yet"
            message="Each tournament has its own chat. Direct messages appear here."
          >
            <Button label="Find a player" icon="search" onPress={openPlayerSearch} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
