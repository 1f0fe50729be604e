const INDEX_KEY = 'mirrorIndex';

/** Keeps the mirror well inside the 6 MB that AsyncStorage has on Android. */
export const MAX_MIRROR_ENTRIES = 200;

const getEntryKey = (key) => `mirror/${key}`;

/** The last server result of recent queries. The least recently written entry is evicted first. */
export function createMirror(storage) {
  let keysPromise = storage.readItem(INDEX_KEY);

  async function writeEntry(keys = [], key, data) {
    const nextKeys = [key, ...keys.filter((storedKey) => storedKey !== key)];
    const evictedKeys = nextKeys.splice(MAX_MIRROR_ENTRIES);
    // The mirror is a cache: a full disk must not break the live data.
    await Promise.allSettled([
      ...evictedKeys.map((evictedKey) => storage.removeItem(getEntryKey(evictedKey))),
      storage.writeItem(getEntryKey(key), data),
      storage.writeItem(INDEX_KEY, nextKeys),
    ]);
    return nextKeys;
  }

  return {
    readEntry: (key) => storage.readItem(getEntryKey(key)),
    removeEntry: (key) => storage.removeItem(getEntryKey(key)),
    writeEntry(key, data) {
      keysPromise = keysPromise.then((keys) => writeEntry(keys, key, data));
      return keysPromise;
    },
  };
}
