import sortBy from 'lodash/sortBy';
import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useEvidence } from '../../hooks/useFixtures';
import { Section } from '../ui';
import EvidenceTile from './EvidenceTile';

export default function EvidenceSection({ context }) {
  const evidenceList = sortBy(useEvidence(context.fixture.id).data, 'createdAt');
  if (evidenceList.length === 0) return null;
  return (
    <Section title="Screenshots">
      <View style={tw`flex-row flex-wrap gap-2`}>
        {evidenceList.map((evidence) => (
          <EvidenceTile key={evidence.id} context={context} evidence={evidence} />
        ))}
      </View>
    </Section>
  );
}
