import { setBlocked } from '../../firebase/writes/players';
import { useBlockedIds } from '../../hooks/useModeration';
import { useAccountWrite } from '../../hooks/useRequest';
import { reportProfileSchema } from '../../league/schemas/chat';
import { showSuccessToast } from '../../utils/toasts';
import AbuseReportForm from '../moderation/AbuseReportForm';
import { IconButton, Menu, SheetTrigger } from '../ui';

function SafetyMenu({ player, onClose }) {
  const isBlocked = useBlockedIds().data?.includes(player.id);
  const writeBlock = useAccountWrite(setBlocked);
  const toggleBlock = async () => {
    await writeBlock({ blockedId: player.id, isBlocked: !isBlocked });
    showSuccessToast(`${player.gamerTag} is ${isBlocked ? 'unblocked' : 'blocked'}`);
  };
  const options = [
    {
      icon: 'ban',
      label: isBlocked ? 'Unblock' : 'Block',
      description: isBlocked
        ? null
        : 'Stops direct messages both ways and hides their chat messages.',
      onSelect: toggleBlock,
    },
    {
      icon: 'flag',
      label: 'Report profile',
      renderPanel: () => (
        <AbuseReportForm
          action="reportProfile"
          schema={reportProfileSchema}
          input={{ userId: player.id }}
          onClose={onClose}
        />
      ),
    },
  ];
  return <Menu options={options} onClose={onClose} />;
}

export default function SafetyMenuButton({ player }) {
  return (
    <SheetTrigger
      as={IconButton}
      icon="ellipsis-horizontal"
      label="Block or report"
      variant="onDark"
      sheetTitle={player.gamerTag}
      renderPanel={(close) => <SafetyMenu player={player} onClose={close} />}
    />
  );
}
