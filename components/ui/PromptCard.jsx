import { View } from 'react-native';
import { tw } from '../../constants/theme';
import AppText from './AppText';
import Card from './Card';

/** A card that states a next step, with its controls as children. */
export default function PromptCard({ title, message, children }) {
  return (
    <Card style={tw`border-green-200`}>
      <View style={tw`gap-1`}>
        <AppText variant="heading">{title}</AppText>
        {message && <AppText>{message}</AppText>}
      </View>
      {children}
    </Card>
  );
}
