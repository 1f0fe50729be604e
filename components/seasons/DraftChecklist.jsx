import { router } from 'expo-router';
import { getTournamentPath } from '../../constants/paths';
import { useNow } from '../../hooks/useNow';
import { MINUTE_MS } from '../../league/time';
import { describeOccupancy } from '../../utils/tournamentText';
import SpreadButton from '../members/SpreadButton';
import { Button, Notice, PromptCard } from '../ui';
import MissingAvailabilityNotice from './MissingAvailabilityNotice';

export default function DraftChecklist({ tournament }) {
  const needsPlayers = tournament.memberIds.length < 2;
  const needsDeadline = tournament.deadlineAt <= useNow(MINUTE_MS);
  return (
    <PromptCard title="Before you start" message={`You have ${describeOccupancy(tournament)}.`}>
      {needsPlayers && (
        <Notice
          tone="warning"
          title="Invite at least one more player"
          message="Share the code above."
        />
      )}
      {needsDeadline && (
        <Notice
          tone="warning"
          title="The deadline has passed"
          message="Set a new one in Settings."
        />
      )}
      <MissingAvailabilityNotice tournament={tournament} />
      <SpreadButton tournament={tournament} />
      <Button
        label="Start season"
        icon="play"
        disabled={needsPlayers || needsDeadline}
        onPress={() => router.push(getTournamentPath(tournament.id, 'start'))}
      />
    </PromptCard>
  );
}
