import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useEvidence } from '../../hooks/useFixtures';
import { formatScore, getGamerTag } from '../../league/fixtures/fixture';
import { AppText, Icon, ImageViewer, Section, Thumbnail, Touchable } from '../ui';

function EvidenceTile({ fixture, evidence }) {
  const [isOpen, setIsOpen] = useState(false);
  const gamerTag = getGamerTag(fixture, evidence.uploaderId);
  const label = `Screenshot from ${gamerTag}`;
  const entry = fixture.history[evidence.historyIndex];
  return (
    <View style={tw`w-26`}>
      <Touchable
        aria-label={label}
        onPress={() => setIsOpen(true)}
        style={tw`mb-1 h-20 overflow-hidden rounded-xl bg-gray-200`}
      >
        <Thumbnail imageUrl={evidence.imageUrl} />
        <View style={tw`absolute bottom-1 right-1 rounded-md bg-black/60 p-1`}>
          <Icon name="expand" size={14} color="white" />
        </View>
      </Touchable>
      <AppText variant="label" numberOfLines={1}>
        {gamerTag}
      </AppText>
      {entry && (
        <AppText variant="meta">
          {entry.type === 'disputed' ? 'With the dispute' : `For ${formatScore(entry)}`}
        </AppText>
      )}
      {isOpen && (
        <ImageViewer imageUrl={evidence.imageUrl} label={label} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}

export default function EvidenceSection({ fixture }) {
  const evidenceList = sortBy(useEvidence(fixture.id).data, 'createdAt');
  if (evidenceList.length === 0) return null;
  return (
    <Section title="Screenshots">
      <View style={tw`flex-row flex-wrap gap-2`}>
        {evidenceList.map((evidence) => (
          <EvidenceTile key={evidence.id} fixture={fixture} evidence={evidence} />
        ))}
      </View>
    </Section>
  );
}
