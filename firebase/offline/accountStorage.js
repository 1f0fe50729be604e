import AsyncStorage from '@react-native-async-storage/async-storage';

const ACCOUNT_PREFIX = 'account/';
const getPrefix = (userId) => `${ACCOUNT_PREFIX}${userId}/`;

/** JSON storage that belongs to one account. After `close` it ignores writes. */
export function createAccountStorage(userId) {
  const prefix = getPrefix(userId);
  let isClosed = false;
  return {
    /** Returns undefined for a missing key; null is a storable value. */
    async readItem(key) {
      const json = await AsyncStorage.getItem(prefix + key);
      return json === null ? undefined : JSON.parse(json);
    },
    async writeItem(key, value) {
      if (!isClosed) await AsyncStorage.setItem(prefix + key, JSON.stringify(value));
    },
    removeItem: (key) => AsyncStorage.removeItem(prefix + key),
    close() {
      isClosed = true;
    },
  };
}

/** Deletes the stored data of every account except `userId`, which is undefined when signed out. */
export async function clearOtherAccounts(userId) {
  const keys = await AsyncStorage.getAllKeys();
  const otherKeys = keys.filter(
    (key) => key.startsWith(ACCOUNT_PREFIX) && !key.startsWith(getPrefix(userId)),
  );
  if (otherKeys.length > 0) await AsyncStorage.multiRemove(otherKeys);
}
