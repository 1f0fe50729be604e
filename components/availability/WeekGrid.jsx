import range from 'lodash/range';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { GRID_ROW_HEIGHT, tw } from '../../constants/theme';
import { WEEKDAYS } from '../../constants/weekdays';
import { usePaintGesture } from '../../hooks/usePaintGesture';
import { SLOT_MINUTES, SLOTS_PER_DAY } from '../../league/scheduling/availability';
import { formatMinuteOfDay } from '../../utils/timeText';
import { getCellSlotIndex } from '../../utils/weekGrid';
import { AppText, WeekdayHeadings } from '../ui';
import GridRow from './GridRow';

const ROWS = range(SLOTS_PER_DAY);
const EVENING_ROW = 37;

function TimeLabels() {
  return (
    <View aria-hidden style={tw`w-13`}>
      {ROWS.map((row) => (
        <AppText
          key={row}
          variant={row % 2 === 0 ? 'label' : 'meta'}
          maxFontSizeMultiplier={1.2}
          style={tw.style('text-center text-xs', { height: GRID_ROW_HEIGHT })}
        >
          {formatMinuteOfDay(row * SLOT_MINUTES)}
        </AppText>
      ))}
    </View>
  );
}

function getRowStates(row, paintedSlots, hintedSlots) {
  return WEEKDAYS.map((_, column) => {
    const slotIndex = getCellSlotIndex({ column, row });
    if (paintedSlots.has(slotIndex)) return 'painted';
    return hintedSlots.includes(slotIndex) ? 'hinted' : 'empty';
  }).join();
}

export default function WeekGrid({ paintedSlots, hintedSlots, onChange, onToggle }) {
  const scrollRef = useRef(null);
  const [width, setWidth] = useState(0);
  const { gesture, surfaceRef, dragRef } = usePaintGesture({
    paintedSlots,
    cellWidth: width / WEEKDAYS.length,
    cellHeight: GRID_ROW_HEIGHT,
    onChange,
  });
  const firstHintedRow = hintedSlots.length > 0 ? hintedSlots[0] % SLOTS_PER_DAY : null;
  const topRow = firstHintedRow === null ? EVENING_ROW : firstHintedRow - 1;

  useEffect(() => {
    if (width > 0) scrollRef.current.scrollTo({ y: topRow * GRID_ROW_HEIGHT, animated: false });
  }, [topRow, width]);

  const toggleUnlessDragging = (slotIndex) => {
    if (!dragRef.current?.isActive) onToggle(slotIndex);
  };

  return (
    <View style={tw`flex-1`}>
      <WeekdayHeadings style={tw`pb-1 pl-13 pr-3`} />
      <ScrollView ref={scrollRef}>
        <View ref={surfaceRef} style={tw`flex-row pr-3`}>
          <TimeLabels />
          <GestureDetector gesture={gesture} touchAction="pan-y">
            <View
              role="group"
              aria-label="Half hours when you can play"
              collapsable={false}
              onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
              style={tw`flex-1`}
            >
              {ROWS.map((row) => (
                <GridRow
                  key={row}
                  row={row}
                  cellStates={getRowStates(row, paintedSlots, hintedSlots)}
                  onToggle={toggleUnlessDragging}
                />
              ))}
            </View>
          </GestureDetector>
        </View>
      </ScrollView>
    </View>
  );
}
