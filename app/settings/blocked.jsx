import PlayerRow from '../../components/players/PlayerRow';
import { Button, EmptyState, ListBody, Screen } from '../../components/ui';
import { setBlocked } from '../../firebase/writes/players';
import { useBlockedIds } from '../../hooks/useModeration';
import { mapResult } from '../../hooks/useLiveData';
import { useAccountWrite, useRequest } from '../../hooks/useRequest';

export default function BlockedPlayersScreen() {
  const players = mapResult(useBlockedIds(), (ids) => ids.map((id) => ({ id })));
  const blockChange = useRequest(useAccountWrite(setBlocked));
  const renderPlayer = ({ id }) => (
    <PlayerRow
      userId={id}
      accessory={
        <Button
          label="Unblock"
          variant="secondary"
          isCompact
          onPress={() => blockChange.run({ blockedId: id, isBlocked: false })}
        />
      }
    />
  );
  return (
    <Screen title="Blocked players">
      <ListBody
        isFlush
        result={players}
        renderItem={renderPlayer}
        emptyState={
          <EmptyState
            icon="happy"
            title="Nobody is blocked"
            message="You can block a player from their profile."
          />
        }
      />
    </Screen>
  );
}
