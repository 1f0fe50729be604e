import { View } from 'react-native';
import { tw } from '../../constants/theme';
import Touchable from './Touchable';

const SHADOW = { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.07)' };

/** `isFlush` removes the padding, for rows that run edge to edge. */
export default function Card({ stripeColor, isFlush, style, children, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      {...containerProps}
      style={[
        tw.style(
          'overflow-hidden rounded-2xl border border-gray-100 bg-white',
          !isFlush && 'gap-3 p-4',
        ),
        SHADOW,
        style,
      ]}
    >
      {stripeColor && (
        <View
          style={tw.style('absolute bottom-0 left-0 top-0 w-1.5', { backgroundColor: stripeColor })}
        />
      )}
      {children}
    </Container>
  );
}
