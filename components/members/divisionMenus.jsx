import { listActiveIds } from '../../league/standings';
import { AppText, ConfirmPanel, Menu } from '../ui';

function MoveConfirmation({ tournament, member, summary, input, ...panelProps }) {
  const effect =
    tournament.status === 'active'
      ? ' Unplayed matches are void and new ones are drawn. Points don’t move with a player.'
      : '';
  return (
    <ConfirmPanel
      {...panelProps}
      variant="primary"
      message={summary + effect}
      input={{ tournamentId: tournament.id, userId: member.userId, ...input }}
    />
  );
}

export function MoveMenu({ tables, table, ...confirmationProps }) {
  const { tournament, member, onClose } = confirmationProps;
  const options = tables
    .filter(({ id }) => id !== table.id)
    .map(({ divisionId, divisionName, rows }) => ({
      key: divisionId,
      icon: 'people',
      label: divisionName,
      description: `${listActiveIds(rows).length} of ${tournament.divisionCapacity} players`,
      renderPanel: () => (
        <MoveConfirmation
          {...confirmationProps}
          summary={`${member.gamerTag} moves to ${divisionName}.`}
          confirmLabel="Move player"
          action="moveMember"
          input={{ divisionId }}
        />
      ),
    }));
  return <Menu options={options} onClose={onClose} />;
}

export function SwapMenu({ tables, table, ...confirmationProps }) {
  const { member, onClose } = confirmationProps;
  const options = tables
    .filter(({ id }) => id !== table.id)
    .flatMap(({ divisionId, divisionName, rows }) =>
      rows
        .filter((row) => row.isActive)
        .map((other) => ({
          icon: 'person',
          label: other.gamerTag,
          description: divisionName,
          renderPanel: () => (
            <MoveConfirmation
              {...confirmationProps}
              summary={`${member.gamerTag} moves to ${divisionName}, and ${other.gamerTag} to ${table.divisionName}.`}
              confirmLabel="Swap players"
              action="swapMembers"
              input={{ otherUserId: other.userId, divisionId }}
            />
          ),
        })),
    );
  return options.length > 0 ? (
    <Menu options={options} onClose={onClose} />
  ) : (
    <AppText>The other divisions are empty. Move the player instead.</AppText>
  );
}
