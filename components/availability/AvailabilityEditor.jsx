import { useState } from 'react';
import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useSlotHints } from '../../hooks/useAvailability';
import { useAvailabilityDraft } from '../../hooks/useAvailabilityDraft';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useWaitingFixtures } from '../../hooks/useFixtures';
import { useProfile } from '../../hooks/useSession';
import { useTabExitGuard } from '../../hooks/useTabExitGuard';
import { toSlotIndex } from '../../league/scheduling/availability';
import { formatZoneCity } from '../../utils/timeZones';
import { PRESETS, setSlotsPainted } from '../../utils/weekGrid';
import { AppText, Chip, ChipRow, DiscardSheet } from '../ui';
import SaveBar from './SaveBar';
import SlotHintNotice from './SlotHintNotice';
import WeekGrid from './WeekGrid';

export default function AvailabilityEditor({ availability }) {
  const { timeZone } = useProfile();
  const bottomInset = useBottomInset();
  const draft = useAvailabilityDraft(availability);
  const { paintedSlots, setPaintedSlots } = draft;
  const { pendingExit, clearPendingExit } = useTabExitGuard(draft.isDirty);
  const hasWaitingFixtures = useWaitingFixtures().data?.length > 0;
  const [areHintsRequested, setAreHintsRequested] = useState(false);
  const areHintsShown = areHintsRequested && hasWaitingFixtures;
  const hints = useSlotHints(availability.slots, areHintsShown);
  const hintedSlots = (areHintsShown && hints.data?.slots.map(toSlotIndex)) || [];

  const paintSlots = (slotIndexes, isPainted) =>
    setPaintedSlots((slots) => setSlotsPainted(slots, slotIndexes, isPainted));
  const discardAndExit = () => {
    draft.discardChanges();
    clearPendingExit();
    pendingExit.exit();
  };

  return (
    <View style={tw.style('flex-1 gap-1', { paddingBottom: bottomInset })}>
      <AppText variant="label" color="green-800" style={tw`bg-green-100 px-4 py-2 text-center`}>
        Applies to all your leagues · {formatZoneCity(timeZone)} time
      </AppText>
      <ChipRow>
        {hasWaitingFixtures && (
          <Chip
            role="checkbox"
            label="Where to paint"
            icon="sparkles"
            isSelected={areHintsShown}
            onPress={() => setAreHintsRequested(!areHintsShown)}
          />
        )}
        {PRESETS.map(({ label, slotIndexes }) => {
          const isApplied = slotIndexes.every((slotIndex) => paintedSlots.has(slotIndex));
          return (
            <Chip
              key={label}
              role="checkbox"
              label={label}
              isSelected={isApplied}
              onPress={() => paintSlots(slotIndexes, !isApplied)}
            />
          );
        })}
        <Chip label="Clear" onPress={() => setPaintedSlots(new Set())} />
      </ChipRow>
      {areHintsShown && (
        <SlotHintNotice hints={hints} onPaint={() => paintSlots(hintedSlots, true)} />
      )}
      <WeekGrid
        paintedSlots={paintedSlots}
        hintedSlots={hintedSlots}
        onChange={setPaintedSlots}
        onToggle={draft.toggleSlot}
      />
      <SaveBar draft={draft} hasWaitingFixtures={hasWaitingFixtures} />
      {pendingExit && <DiscardSheet onDiscard={discardAndExit} onClose={clearPendingExit} />}
    </View>
  );
}
