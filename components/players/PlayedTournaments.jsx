import { usePlayerMemberships, useTournament } from '../../hooks/useTournaments';
import TournamentSummaryCard from '../tournaments/TournamentSummaryCard';
import { PagedSection } from '../ui';

function MembershipCard({ membership }) {
  const tournament = useTournament(membership.tournamentId).data;
  return (
    tournament && (
      <TournamentSummaryCard
        tournament={tournament}
        subtitle={membership.active ? undefined : 'Former member'}
      />
    )
  );
}

export default function PlayedTournaments({ userId }) {
  const memberships = usePlayerMemberships(userId);
  return (
    <PagedSection
      title="Tournaments"
      result={memberships}
      renderItem={(membership) => <MembershipCard membership={membership} />}
    />
  );
}
