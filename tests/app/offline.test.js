import { createAccountStorage } from '../../firebase/offline/accountStorage';
import { LiveStore } from '../../firebase/offline/liveStore';
import { MessageQueue } from '../../firebase/offline/messageQueue';
import { createMirror } from '../../firebase/offline/mirror';

const ROWS = [{ id: 'row' }];
const PROFILE_SPEC = { collection: 'users', id: 'viewer' };

jest.useFakeTimers();

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** One start of the app, with a query whose listener the test drives. */
async function startQuery(spec = { collection: 'standings' }) {
  const subscribeToData = jest.fn(() => () => {});
  const store = new LiveStore({
    subscribeToData,
    storage: createAccountStorage('viewer'),
    profileSpec: PROFILE_SPEC,
  });
  const query = store.getQuery(spec);
  query.subscribe(() => {});
  await flushPromises();
  const [, emitData, emitError] = subscribeToData.mock.lastCall;
  return { store, query, subscribeToData, emitData, emitError };
}

async function startLoadedQuery(spec) {
  const started = await startQuery(spec);
  started.emitData({ data: ROWS, isFromCache: false });
  await flushPromises();
  return started;
}

test('an empty cached snapshot never overwrites the mirror', async () => {
  (await startLoadedQuery()).emitData({ data: [], isFromCache: true });
  expect((await startQuery()).query.state.data).toEqual(ROWS);
});

test('a failed listener keeps its data and marks the store stale', async () => {
  const { store, query, emitError } = await startLoadedQuery();
  emitError({ code: 'internal' });
  expect([query.state.data, store.state]).toEqual([ROWS, true]);
});

test('a failed listener reconnects', async () => {
  const { subscribeToData, emitError } = await startLoadedQuery();
  emitError({ code: 'internal' });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(subscribeToData).toHaveBeenCalledTimes(2);
});

test('a denied listener deletes its mirrored data', async () => {
  (await startLoadedQuery()).emitError({ code: 'permission-denied' });
  expect((await startQuery()).query.state.data).toBeUndefined();
});

const SOURCES = {
  list: { spec: { collection: 'fixtures' }, data: [{ id: 'match', source: 'list' }] },
  document: {
    spec: { collection: 'fixtures', id: 'match' },
    data: { id: 'match', source: 'document' },
  },
};

test.each([
  ['list', 'document'],
  ['document', 'list'],
])(
  'offline, a match mirrored by its %s and later by its %s shows the later copy',
  async (earlier, later) => {
    for (const { spec, data } of [SOURCES[earlier], SOURCES[later]]) {
      (await startQuery(spec)).emitData({ data, isFromCache: false });
      await jest.advanceTimersByTimeAsync(1000);
    }
    const { store } = await startQuery(SOURCES.list.spec);
    const query = store.getQuery(SOURCES.document.spec);
    query.subscribe(() => {});
    await flushPromises();
    expect(query.state.data.source).toBe(later);
  },
);

test('the mirror evicts its oldest entry', async () => {
  const mirror = createMirror(createAccountStorage('viewer'), 'lists', 2);
  const entries = ['first', 'second', 'third'].map(mirror.getEntry);
  for (const entry of entries) await entry.write(ROWS);
  expect(await Promise.all(entries.map((entry) => entry.read()))).toEqual([undefined, ROWS, ROWS]);
});

test('browsing hundreds of players does not evict the profile', async () => {
  await startLoadedQuery(PROFILE_SPEC);
  for (let index = 0; index < 300; index += 1)
    await startLoadedQuery({ collection: 'users', id: `player${index}` });
  expect((await startQuery(PROFILE_SPEC)).query.state.data).toEqual(ROWS);
});

test('a later page keeps the first page’s mirror current', async () => {
  await startLoadedQuery({ collection: 'messages', limit: 50, pageSize: 25 });
  expect(
    (await startQuery({ collection: 'messages', limit: 25, pageSize: 25 })).query.state.data,
  ).toEqual(ROWS);
});

test('a transient failure retries the same message before the next', async () => {
  const sendMessage = jest.fn().mockRejectedValueOnce({ code: 'unavailable' });
  const queue = new MessageQueue({ storage: createAccountStorage('viewer'), sendMessage });
  for (const clientId of ['first', 'second']) await queue.enqueue({ clientId });
  await jest.advanceTimersByTimeAsync(5000);
  expect(sendMessage.mock.calls.map(([message]) => message.clientId)).toEqual([
    'first',
    'first',
    'second',
  ]);
});
