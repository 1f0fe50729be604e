import { useMembersWithoutAvailability } from '../../hooks/useTournaments';
import { LoadMoreButton, Notice } from '../ui';

const PAGE_SIZE = 20;

export default function MissingAvailabilityNotice({ tournament }) {
  const result = useMembersWithoutAvailability(tournament.id, PAGE_SIZE);
  const memberships = result.data;
  if (!memberships) return null;
  if (memberships.length === 0)
    return <Notice tone="success" title="Everyone has painted their week" />;
  return (
    <Notice
      tone="warning"
      title="No availability yet"
      message={`${memberships.map((membership) => membership.gamerTag).join(', ')}. Their matches will wait until they paint a week.`}
    >
      <LoadMoreButton result={result} />
    </Notice>
  );
}
