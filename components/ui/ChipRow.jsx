import { ScrollView, View } from 'react-native';
import { tw } from '../../constants/theme';

export default function ChipRow({ children }) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={tw`gap-2 px-4`}
      >
        {children}
      </ScrollView>
    </View>
  );
}
