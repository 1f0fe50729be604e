import { useStandings } from '../../hooks/useTournaments';
import MemberMenu from '../members/MemberMenu';
import { Avatar, Card, ListRow, SheetTrigger } from '../ui';

/** The only player in `table`, with the menu that moves them. */
export default function LonePlayerCard({ tournament, table }) {
  const tables = useStandings(tournament).data;
  const member = table.rows.find((row) => row.isActive);
  return (
    <Card isFlush>
      <SheetTrigger
        as={ListRow}
        leading={<Avatar player={member} />}
        title={member.gamerTag}
        subtitle={`Has no opponent in ${table.divisionName}`}
        sheetTitle={member.gamerTag}
        renderPanel={(close) => (
          <MemberMenu
            tournament={tournament}
            tables={tables}
            table={table}
            member={member}
            onClose={close}
          />
        )}
      />
    </Card>
  );
}
