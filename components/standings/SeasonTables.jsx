import { useStandings } from '../../hooks/useTournaments';
import { DataBoundary } from '../ui';
import DivisionTable from './DivisionTable';

export default function SeasonTables({ tournament, seasonNumber }) {
  const standings = useStandings(tournament, seasonNumber);
  return (
    <DataBoundary result={standings}>
      {(tables) =>
        tables.map((table) => (
          <DivisionTable key={table.id} tournament={tournament} table={table} />
        ))
      }
    </DataBoundary>
  );
}
