import { useProfile } from '../../hooks/useSession';
import { isAdmin, isMember } from '../../league/roles';
import MembersTab from '../members/MembersTab';
import Thread from '../messages/Thread';
import TableTab from '../standings/TableTab';
import { UnderlineTabs } from '../ui';
import FixturesTab from './FixturesTab';
import SettingsTab from './SettingsTab';

export default function TournamentTabs({ tournament, selectedTab, onSelect }) {
  const { id: userId } = useProfile();
  const contentsByLabel = {
    Table: <TableTab tournament={tournament} />,
    Fixtures: <FixturesTab tournament={tournament} seasonNumber={tournament.seasonNumber} />,
    Chat: isMember(tournament, userId) && (
      <Thread conversationId={tournament.id} isGroup canModerate={isAdmin(tournament, userId)} />
    ),
    Members: <MembersTab tournament={tournament} />,
    Settings: isAdmin(tournament, userId) && tournament.status !== 'finished' && (
      <SettingsTab tournament={tournament} />
    ),
  };
  const labels = Object.keys(contentsByLabel).filter((label) => contentsByLabel[label]);
  const selectedLabel = labels.includes(selectedTab) ? selectedTab : labels[0];
  return (
    <>
      <UnderlineTabs
        labels={labels}
        selectedLabel={selectedLabel}
        colorHex={tournament.colorHex}
        onSelect={onSelect}
      />
      {contentsByLabel[selectedLabel]}
    </>
  );
}
