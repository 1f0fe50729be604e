import { useIsFocused, useNavigation } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { TabExitGuardContext } from '../context/tabExitGuard';
import { interceptSystemExit } from '../utils/systemExit';

/** While `isEnabled`, leaving this tab is held as `pendingExit` until it is confirmed or cancelled. */
export function useTabExitGuard(isEnabled) {
  const setExitGuard = use(TabExitGuardContext);
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [pendingExit, setPendingExit] = useState(null);

  useEffect(() => {
    if (!isEnabled || !isFocused) return undefined;
    const confirmExit = (exit) => setPendingExit({ exit });
    setExitGuard({ confirmExit });
    const stopIntercepting = interceptSystemExit(() => confirmExit(navigation.goBack));
    return () => {
      setExitGuard(null);
      stopIntercepting();
    };
  }, [isEnabled, isFocused, navigation, setExitGuard]);

  return { pendingExit, clearPendingExit: () => setPendingExit(null) };
}
