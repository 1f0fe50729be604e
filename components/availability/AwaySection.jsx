import { router } from 'expo-router';
import { getFixturePath } from '../../constants/paths';
import { saveAvailability } from '../../firebase/writes/players';
import { useFixturesWhileAway } from '../../hooks/useAvailability';
import { useToday } from '../../hooks/useNow';
import { useAccountWrite, useRequest } from '../../hooks/useRequest';
import { useProfile } from '../../hooks/useSession';
import { getOpponentTag } from '../../league/fixtures/fixture';
import { LIMITS } from '../../league/limits';
import { formatKickOff } from '../../league/time';
import { formatDateRange } from '../../utils/timeText';
import {
  AppText,
  Button,
  Card,
  IconButton,
  ListRow,
  Notice,
  PagedSection,
  Section,
  SheetTrigger,
} from '../ui';
import AwayForm from './AwayForm';

function CoveredFixtureNotice({ fixture }) {
  const { id: userId, timeZone } = useProfile();
  return (
    <Notice
      tone="warning"
      title={`Against ${getOpponentTag(fixture, userId)}`}
      message={formatKickOff(fixture.scheduledAt, timeZone)}
    >
      <Button
        label={fixture.proposal ? 'See the proposed time' : 'Propose a new time'}
        variant={fixture.proposal ? 'secondary' : 'primary'}
        isCompact
        onPress={() => router.push(getFixturePath(fixture.id, fixture.proposal ? null : 'propose'))}
      />
    </Notice>
  );
}

export default function AwaySection({ availability }) {
  const today = useToday();
  const ranges = availability.away.filter((range) => range.to >= today);
  const coveredFixtures = useFixturesWhileAway(ranges);
  const writeAvailability = useAccountWrite(saveAvailability);
  const saveRanges = (away) => writeAvailability({ ...availability, away });
  const removal = useRequest((removed) => saveRanges(ranges.filter((range) => range !== removed)));
  const isAtLimit = ranges.length >= LIMITS.awayRanges;
  return (
    <>
      <Section title="Away">
        <AppText variant="meta">Nothing new is booked on the days you’re away.</AppText>
        {ranges.map((range, index) => (
          <Card key={index} isFlush>
            <ListRow
              icon="airplane"
              title={formatDateRange(range)}
              accessory={
                <IconButton
                  icon="trash-outline"
                  label={`Remove ${formatDateRange(range)}`}
                  onPress={() => removal.run(range)}
                />
              }
            />
          </Card>
        ))}
        <SheetTrigger
          label={isAtLimit ? `At most ${LIMITS.awayRanges} periods at a time` : 'Add away dates'}
          icon="add"
          variant="secondary"
          disabled={isAtLimit}
          sheetTitle="When are you away?"
          renderPanel={(close) => (
            <AwayForm
              today={today}
              onSave={(range) => saveRanges([...ranges, range])}
              onClose={close}
            />
          )}
        />
      </Section>
      <PagedSection
        title="Booked while you’re away"
        result={coveredFixtures}
        renderItem={(fixture) => <CoveredFixtureNotice fixture={fixture} />}
      />
    </>
  );
}
