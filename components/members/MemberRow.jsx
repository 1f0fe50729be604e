import { router } from 'expo-router';
import { getPlayerPath } from '../../constants/paths';
import { useProfile } from '../../hooks/useSession';
import { isAdmin, isOwner } from '../../league/roles';
import { Avatar, IconButton, ListRow, SheetTrigger } from '../ui';
import MemberMenu from './MemberMenu';

function describeRole(tournament, userId) {
  if (isOwner(tournament, userId)) return 'Owner';
  return isAdmin(tournament, userId) ? 'Admin' : 'Player';
}

export default function MemberRow(props) {
  const { tournament, member } = props;
  const { id: userId } = useProfile();
  const menuButton = (
    <SheetTrigger
      as={IconButton}
      icon="ellipsis-horizontal"
      label={`Manage ${member.gamerTag}`}
      sheetTitle={member.gamerTag}
      renderPanel={(close) => <MemberMenu {...props} onClose={close} />}
    />
  );
  return (
    <ListRow
      leading={<Avatar player={member} />}
      title={member.gamerTag}
      subtitle={describeRole(tournament, member.userId)}
      accessory={isAdmin(tournament, userId) && menuButton}
      onPress={() => router.push(getPlayerPath(member.userId))}
    />
  );
}
