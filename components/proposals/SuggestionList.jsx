import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useTimeSuggestions } from '../../hooks/useFixtures';
import { useProfile } from '../../hooks/useSession';
import { getOpponentTag } from '../../league/fixtures/fixture';
import { formatKickOff, MINUTE_MS } from '../../league/time';
import { formatDuration, formatWeekday } from '../../utils/timeText';
import { ActionButton, AppText, DataBoundary } from '../ui';

function describeExtension({ minutes, direction }) {
  const duration = formatDuration(minutes * MINUTE_MS);
  return direction === 'later' ? `stay on ${duration} longer` : `start ${duration} earlier`;
}

function describeSuggestion({ kickOff, own, opponent }, opponentTag, timeZone) {
  const sentences = [
    own.minutes > 0 && `You’d ${describeExtension(own)} on ${formatWeekday(kickOff, timeZone)}.`,
    opponent.minutes > 0 && `${opponentTag} would ${describeExtension(opponent)}.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'Fits your week.';
}

export default function SuggestionList({ fixture, onProposed }) {
  const { id: userId, timeZone } = useProfile();
  const result = useTimeSuggestions(fixture);
  const renderSuggestion = (suggestion) => (
    <View
      key={suggestion.kickOff}
      style={tw`flex-row items-center gap-3 rounded-xl bg-gray-100 p-3`}
    >
      <View style={tw`flex-1`}>
        <AppText variant="strong">{formatKickOff(suggestion.kickOff, timeZone)}</AppText>
        <AppText variant="meta">
          {describeSuggestion(suggestion, getOpponentTag(fixture, userId), timeZone)}
        </AppText>
      </View>
      <ActionButton
        label="Propose"
        aria-label={`Propose ${formatKickOff(suggestion.kickOff, timeZone)}`}
        isCompact
        action="proposeTime"
        input={{ fixtureId: fixture.id, kickOff: suggestion.kickOff }}
        onSuccess={onProposed}
      />
    </View>
  );
  return (
    <DataBoundary result={result}>
      {({ suggestions }) => suggestions.map(renderSuggestion)}
    </DataBoundary>
  );
}
