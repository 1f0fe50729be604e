import AsyncStorage from '@react-native-async-storage/async-storage';

const LAST_USER_KEY = 'lastAuthUser';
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

export const readLastAuthUser = async () => JSON.parse(await AsyncStorage.getItem(LAST_USER_KEY));

/** Records `authUser`, which is null when signed out, and deletes every other account's data. */
export async function switchStoredAccount(authUser) {
  await AsyncStorage.setItem(LAST_USER_KEY, JSON.stringify(authUser));
  const keys = await AsyncStorage.getAllKeys();
  const otherKeys = keys.filter(
    (key) => key.startsWith(ACCOUNT_PREFIX) && !key.startsWith(getPrefix(authUser?.userId)),
  );
  if (otherKeys.length > 0) await AsyncStorage.multiRemove(otherKeys);
}
