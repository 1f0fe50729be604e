import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** A native modal would otherwise stay above the screen that a notification opens. */
export function useCloseOnBlur(onClose) {
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('blur', onClose), [navigation, onClose]);
}
