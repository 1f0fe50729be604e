import { router } from 'expo-router';
import { View } from 'react-native';
import { getFixturePath } from '../../constants/paths';
import { tw } from '../../constants/theme';
import { useIsOffline } from '../../context/connection';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCount } from '../../league/text';
import { AppText, Button } from '../ui';

function describeDraft(
  { paintedSlots, isDirty, hasSaved, bookingAlert },
  { isOffline, hasWaitingFixtures },
) {
  const title = `${formatCount(paintedSlots.size / 2, 'hour')} a week`;
  if (isOffline) return { title, body: 'You need a connection to save.' };
  if (isDirty || !hasSaved) return { title, body: 'Tap a slot, or hold and drag.' };
  return (
    bookingAlert ?? {
      title: 'Saved',
      body: hasWaitingFixtures
        ? 'Nothing new is booked yet.'
        : 'New matches will book into these times.',
    }
  );
}

export default function SaveBar({ draft, hasWaitingFixtures }) {
  const isOffline = useIsOffline();
  const { title, body, subject } = describeDraft(draft, { isOffline, hasWaitingFixtures });
  useAnnouncement(draft.hasSaved && !draft.isDirty && `${title}. ${body}`);
  return (
    <View style={tw`min-h-16 flex-row items-center gap-3 px-4 pb-2`}>
      <View aria-live="polite" style={tw`flex-1`}>
        <AppText variant="strong" role="heading" aria-level={2}>
          {title}
        </AppText>
        <AppText variant="meta">{body}</AppText>
      </View>
      {subject ? (
        <Button
          label="View"
          variant="secondary"
          isCompact
          style={tw`px-6`}
          onPress={() => router.push(getFixturePath(subject.fixtureId))}
        />
      ) : (
        <Button
          label="Save"
          isCompact
          style={tw`px-7`}
          disabled={!draft.isDirty || isOffline}
          isBusy={draft.save.isPending}
          onPress={draft.save.run}
        />
      )}
    </View>
  );
}
