import { router } from 'expo-router';
import { getTournamentPath } from '../../constants/paths';
import { useNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useSession';
import { useIsSeasonComplete } from '../../hooks/useTournaments';
import { isAdmin, isOwner } from '../../league/roles';
import { MINUTE_MS } from '../../league/time';
import AttentionLink from '../attention/AttentionLink';
import { Button, Notice } from '../ui';
import DraftChecklist from './DraftChecklist';

const COMPLETE_NOTICE = {
  tone: 'success',
  title: 'All matches are played',
  message: 'The owner can now close the season.',
};
const DEADLINE_NOTICE = {
  tone: 'warning',
  title: 'The deadline has passed',
  message: 'Nothing more is booked until it’s extended or the season is closed.',
};

function SeasonEndNotice({ tournament, canClose }) {
  const isComplete = useIsSeasonComplete(tournament);
  const isPastDeadline = useNow(MINUTE_MS) >= tournament.deadlineAt;
  if (!isComplete && !isPastDeadline) return null;
  return (
    <Notice {...(isComplete ? COMPLETE_NOTICE : DEADLINE_NOTICE)}>
      {canClose && (
        <Button
          label="Close the season"
          isCompact
          onPress={() => router.push(getTournamentPath(tournament.id, 'close'))}
        />
      )}
    </Notice>
  );
}

/** Renders the notices for `tournament.status` and the user's role. */
export default function SeasonPrompt({ tournament }) {
  const { id: userId } = useProfile();
  if (tournament.status === 'draft') {
    return isAdmin(tournament, userId) ? (
      <DraftChecklist tournament={tournament} />
    ) : (
      <Notice
        title="The season hasn’t started"
        message="Players are told when the organiser starts it."
      />
    );
  }
  return (
    <>
      {tournament.status === 'active' && (
        <SeasonEndNotice tournament={tournament} canClose={isOwner(tournament, userId)} />
      )}
      {isAdmin(tournament, userId) && <AttentionLink tournament={tournament} />}
    </>
  );
}
