import { useStandings } from '../../hooks/useTournaments';
import { getAllocation, listMoves, spreadEvenly } from '../../league/roster';
import { formatCount } from '../../league/text';
import { ConfirmTrigger } from '../ui';

export default function SpreadButton({ tournament }) {
  const tables = useStandings(tournament).data ?? [];
  const allocation = getAllocation(tables);
  const spread = spreadEvenly(allocation);
  const moveCount = listMoves(allocation, spread).length;
  if (tournament.status !== 'draft' || moveCount === 0) return null;

  const sizes = tables.map((table, index) => `${spread[index].length} in ${table.divisionName}`);
  return (
    <ConfirmTrigger
      label="Spread players evenly"
      icon="shuffle"
      variant="secondary"
      confirmation={{
        title: 'Spread players evenly?',
        message: `This moves ${formatCount(moveCount, 'player')}, leaving ${sizes.join(', ')}. You can still move or swap anyone.`,
        confirmLabel: 'Spread them',
        variant: 'primary',
        action: 'spreadPlayers',
        input: { tournamentId: tournament.id },
      }}
    />
  );
}
