import { useState } from 'react';
import { saveAvailability } from '../firebase/writes/players';
import { toSlot, toSlotIndex } from '../league/scheduling/availability';
import { setSlotsPainted } from '../utils/weekGrid';
import { useLatestBookingAlert } from './useAvailability';
import { useAccountWrite, useRequest } from './useRequest';

const areSetsEqual = (first, second) =>
  first.size === second.size && [...first].every((item) => second.has(item));

/** The week being painted, as a set of slot indexes, and the outcome of its last save. */
export function useAvailabilityDraft(availability) {
  const savedSlots = new Set(availability.slots.map(toSlotIndex));
  const [paintedSlots, setPaintedSlots] = useState(savedSlots);
  const [baseSlots, setBaseSlots] = useState(savedSlots);
  // A save from another device replaces the draft only if the draft has no edits.
  if (!areSetsEqual(baseSlots, savedSlots)) {
    setBaseSlots(savedSlots);
    if (areSetsEqual(baseSlots, paintedSlots)) setPaintedSlots(savedSlots);
  }

  const latestAlert = useLatestBookingAlert();
  const [lastSave, setLastSave] = useState(null);
  const writeAvailability = useAccountWrite(saveAvailability);
  const save = useRequest(async () => {
    await writeAvailability({ ...availability, slots: [...paintedSlots].map(toSlot) });
    setLastSave({ previousAlertId: latestAlert?.id });
  });

  return {
    paintedSlots,
    setPaintedSlots,
    toggleSlot: (slotIndex) =>
      setPaintedSlots((slots) => setSlotsPainted(slots, [slotIndex], !slots.has(slotIndex))),
    discardChanges: () => setPaintedSlots(savedSlots),
    isDirty: !areSetsEqual(paintedSlots, savedSlots),
    save,
    hasSaved: lastSave !== null,
    bookingAlert: lastSave && latestAlert?.id !== lastSave.previousAlertId ? latestAlert : null,
  };
}
