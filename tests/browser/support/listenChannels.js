/**
 * The emulator keeps evaluating a closed page's listeners, which slows every later write. This
 * records their channels and sends the terminate request that the SDK would send on shutdown.
 */
export function createListenChannelTracker() {
  const terminateUrls = new Set();
  return {
    trackRequest(requestUrl) {
      const { origin, pathname, searchParams } = new URL(requestUrl);
      if (!pathname.endsWith('/Listen/channel') || !searchParams.has('SID')) return;
      const query = new URLSearchParams({
        VER: 8,
        database: searchParams.get('database'),
        SID: searchParams.get('SID'),
        TYPE: 'terminate',
      });
      terminateUrls.add(`${origin}${pathname}?${query}`);
    },
    async terminateAll() {
      await Promise.all([...terminateUrls].map((url) => fetch(url, { method: 'POST' })));
      terminateUrls.clear();
    },
  };
}
