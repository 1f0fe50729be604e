import { router } from 'expo-router';
import { getTournamentPath, PATHS } from '../../constants/paths';
import { useProfile } from '../../hooks/useSession';
import { isOwner } from '../../league/roles';
import { openTab } from '../../utils/navigation';
import { Card, ConfirmTrigger, ListRow, Notice, ScrollBody } from '../ui';

export default function SettingsTab({ tournament }) {
  const { id: userId } = useProfile();
  const isDraft = tournament.status === 'draft';
  const openScreen = (screen) => router.push(getTournamentPath(tournament.id, screen));

  const ownerRows = isDraft ? (
    <ConfirmTrigger
      as={ListRow}
      icon="trash"
      tone="danger"
      title="Delete draft"
      confirmation={{
        title: 'Delete this draft?',
        message:
          'The tournament, its member list and its chat are deleted for everyone. This can’t be undone.',
        confirmLabel: 'Delete for everyone',
        action: 'deleteTournament',
        input: { tournamentId: tournament.id },
        onSuccess: () => openTab(PATHS.home),
      }}
    />
  ) : (
    <>
      <ListRow
        icon="swap-vertical"
        title={`Close season ${tournament.seasonNumber}`}
        subtitle="Promote, relegate and start the next"
        onPress={() => openScreen('close')}
      />
      <ListRow
        icon="flag"
        tone="danger"
        title="End tournament"
        subtitle="Make this season the last"
        onPress={() => openScreen('end')}
      />
    </>
  );

  return (
    <ScrollBody>
      <Card isFlush>
        <ListRow
          icon="create"
          title="Edit tournament"
          subtitle="Name, look, house rules, deadline and format"
          onPress={() => openScreen('edit')}
        />
        <ListRow
          icon="alert"
          title="Needs attention"
          subtitle="Disputes, unbooked and overdue matches"
          onPress={() => openScreen('attention')}
        />
        {isDraft && (
          <ListRow icon="play" title="Start season" onPress={() => openScreen('start')} />
        )}
      </Card>
      {isOwner(tournament, userId) ? (
        <Card isFlush>{ownerRows}</Card>
      ) : (
        <Notice
          tone="neutral"
          message="Only the owner can close a season, or end or delete the tournament."
        />
      )}
    </ScrollBody>
  );
}
