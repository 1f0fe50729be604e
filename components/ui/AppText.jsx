import { use } from 'react';
import { Text } from 'react-native';
import { tw } from '../../constants/theme';
import { MaxFontScaleContext } from '../../context/maxFontScale';

const CLASSES_BY_VARIANT = {
  display: 'font-display text-3xl text-gray-900',
  title: 'font-heading text-xl text-gray-900',
  heading: 'font-heading text-lg leading-6 text-gray-900',
  strong: 'font-strong text-base leading-5 text-gray-900',
  body: 'font-body text-base leading-[22px] text-gray-700',
  label: 'font-strong text-sm text-gray-700',
  meta: 'font-body text-sm text-gray-600',
  eyebrow: 'font-heading text-xs uppercase tracking-wide text-gray-600',
};

/** `color` is a theme colour name, such as "green-700". */
export default function AppText({ variant = 'body', color, style, ...textProps }) {
  const maxFontScale = use(MaxFontScaleContext);
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
      style={[tw.style('min-w-0', CLASSES_BY_VARIANT[variant], color && `text-${color}`), style]}
    />
  );
}
