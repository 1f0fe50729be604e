import { View } from 'react-native';
import { TONES, tw } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';

const ICONS_BY_TONE = {
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
  info: 'information-circle',
  neutral: 'lock-closed',
};

export default function Notice({ tone = 'info', icon, title, message, children }) {
  const { surface, border, text } = TONES[tone];
  useAnnouncement(tone === 'danger' && message);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={tw`gap-3 rounded-xl border p-3 border-${border} bg-${surface}`}
    >
      <View style={tw`flex-row gap-2.5`}>
        <Icon name={icon ?? ICONS_BY_TONE[tone]} color={text} />
        <View style={tw`flex-1 gap-0.5`}>
          {title && (
            <AppText variant="strong" color={text}>
              {title}
            </AppText>
          )}
          {message && (
            <AppText variant="meta" color={text}>
              {message}
            </AppText>
          )}
        </View>
      </View>
      {children}
    </View>
  );
}
