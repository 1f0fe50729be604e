import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useTimeSuggestions } from '../../hooks/useFixtures';
import { usePlayerSummary } from '../../hooks/usePlayers';
import { useProfile } from '../../hooks/useSession';
import { getOpponentId } from '../../league/outcomes';
import { formatKickOff, MINUTE_MS } from '../../league/time';
import { formatClockTime, formatDuration, formatWeekday } from '../../utils/timeText';
import { ActionButton, AppText, DataBoundary } from '../ui';

function describeFit({ type, minutes }) {
  if (type === 'outside') return 'add an extra slot';
  const duration = formatDuration(minutes * MINUTE_MS);
  return type === 'later' ? `stay on ${duration} longer` : `start ${duration} earlier`;
}

function describeSuggestion({ kickOff, ownFit, opponentFit, exceedsPace }, opponent, timeZone) {
  const opponentTime = formatClockTime(kickOff, opponent.timeZone ?? timeZone);
  const sentences = [
    ownFit.type === 'inside'
      ? 'It’s in your week.'
      : `You’d ${describeFit(ownFit)} on ${formatWeekday(kickOff, timeZone)}.`,
    opponentFit.type !== 'inside' && `${opponent.gamerTag} would ${describeFit(opponentFit)}.`,
    opponentTime !== formatClockTime(kickOff, timeZone) && `It’s ${opponentTime} for them.`,
    exceedsPace && 'It goes past a weekly limit or a break.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export default function SuggestionList({ fixture, onProposed }) {
  const { id: userId, timeZone } = useProfile();
  const opponent = usePlayerSummary(getOpponentId(fixture, userId));
  const result = useTimeSuggestions(fixture);
  const renderSuggestion = (suggestion) => (
    <View key={suggestion.kickOff} style={tw`gap-1 rounded-xl bg-gray-100 p-3`}>
      <View style={tw`flex-row items-center gap-3`}>
        <AppText variant="heading" style={tw`flex-1`}>
          {formatKickOff(suggestion.kickOff, timeZone)}
        </AppText>
        <ActionButton
          label="Propose"
          aria-label={`Propose ${formatKickOff(suggestion.kickOff, timeZone)}`}
          isCompact
          action="proposeTime"
          input={{ fixtureId: fixture.id, kickOff: suggestion.kickOff }}
          onSuccess={onProposed}
        />
      </View>
      <AppText variant="meta">{describeSuggestion(suggestion, opponent, timeZone)}</AppText>
    </View>
  );
  return (
    <DataBoundary result={result}>
      {({ suggestions }) =>
        suggestions.length > 0 ? (
          suggestions.map(renderSuggestion)
        ) : (
          <AppText variant="meta">There’s no time to suggest before the deadline.</AppText>
        )
      }
    </DataBoundary>
  );
}
