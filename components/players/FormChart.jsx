import { View } from 'react-native';
import { OUTCOME_COLORS, tw } from '../../constants/theme';
import { getPlayerResult, OUTCOMES } from '../../league/outcomes';
import FormGuide from '../standings/FormGuide';
import { AppText } from '../ui';

const HALF_HEIGHT = 40;
const DRAW_BAR_HEIGHT = 3;

function describeResult({ outcome, goalsFor, goalsAgainst, isWalkover }) {
  return `${OUTCOMES[outcome].label} ${isWalkover ? 'by walkover' : `${goalsFor}–${goalsAgainst}`}`;
}

/** The goal margin of each of `fixtures`, which arrive newest first and are drawn oldest first. */
export default function FormChart({ userId, fixtures }) {
  if (fixtures.length === 0)
    return <AppText variant="meta">The form chart starts with the first confirmed result.</AppText>;
  const results = fixtures
    .map((fixture) => ({ ...getPlayerResult(fixture, userId), isWalkover: fixture.isWalkover }))
    .reverse();
  const margins = results.map((result) =>
    result.isWalkover ? 0 : Math.abs(result.goalsFor - result.goalsAgainst),
  );
  const barHeightPerGoal = HALF_HEIGHT / Math.max(1, ...margins);
  const summary = results.map(describeResult).join(', ');
  return (
    <>
      <AppText variant="eyebrow">Form: goal margin, oldest first</AppText>
      <View
        accessible
        role="img"
        aria-label={`Form, oldest first: ${summary}`}
        style={tw`flex-row`}
      >
        <View style={tw.style('absolute inset-x-0 h-px bg-gray-300', { top: HALF_HEIGHT })} />
        {results.map(({ outcome }, index) => {
          const height = margins[index] * barHeightPerGoal || DRAW_BAR_HEIGHT;
          return (
            <View key={index} style={tw`w-[10%] items-center gap-1`}>
              <View style={{ height: 2 * HALF_HEIGHT }}>
                <View
                  style={tw.style(`w-4 rounded-sm bg-${OUTCOME_COLORS[outcome]}`, {
                    height,
                    marginTop: outcome === 'L' ? HALF_HEIGHT : HALF_HEIGHT - height,
                  })}
                />
              </View>
              <FormGuide form={outcome} />
            </View>
          );
        })}
      </View>
    </>
  );
}
