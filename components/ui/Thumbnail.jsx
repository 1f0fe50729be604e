import { Image } from 'expo-image';
import { tw } from '../../constants/theme';

/** The small version of a stored image, filling its parent. */
export default function Thumbnail({ imageUrl }) {
  return (
    <Image
      accessibilityLabel=""
      source={`${imageUrl}?size=thumbnail`}
      style={tw`absolute inset-0`}
    />
  );
}
