import { tw } from '../../constants/theme';
import AppText from './AppText';

export default function Wordmark() {
  return (
    <AppText variant="display" color="white" role="heading" style={tw`text-2xl`}>
      Match
      <AppText variant="display" color="green-400" style={tw`text-2xl`}>
        night
      </AppText>
    </AppText>
  );
}
