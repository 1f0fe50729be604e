import { PATHS } from '../../constants/paths';
import { useProfile } from '../../hooks/useSession';
import { isOwner } from '../../league/roles';
import { openTab } from '../../utils/navigation';
import { Card, ConfirmTrigger, ListRow } from '../ui';

export default function MembershipActions({ tournament, canManage }) {
  const { id: userId } = useProfile();
  const input = { tournamentId: tournament.id };
  return (
    <Card isFlush>
      {canManage && (
        <ConfirmTrigger
          as={ListRow}
          icon="refresh"
          title="Regenerate code"
          confirmation={{
            title: 'Regenerate the code?',
            message: 'The current code and its invite links stop working. Members aren’t affected.',
            confirmLabel: 'Make a new code',
            action: 'regenerateCode',
            input,
          }}
        />
      )}
      {isOwner(tournament, userId) ? (
        <ListRow
          icon="lock-closed"
          tone="neutral"
          title="Leave tournament"
          subtitle="Hand over ownership to another member first."
        />
      ) : (
        <ConfirmTrigger
          as={ListRow}
          icon="exit"
          tone="danger"
          title="Leave tournament"
          confirmation={{
            title: 'Leave this tournament?',
            message:
              'You lose your place and the chat. Your unplayed matches are void and your results stay.',
            confirmLabel: 'Leave',
            action: 'leaveTournament',
            input,
            onSuccess: () => openTab(PATHS.home),
          }}
        />
      )}
    </Card>
  );
}
