import { router } from 'expo-router';
import { getPlayerPath } from '../../constants/paths';
import { useProfile } from '../../hooks/useSession';
import { getRemovalRefusal, isAdmin, isOwner } from '../../league/roles';
import AdjustPointsForm from '../standings/AdjustPointsForm';
import { ConfirmPanel, Menu } from '../ui';
import { MoveMenu, SwapMenu } from './divisionMenus';

export default function MemberMenu(props) {
  const {
    tournament,
    tables,
    member: { userId, gamerTag },
    onClose,
  } = props;
  const viewer = useProfile();
  const isOpen = tournament.status !== 'finished';
  const canAssignRoles = isOwner(tournament, viewer.id) && userId !== viewer.id;
  const canMove = isOpen && tables.length > 1;

  const defineConfirmation = ({ icon, tone, label, input, ...panelProps }) => ({
    icon,
    tone,
    label,
    renderPanel: () => (
      <ConfirmPanel
        {...panelProps}
        input={{ tournamentId: tournament.id, userId, ...input }}
        onClose={onClose}
      />
    ),
  });
  const roleChange = isAdmin(tournament, userId)
    ? {
        label: 'Remove admin role',
        message: `${gamerTag} stays in the tournament as a player.`,
        input: { role: 'player' },
      }
    : {
        label: 'Make admin',
        message: `${gamerTag} can then settle results, manage players and edit the tournament.`,
        input: { role: 'admin' },
      };

  const options = [
    { icon: 'person', label: 'View profile', onSelect: () => router.push(getPlayerPath(userId)) },
    isOpen &&
      canAssignRoles &&
      defineConfirmation({
        ...roleChange,
        icon: 'shield-checkmark',
        confirmLabel: 'Change role',
        variant: 'primary',
        action: 'setRole',
      }),
    canMove && {
      icon: 'arrow-forward',
      label: 'Move to another division',
      renderPanel: () => <MoveMenu {...props} />,
    },
    canMove && {
      icon: 'swap-vertical',
      label: 'Swap with another player',
      renderPanel: () => <SwapMenu {...props} />,
    },
    tournament.status === 'active' && {
      icon: 'calculator',
      label: 'Add or deduct points',
      renderPanel: () => (
        <AdjustPointsForm tournamentId={tournament.id} userId={userId} onClose={onClose} />
      ),
    },
    canAssignRoles &&
      defineConfirmation({
        icon: 'key',
        label: 'Hand over ownership',
        message: `${gamerTag} becomes the owner and you become an admin. Only they can hand it back.`,
        confirmLabel: 'Hand over',
        action: 'transferOwnership',
      }),
    userId !== viewer.id &&
      !getRemovalRefusal(tournament, viewer.id, userId) &&
      defineConfirmation({
        icon: 'person-remove',
        tone: 'danger',
        label: 'Remove from tournament',
        message: `${gamerTag} loses their place and the chat. Their unplayed matches are void and their results stay. They can’t rejoin until an admin allows it.`,
        confirmLabel: 'Remove player',
        action: 'removeMember',
      }),
  ];
  return <Menu options={options} onClose={onClose} />;
}
