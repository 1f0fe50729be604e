import sortBy from 'lodash/sortBy';
import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useEvidence } from '../../hooks/useFixtures';
import { useIsModerator } from '../../hooks/useModeration';
import { isFixtureActionAllowed } from '../../league/fixtures/permissions';
import { Section } from '../ui';
import EvidenceTile from './EvidenceTile';

export default function EvidenceSection({ context }) {
  const { fixture } = context;
  const evidenceList = sortBy(useEvidence(fixture.id).data, 'createdAt');
  const isModerator = useIsModerator();
  if (evidenceList.length === 0) return null;
  return (
    <Section title="Screenshots">
      <View style={tw`flex-row flex-wrap gap-2`}>
        {evidenceList.map((evidence) => (
          <EvidenceTile
            key={evidence.id}
            fixture={fixture}
            evidence={evidence}
            canRemove={isFixtureActionAllowed('removeEvidence', {
              ...context,
              evidence,
              isModerator,
            })}
          />
        ))}
      </View>
    </Section>
  );
}
