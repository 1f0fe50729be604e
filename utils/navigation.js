import { router } from 'expo-router';
import { PATHS } from '../constants/paths';

/** A screen opened by a link has no history, so it goes to `fallbackPath`. */
export function goBack(fallbackPath = PATHS.home) {
  if (router.canGoBack()) router.back();
  else router.replace(fallbackPath);
}

/** Returns to the existing tab navigator; a push would stack a second one. */
export function openTab(path) {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
