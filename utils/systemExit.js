import { BackHandler } from 'react-native';

/** Routes Android's back button to `onExitRequest`. Returns a function that stops it. */
export function interceptSystemExit(onExitRequest) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onExitRequest();
    return true;
  });
  return () => subscription.remove();
}
