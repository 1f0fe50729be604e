import { router } from 'expo-router';
import { getTournamentPath } from '../../constants/paths';
import { combineResults } from '../../hooks/useLiveData';
import { useAttentionLists } from '../../hooks/useTournaments';
import FixtureCard from '../fixtures/FixtureCard';
import AbuseReportCard from '../moderation/AbuseReportCard';
import { Button, DataBoundary, EmptyState, PagedSection } from '../ui';
import LonePlayerCard from './LonePlayerCard';
import UnavailableMemberRow from './UnavailableMemberRow';

const PAGE_SIZE = 5;

const renderFixture = (fixture) => <FixtureCard fixture={fixture} isInTournament />;

export default function AttentionList({ tournament }) {
  const lists = useAttentionLists(tournament, PAGE_SIZE);
  const needsLaterDeadline = lists.blocked.data?.some(
    (fixture) => fixture.blockedReason === 'no-room',
  );
  const deadlineLink = (
    <Button
      label="Extend deadline"
      variant="link"
      onPress={() => router.push(getTournamentPath(tournament.id, 'edit'))}
    />
  );
  return (
    <DataBoundary result={combineResults(...Object.values(lists))}>
      {(itemLists) => (
        <>
          {itemLists.flat().length === 0 && (
            <EmptyState
              icon="checkmark-done"
              title="All clear"
              message="Nothing needs an admin right now."
            />
          )}
          <PagedSection title="Disputes" result={lists.disputed} renderItem={renderFixture} />
          <PagedSection
            title="Reported messages"
            result={lists.abuseReports}
            renderItem={(report) => <AbuseReportCard report={report} />}
          />
          <PagedSection
            title="No availability"
            result={lists.unavailable}
            renderItem={(membership) => <UnavailableMemberRow membership={membership} />}
          />
          <PagedSection
            title="Alone in a division"
            result={lists.loneDivisions}
            renderItem={(table) => <LonePlayerCard tournament={tournament} table={table} />}
          />
          <PagedSection title="Overdue matches" result={lists.overdue} renderItem={renderFixture} />
          <PagedSection
            title="Can’t be booked"
            action={needsLaterDeadline && deadlineLink}
            result={lists.blocked}
            renderItem={renderFixture}
          />
        </>
      )}
    </DataBoundary>
  );
}
