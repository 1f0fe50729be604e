/** The last server result of up to `maxEntries` queries. The least recently written is evicted first. */
export function createMirror(storage, name, maxEntries) {
  const indexKey = `mirrorIndex/${name}`;
  const getEntryKey = (key) => `mirror/${name}/${key}`;
  let keysPromise = storage.readItem(indexKey);

  async function writeEntry(keys = [], key, data) {
    const nextKeys = [key, ...keys.filter((storedKey) => storedKey !== key)];
    const evictedKeys = nextKeys.splice(maxEntries);
    // The mirror is a cache: a full disk must not break the live data.
    await Promise.allSettled([
      ...evictedKeys.map((evictedKey) => storage.removeItem(getEntryKey(evictedKey))),
      storage.writeItem(getEntryKey(key), data),
      storage.writeItem(indexKey, nextKeys),
    ]);
    return nextKeys;
  }

  return {
    getEntry: (key) => ({
      read: () => storage.readItem(getEntryKey(key)),
      remove: () => storage.removeItem(getEntryKey(key)),
      write(data) {
        keysPromise = keysPromise.then((keys) => writeEntry(keys, key, data));
        return keysPromise;
      },
    }),
  };
}
