import { router } from 'expo-router';
import { getTournamentPath } from '../../constants/paths';
import { useNow } from '../../hooks/useNow';
import { useProfile } from '../../hooks/useSession';
import { isAdmin, isOwner } from '../../league/roles';
import { MINUTE_MS } from '../../league/time';
import AttentionLink from '../attention/AttentionLink';
import { Button, Notice } from '../ui';
import DraftChecklist from './DraftChecklist';

/** What the season's stage asks of the viewer. */
export default function SeasonPrompt({ tournament }) {
  const { id: userId } = useProfile();
  const now = useNow(MINUTE_MS);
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
      {tournament.status === 'active' && now >= tournament.deadlineAt && (
        <Notice
          tone="warning"
          title="The deadline has passed"
          message="Nothing more is booked until it’s extended or the season is closed."
        >
          {isOwner(tournament, userId) && (
            <Button
              label="Close the season"
              isCompact
              onPress={() => router.push(getTournamentPath(tournament.id, 'close'))}
            />
          )}
        </Notice>
      )}
      {isAdmin(tournament, userId) && <AttentionLink tournament={tournament} />}
    </>
  );
}
