import Ionicons from '@expo/vector-icons/Ionicons';
import { tw } from '../../constants/theme';

export default function Icon({ name, size = 20, color = 'green-700', style }) {
  return <Ionicons aria-hidden name={name} size={size} color={tw.color(color)} style={style} />;
}
