import { View } from 'react-native';
import { tw } from '../../constants/theme';
import { Button, EmptyState } from '../ui';

export default function CrashScreen({ retry }) {
  return (
    <View style={tw`flex-1 justify-center bg-gray-50`}>
      <EmptyState
        icon="warning"
        tone="danger"
        title="Something went wrong"
        message="Your leagues and results are safe."
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </View>
  );
}
