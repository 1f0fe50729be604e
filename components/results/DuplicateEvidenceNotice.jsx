import { router } from 'expo-router';
import { getFixturePath } from '../../constants/paths';
import { useEvidence } from '../../hooks/useFixtures';
import { getGamerTag } from '../../league/fixtures/fixture';
import { isAdmin } from '../../league/roles';
import { Button, Notice } from '../ui';

export default function DuplicateEvidenceNotice({ context: { fixture, tournament, userId } }) {
  const duplicate = useEvidence(fixture.id).data?.find((evidence) => evidence.duplicateOfFixtureId);
  if (!duplicate || !(fixture.playerIds.includes(userId) || isAdmin(tournament, userId)))
    return null;
  return (
    <Notice
      tone="warning"
      title="Screenshot used before"
      message={`A screenshot from ${getGamerTag(fixture, duplicate.uploaderId)} was already used for another match.`}
    >
      <Button
        label="See that match"
        variant="secondary"
        isCompact
        onPress={() => router.push(getFixturePath(duplicate.duplicateOfFixtureId))}
      />
    </Notice>
  );
}
