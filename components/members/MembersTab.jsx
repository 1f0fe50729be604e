import sortBy from 'lodash/sortBy';
import { useProfile } from '../../hooks/useSession';
import { useStandings } from '../../hooks/useTournaments';
import { isAdmin, isMember } from '../../league/roles';
import { toSearchKey } from '../../league/text';
import { AppText, Card, DataBoundary, ListRow, ScrollBody, Section } from '../ui';
import MemberRow from './MemberRow';
import MembershipActions from './MembershipActions';
import FormerMembers from './FormerMembers';
import SpreadButton from './SpreadButton';

function DivisionMembers({ tournament, tables, table }) {
  const members = sortBy(
    table.rows.filter((row) => row.isActive && isMember(tournament, row.userId)),
    (row) => toSearchKey(row.gamerTag),
  );
  return (
    <Section
      title={table.divisionName}
      action={
        <AppText variant="meta">
          {members.length} of {tournament.divisionCapacity}
        </AppText>
      }
    >
      <Card isFlush role="group" aria-label={`${table.divisionName} members`}>
        {members.length === 0 && <ListRow icon="people" tone="neutral" title="Nobody yet" />}
        {members.map((member) => (
          <MemberRow
            key={member.userId}
            tournament={tournament}
            tables={tables}
            table={table}
            member={member}
          />
        ))}
      </Card>
    </Section>
  );
}

export default function MembersTab({ tournament }) {
  const { id: userId } = useProfile();
  const standings = useStandings(tournament);
  const canManage = isAdmin(tournament, userId) && tournament.status !== 'finished';
  return (
    <ScrollBody>
      {canManage && <SpreadButton tournament={tournament} />}
      <DataBoundary result={standings}>
        {(tables) =>
          tables.map((table) => (
            <DivisionMembers key={table.id} tournament={tournament} tables={tables} table={table} />
          ))
        }
      </DataBoundary>
      {canManage && <FormerMembers tournament={tournament} />}
      {isMember(tournament, userId) && (
        <MembershipActions tournament={tournament} canManage={canManage} />
      )}
    </ScrollBody>
  );
}
