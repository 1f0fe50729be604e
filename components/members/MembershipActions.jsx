import { PATHS } from '../../constants/paths';
import { useProfile } from '../../hooks/useSession';
import { isOwner } from '../../league/roles';
import { openTab } from '../../utils/navigation';
import { Card, ConfirmPanel, ListRow, SheetTrigger } from '../ui';

export default function MembershipActions({ tournament, canManage }) {
  const { id: userId } = useProfile();
  const input = { tournamentId: tournament.id };
  const renderRegeneration = (close) => (
    <ConfirmPanel
      message="The current code and its invite links stop working. Members aren’t affected."
      confirmLabel="Make a new code"
      action="regenerateCode"
      input={input}
      onClose={close}
    />
  );
  const renderLeaving = (close) => (
    <ConfirmPanel
      message="You lose your place and the chat. Your unplayed matches are void and your results stay."
      confirmLabel="Leave"
      action="leaveTournament"
      input={input}
      onSuccess={() => openTab(PATHS.home)}
      onClose={close}
    />
  );
  return (
    <Card isFlush>
      {canManage && (
        <SheetTrigger
          as={ListRow}
          icon="refresh"
          title="Regenerate code"
          sheetTitle="Regenerate the code?"
          renderPanel={renderRegeneration}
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
        <SheetTrigger
          as={ListRow}
          icon="exit"
          tone="danger"
          title="Leave tournament"
          sheetTitle="Leave this tournament?"
          renderPanel={renderLeaving}
        />
      )}
    </Card>
  );
}
