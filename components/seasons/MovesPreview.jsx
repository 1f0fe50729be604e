import keyBy from 'lodash/keyBy';
import { useWatch } from 'react-hook-form';
import { planNextSeason } from '../../league/seasons';
import { formatCount } from '../../league/text';
import { Card, FormControl, ListRow, Notice, Section, Toggle } from '../ui';

/** Who moves, and each division's size, in the season that `form` would start. */
export default function MovesPreview({ form, tournament, tables }) {
  const keepLonePlayers = useWatch({ control: form.control, name: 'keepLonePlayers' });
  const { allocation, moves, lonePlayerIds } = planNextSeason({
    tournament,
    tables,
    keepLonePlayers,
  });
  const isTopDivisionAllRelegated =
    tables.length > 1 &&
    allocation[0].length > 0 &&
    allocation[0].length <= tournament.promoteCount;
  const rowsById = keyBy(
    tables.flatMap((table) => table.rows),
    'userId',
  );
  return (
    <>
      {lonePlayerIds.length > 0 && allocation.flat().length > 1 && (
        <Notice
          tone="warning"
          title={`Alone in a division: ${lonePlayerIds.map((userId) => rowsById[userId].gamerTag).join(', ')}`}
          message={
            keepLonePlayers
              ? 'They’ll have no matches until someone joins them.'
              : 'Players are moved so that everyone has an opponent.'
          }
        >
          <FormControl
            as={Toggle}
            form={form}
            name="keepLonePlayers"
            label="Keep them where they are"
          />
        </Notice>
      )}
      {moves.length > 0 && (
        <Section title="Who moves">
          <Card isFlush>
            {moves.map(({ userId, fromTier, toTier }) => (
              <ListRow
                key={userId}
                icon={toTier < fromTier ? 'arrow-up' : 'arrow-down'}
                tone={toTier < fromTier ? 'success' : 'warning'}
                title={rowsById[userId].gamerTag}
                subtitle={`${toTier < fromTier ? 'Up' : 'Down'} to ${tables[toTier - 1].divisionName}`}
              />
            ))}
          </Card>
        </Section>
      )}
      <Section title="Divisions">
        {isTopDivisionAllRelegated && (
          <Notice
            tone="warning"
            message={`Everyone in ${tables[0].divisionName} would be relegated, even its champion. Move more players into it, or promote fewer in Settings.`}
          />
        )}
        <Card isFlush>
          {tables.map((table, index) => (
            <ListRow
              key={table.id}
              icon="people"
              title={table.divisionName}
              subtitle={formatCount(allocation[index].length, 'player')}
            />
          ))}
        </Card>
      </Section>
    </>
  );
}
