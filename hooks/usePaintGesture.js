import clamp from 'lodash/clamp';
import { selectionAsync } from 'expo-haptics';
import { useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { WEEKDAYS } from '../constants/weekdays';
import { SLOTS_PER_DAY } from '../league/scheduling/availability';
import { getCellSlotIndex, listRectangleSlots, setSlotsPainted } from '../utils/weekGrid';
import { usePaintSurface } from './usePaintSurface';

/** The release that ends a drag can also arrive as a press on the cell. */
const PRESS_SUPPRESSION_MS = 80;

/** A drag paints the rectangle that it spans, or erases it when it starts on a painted cell. */
export function usePaintGesture({ paintedSlots, cellWidth, cellHeight, onChange }) {
  const dragRef = useRef(null);
  const { surfaceRef, holdDurationMs } = usePaintSurface(dragRef);

  const getCellAt = ({ x, y }) => ({
    column: clamp(Math.floor(x / cellWidth), 0, WEEKDAYS.length - 1),
    row: clamp(Math.floor(y / cellHeight), 0, SLOTS_PER_DAY - 1),
  });

  const beginDrag = (event) => {
    dragRef.current = { anchor: getCellAt(event), initialSlots: paintedSlots, isActive: false };
  };

  const updateDrag = (event) => {
    const { anchor, initialSlots, lastSlotIndex } = dragRef.current;
    const cell = getCellAt(event);
    if (getCellSlotIndex(cell) === lastSlotIndex) return;
    dragRef.current = {
      anchor,
      initialSlots,
      lastSlotIndex: getCellSlotIndex(cell),
      isActive: true,
    };
    const isPainting = !initialSlots.has(getCellSlotIndex(anchor));
    onChange(setSlotsPainted(initialSlots, listRectangleSlots(anchor, cell), isPainting));
    selectionAsync();
  };

  const endDrag = () => {
    const endedDrag = dragRef.current;
    setTimeout(() => {
      if (dragRef.current === endedDrag) dragRef.current = null;
    }, PRESS_SUPPRESSION_MS);
  };

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(holdDurationMs)
    .onBegin(beginDrag)
    .onStart(updateDrag)
    .onUpdate(updateDrag)
    .onFinalize(endDrag);

  return { gesture, surfaceRef, dragRef };
}
