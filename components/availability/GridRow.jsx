import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { GRID_ROW_HEIGHT, tw } from '../../constants/theme';
import { WEEKDAYS } from '../../constants/weekdays';
import { SLOT_MINUTES } from '../../league/scheduling/availability';
import { formatMinuteOfDay } from '../../utils/timeText';
import { getCellSlotIndex } from '../../utils/weekGrid';
import { Icon } from '../ui';

/** A screen reader can jump through the grid by these headings, two hours at a time. */
const ROWS_PER_HEADING = 4;

const CELL_STYLES = {
  painted: tw`m-px flex-1 rounded-md border border-green-700 bg-green-700`,
  hinted: tw`m-px flex-1 items-center justify-center rounded-md border border-amber-600 bg-amber-100`,
  empty: tw`m-px flex-1 rounded-md border border-gray-200 bg-white`,
};

const GridCell = memo(function GridCell({ label, slotIndex, state, onToggle }) {
  return (
    <Pressable
      role="checkbox"
      aria-label={state === 'hinted' ? `${label}, suggested` : label}
      aria-checked={state === 'painted'}
      onPress={() => onToggle(slotIndex)}
      style={CELL_STYLES[state]}
    >
      {state === 'hinted' && <Icon name="sparkles" size={16} color="amber-800" />}
    </Pressable>
  );
});

/** `cellStates` is comma-separated rather than an array, so that memo can compare it. */
function GridRow({ row, cellStates, onToggle }) {
  const time = formatMinuteOfDay(row * SLOT_MINUTES);
  return (
    <View style={{ flexDirection: 'row', height: GRID_ROW_HEIGHT }}>
      {row % ROWS_PER_HEADING === 0 && (
        <View
          accessible
          role="heading"
          aria-level={2}
          aria-label={`From ${time}`}
          style={tw`absolute h-full w-px`}
        />
      )}
      {cellStates.split(',').map((state, column) => (
        <GridCell
          key={column}
          label={`${WEEKDAYS[column].name} ${time}`}
          slotIndex={getCellSlotIndex({ column, row })}
          state={state}
          onToggle={onToggle}
        />
      ))}
    </View>
  );
}

export default memo(GridRow);
