import { getFixturePath } from '../../constants/paths';
import { goBack } from '../../utils/navigation';
import { ActionButton, AppText, Section } from '../ui';
import KickOffForm from './KickOffForm';
import SuggestionList from './SuggestionList';

export default function ProposalForm({ context }) {
  const { fixture, now } = context;
  const closeScreen = () => goBack(getFixturePath(fixture.id));
  return (
    <>
      <ActionButton
        label="Ask to play now"
        icon="flash"
        variant="secondary"
        action="proposeTime"
        input={{ fixtureId: fixture.id }}
        onSuccess={closeScreen}
      />
      <SuggestionList fixture={fixture} onProposed={closeScreen} />
      <Section title="Pick your own">
        <KickOffForm context={context} action="proposeTime" submitLabel="Send proposal" />
      </Section>
      {fixture.scheduledAt > now && (
        <AppText variant="meta">
          When a match moves to a later day, nothing new is booked on its old day for the player who
          asked.
        </AppText>
      )}
    </>
  );
}
