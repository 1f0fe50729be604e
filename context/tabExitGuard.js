import { createContext } from 'react';

/** Holds `setExitGuard(guard)`. While one is set, a tab press only calls `guard.confirmExit(exit)`. */
export const TabExitGuardContext = createContext(null);
