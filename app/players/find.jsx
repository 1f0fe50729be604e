import { useState } from 'react';
import PlayerRow from '../../components/players/PlayerRow';
import { EmptyState, IconButton, ListBody, Screen, SearchInput } from '../../components/ui';
import { useConversationOpener } from '../../hooks/useChat';
import { usePlayerSearch } from '../../hooks/usePlayers';
import { useProfile } from '../../hooks/useSession';

export default function FindPlayerScreen() {
  const profile = useProfile();
  const [searchText, setSearchText] = useState('');
  const players = usePlayerSearch(searchText);
  const conversationOpener = useConversationOpener();
  const renderPlayer = ({ id, gamerTag }) => (
    <PlayerRow
      userId={id}
      accessory={
        id !== profile.id && (
          <IconButton
            icon="chatbubble"
            label={`Message ${gamerTag}`}
            variant="primary"
            onPress={() => conversationOpener.run({ userId: id })}
          />
        )
      }
    />
  );
  return (
    <Screen title="Find a player">
      <SearchInput label="Search by gamer tag" value={searchText} onChangeText={setSearchText} />
      {searchText.trim() === '' ? (
        <EmptyState
          icon="search"
          title="Who are you looking for?"
          message="Type the start of their gamer tag."
        />
      ) : (
        <ListBody
          isFlush
          result={players}
          renderItem={renderPlayer}
          emptyState={
            <EmptyState
              icon="search"
              tone="neutral"
              title="No such player"
              message="Check how their gamer tag starts."
            />
          }
        />
      )}
    </Screen>
  );
}
