import { useState } from 'react';
import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useIsModerator } from '../../hooks/useModeration';
import { usePlayerSummary } from '../../hooks/usePlayers';
import { formatScore, getGamerTag } from '../../league/fixtures/fixture';
import { isFixtureActionAllowed } from '../../league/fixtures/permissions';
import { AppText, ConfirmTrigger, Icon, ImageViewer, Thumbnail, Touchable } from '../ui';

const PICTURE_CLASSES = 'mb-1 min-h-20 justify-center overflow-hidden rounded-xl bg-gray-200';

function EvidencePicture({ imageUrl, label }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setIsOpen(true)}
        style={tw.style(PICTURE_CLASSES, 'items-center')}
      >
        <Icon name="image-outline" size={28} color="gray-500" />
        <Thumbnail imageUrl={imageUrl} />
        <View style={tw`absolute bottom-1 right-1 rounded-md bg-black/60 p-1`}>
          <Icon name="expand" size={14} color="white" />
        </View>
      </Touchable>
      {isOpen && <ImageViewer imageUrl={imageUrl} label={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function RemovalNote({ removerId }) {
  const { gamerTag } = usePlayerSummary(removerId);
  return (
    <View style={tw.style(PICTURE_CLASSES, 'p-2')}>
      <AppText variant="meta" color="gray-700">
        Removed by {gamerTag}
      </AppText>
    </View>
  );
}

export default function EvidenceTile({ context, evidence }) {
  const { fixture } = context;
  const isModerator = useIsModerator();
  const canRemove = isFixtureActionAllowed('removeEvidence', { ...context, evidence, isModerator });
  const gamerTag = getGamerTag(fixture, evidence.uploaderId);
  const entry = fixture.history[evidence.historyIndex];
  return (
    <View style={tw`w-26`}>
      {evidence.removedBy ? (
        <RemovalNote removerId={evidence.removedBy} />
      ) : (
        <EvidencePicture imageUrl={evidence.imageUrl} label={`Screenshot from ${gamerTag}`} />
      )}
      <AppText variant="label" numberOfLines={1}>
        {gamerTag}
      </AppText>
      {entry && (
        <AppText variant="meta">
          {entry.type === 'disputed' ? 'With the dispute' : `For ${formatScore(entry)}`}
        </AppText>
      )}
      {canRemove && !evidence.removedBy && (
        <ConfirmTrigger
          label="Remove"
          aria-label={`Remove the screenshot from ${gamerTag}`}
          variant="link"
          style={tw`self-start px-0`}
          confirmation={{
            title: 'Remove this screenshot?',
            message:
              'It’s deleted for everyone, and the match shows that you removed it. The score stays.',
            confirmLabel: 'Remove screenshot',
            action: 'removeEvidence',
            input: { evidenceId: evidence.id },
          }}
        />
      )}
    </View>
  );
}
