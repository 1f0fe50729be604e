import range from 'lodash/range';
import { useWatch } from 'react-hook-form';
import { fitToFormat, getAllocation, listMoves } from '../../league/roster';
import { formatCount } from '../../league/text';
import { Notice, TextField } from '../ui';

function describeFormatEffect(tournament, tables, format) {
  if (tournament.status === 'active') {
    return (
      format.divisionCount > tournament.divisionCount &&
      'New players will join the added division, and the bottom of the division above it faces relegation this season.'
    );
  }
  if (tournament.memberIds.length > format.divisionCount * format.divisionCapacity) return null;
  const allocation = getAllocation(tables);
  const moveCount = listMoves(allocation, fitToFormat(allocation, format)).length;
  return (
    moveCount > 0 &&
    `Saving moves ${formatCount(moveCount, 'player')} to the lowest division with room.`
  );
}

/** A name field per division of the edited format, and what that format does to the players. */
export default function DivisionFields({ form, tournament, tables }) {
  const [divisionCount, divisionCapacity] = useWatch({
    control: form.control,
    name: ['divisionCount', 'divisionCapacity'],
  });
  const effect = describeFormatEffect(tournament, tables, { divisionCount, divisionCapacity });
  return (
    <>
      {range(divisionCount).map((index) => (
        <TextField
          key={index}
          form={form}
          name={`divisionNames.${index}`}
          label={`Division ${index + 1} name`}
        />
      ))}
      {effect && <Notice tone="warning" message={effect} />}
    </>
  );
}
