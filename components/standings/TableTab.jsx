import { router } from 'expo-router';
import { getTournamentPath } from '../../constants/paths';
import { useHasOwnSlots } from '../../hooks/useAvailability';
import { useProfile } from '../../hooks/useSession';
import { isMember } from '../../league/roles';
import { formatCount } from '../../league/text';
import { formatDate } from '../../league/time';
import PaintWeekNotice from '../availability/PaintWeekNotice';
import SeasonPrompt from '../seasons/SeasonPrompt';
import { AppText, Card, ListRow, ScrollBody, Section } from '../ui';
import SeasonTables from './SeasonTables';

export default function TableTab({ tournament }) {
  const { id: userId } = useProfile();
  const hasOwnSlots = useHasOwnSlots();
  return (
    <ScrollBody>
      {!hasOwnSlots && isMember(tournament, userId) && tournament.status !== 'finished' && (
        <PaintWeekNotice />
      )}
      <SeasonPrompt tournament={tournament} />
      {tournament.seasonNumber > 1 && (
        <Card isFlush>
          <ListRow
            icon="ribbon"
            title="Past seasons"
            onPress={() => router.push(getTournamentPath(tournament.id, 'seasons'))}
          />
        </Card>
      )}
      <SeasonTables tournament={tournament} seasonNumber={tournament.seasonNumber} />
      <Card isFlush>
        <ListRow
          icon="hourglass"
          title={`Deadline: ${formatDate(tournament.deadline)}`}
          subtitle={`${formatCount(tournament.legs, 'leg')} · ${tournament.matchMinutes}-minute matches`}
        />
      </Card>
      {tournament.houseRules !== '' && (
        <Section title="House rules">
          <Card>
            <AppText selectable>{tournament.houseRules}</AppText>
          </Card>
        </Section>
      )}
    </ScrollBody>
  );
}
