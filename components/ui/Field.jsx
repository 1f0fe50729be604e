import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import AppText from './AppText';

/** A label above a control, with its error or hint beneath. */
export default function Field({ label, hint, error, children }) {
  useAnnouncement(error?.message);
  return (
    <View style={tw`gap-1.5`}>
      {label && (
        <AppText variant="eyebrow" color="gray-700">
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <AppText variant="label" color="red-700" role="alert" aria-live="polite">
          {error.message}
        </AppText>
      ) : (
        hint && <AppText variant="meta">{hint}</AppText>
      )}
    </View>
  );
}
