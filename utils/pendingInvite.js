import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'pendingInviteCode';

/** Keeps an invite's join code through sign-up, and through a restart of the app. */
export const savePendingInvite = (code) => AsyncStorage.setItem(STORAGE_KEY, code);

export const readPendingInvite = () => AsyncStorage.getItem(STORAGE_KEY);

export const clearPendingInvite = () => AsyncStorage.removeItem(STORAGE_KEY);
