import { useRemovedMembers } from '../../hooks/useTournaments';
import { showSuccessToast } from '../../utils/toasts';
import { ActionButton, Card, ListRow, PagedSection } from '../ui';

function renderRemovedMember({ tournamentId, userId, gamerTag }) {
  const allowButton = (
    <ActionButton
      label="Allow back"
      variant="secondary"
      isCompact
      action="allowRejoin"
      input={{ tournamentId, userId }}
      onSuccess={() => showSuccessToast(`${gamerTag} can join with the code again`)}
    />
  );
  return (
    <Card isFlush>
      <ListRow title={gamerTag} accessory={allowButton} />
    </Card>
  );
}

export default function RemovedMembers({ tournament }) {
  const removedMembers = useRemovedMembers(tournament.id);
  return <PagedSection title="Removed" result={removedMembers} renderItem={renderRemovedMember} />;
}
