import { useFormerMembers } from '../../hooks/useTournaments';
import { ActionButton, Card, ListRow, PagedSection } from '../ui';

const OPTIONS_BY_DEPARTURE = {
  removed: { subtitle: 'Removed', label: 'Allow back', action: 'allowRejoin' },
  left: { subtitle: 'Can rejoin with the code', label: 'Keep out', action: 'removeMember' },
};

function renderFormerMember({ tournamentId, userId, gamerTag, departure }) {
  const { subtitle, ...buttonProps } = OPTIONS_BY_DEPARTURE[departure];
  return (
    <Card isFlush>
      <ListRow
        title={gamerTag}
        subtitle={subtitle}
        accessory={
          <ActionButton
            {...buttonProps}
            variant="secondary"
            isCompact
            input={{ tournamentId, userId }}
          />
        }
      />
    </Card>
  );
}

export default function FormerMembers({ tournament }) {
  const formerMembers = useFormerMembers(tournament.id);
  return (
    <PagedSection title="Former members" result={formerMembers} renderItem={renderFormerMember} />
  );
}
