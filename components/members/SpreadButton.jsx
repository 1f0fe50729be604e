import { useStandings } from '../../hooks/useTournaments';
import { getAllocation, listMoves, spreadEvenly } from '../../league/roster';
import { formatCount } from '../../league/text';
import { ConfirmPanel, SheetTrigger } from '../ui';

export default function SpreadButton({ tournament }) {
  const tables = useStandings(tournament).data ?? [];
  const allocation = getAllocation(tables);
  const spread = spreadEvenly(allocation);
  const moveCount = listMoves(allocation, spread).length;
  if (tournament.status !== 'draft' || moveCount === 0) return null;

  const sizes = tables.map((table, index) => `${spread[index].length} in ${table.divisionName}`);
  const renderConfirmation = (close) => (
    <ConfirmPanel
      message={`This moves ${formatCount(moveCount, 'player')}, leaving ${sizes.join(', ')}. You can still move or swap anyone.`}
      confirmLabel="Spread them"
      variant="primary"
      action="spreadPlayers"
      input={{ tournamentId: tournament.id }}
      onClose={close}
    />
  );
  return (
    <SheetTrigger
      label="Spread players evenly"
      icon="shuffle"
      variant="secondary"
      sheetTitle="Spread players evenly?"
      renderPanel={renderConfirmation}
    />
  );
}
