import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TAB_BAR } from '../constants/theme';

/** The height at the bottom of a screen that the home indicator and the tab bar cover. */
export function useBottomInset() {
  const isInTabs = use(BottomTabBarHeightContext) !== undefined;
  return useSafeAreaInsets().bottom + (isInTabs ? TAB_BAR.height + TAB_BAR.margin : 0);
}
