import {
  useFixturesToAnswer,
  useFollowedFixtures,
  useScheduledFixtures,
  useWaitingFixtures,
} from '../../hooks/useFixtures';
import FixtureCard from '../fixtures/FixtureCard';
import TournamentSummaryCard from '../tournaments/TournamentSummaryCard';
import { EmptyState, PagedSection } from '../ui';
import SetupPrompt from './SetupPrompt';
import TournamentEntryButtons from './TournamentEntryButtons';

const renderFixture = (fixture) => <FixtureCard fixture={fixture} />;

export default function HomeContent({ tournaments }) {
  const toAnswer = useFixturesToAnswer();
  const { upcoming, overdue } = useScheduledFixtures();
  const waiting = useWaitingFixtures();
  const followed = useFollowedFixtures();
  return (
    <>
      {tournaments.data.length === 0 ? (
        <EmptyState
          icon="trophy"
          title="No tournaments yet"
          message="Start a league for your friends, or join theirs with its code."
        />
      ) : (
        <SetupPrompt />
      )}
      <PagedSection title="Waiting for you" result={toAnswer} renderItem={renderFixture} />
      <PagedSection title="Next matches" result={upcoming} renderItem={renderFixture} />
      <PagedSection title="Results to report" result={overdue} renderItem={renderFixture} />
      <PagedSection
        title="Your tournaments"
        result={tournaments}
        renderItem={(tournament) => <TournamentSummaryCard tournament={tournament} />}
      />
      <TournamentEntryButtons />
      <PagedSection title="Not booked yet" result={waiting} renderItem={renderFixture} />
      <PagedSection title="Players you follow" result={followed} renderItem={renderFixture} />
    </>
  );
}
