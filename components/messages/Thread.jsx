import { useRef, useState } from 'react';
import { View } from 'react-native';
import { disableMaintenanceNotice, GiftedChat } from 'react-native-gifted-chat';
import { tw } from '../../constants/theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useMessages } from '../../hooks/useChat';
import { useBlockedIds } from '../../hooks/useModeration';
import { useProfile } from '../../hooks/useSession';
import { DataBoundary, EmptyState, LoadMoreButton } from '../ui';
import Composer from './Composer';
import MessageBubble from './MessageBubble';

disableMaintenanceNotice();

const toGiftedMessage = (message) => ({
  ...message,
  _id: message.clientId,
  text: message.body,
  user: { _id: message.senderId },
});

function describeEmptyThread(isHistoryLoaded, isGroup) {
  if (!isHistoryLoaded)
    return { title: 'Messages load when you’re online', message: 'You can write one now.' };
  return {
    title: 'No messages yet',
    message: `Only ${isGroup ? 'members' : 'the two of you'} can read this chat.`,
  };
}

// MessageBubble draws the day headings, in the profile's time zone rather than the device's.
const renderNothing = () => null;

export default function Thread({ conversationId, isGroup, canModerate, lockReason }) {
  const { id: userId } = useProfile();
  const result = useMessages(conversationId);
  const blockedIds = useBlockedIds().data ?? [];
  const bottomInset = useBottomInset();
  const containerRef = useRef(null);
  const listRef = useRef(null);
  // For the keyboard-avoiding view. measureInWindow would omit Android's status bar.
  const [windowOffset, setWindowOffset] = useState(0);
  const measureOffset = () =>
    containerRef.current?.measure((x, y, width, height, pageX, pageY) => setWindowOffset(pageY));

  const sendAndScroll = async (body) => {
    await result.sendMessage(body);
    listRef.current?.scrollToOffset({ offset: 0 });
  };

  return (
    <View
      ref={containerRef}
      onLayout={measureOffset}
      style={tw.style('flex-1 bg-white', { paddingBottom: bottomInset })}
    >
      {result.data?.length === 0 && (
        <View style={tw`absolute inset-x-0`}>
          <EmptyState
            icon="chatbubbles"
            {...describeEmptyThread(result.isHistoryLoaded, isGroup)}
          />
        </View>
      )}
      <DataBoundary result={result} missingTitle="This chat isn’t available">
        {(messages) => (
          <GiftedChat
            disableKeyboardProvider
            isDayAnimationEnabled={false}
            colorScheme="light"
            user={{ _id: userId }}
            messages={messages
              .filter((message) => !(isGroup && blockedIds.includes(message.senderId)))
              .map(toGiftedMessage)}
            messagesContainerRef={listRef}
            keyboardAvoidingViewProps={{
              behavior: 'padding',
              keyboardVerticalOffset: windowOffset,
            }}
            listProps={{ keyboardShouldPersistTaps: 'handled' }}
            loadEarlierMessagesProps={{
              isAvailable: result.hasMore,
              isLoading: result.isLoadingMore,
              isInfiniteScrollEnabled: true,
              onPress: result.loadMore,
            }}
            renderLoadEarlier={() => <LoadMoreButton result={result} label="Earlier messages" />}
            renderDay={renderNothing}
            renderMessage={({ currentMessage, previousMessage }) => (
              <MessageBubble
                message={currentMessage}
                previousMessage={previousMessage}
                isGroup={isGroup}
                canModerate={canModerate}
              />
            )}
            renderInputToolbar={
              <Composer
                conversationId={conversationId}
                lockReason={lockReason}
                onSubmit={sendAndScroll}
              />
            }
          />
        )}
      </DataBoundary>
    </View>
  );
}
