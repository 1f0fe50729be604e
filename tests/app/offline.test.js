import { createAccountStorage } from '../../firebase/offline/accountStorage';
import { LiveStore } from '../../firebase/offline/liveStore';
import { MessageQueue } from '../../firebase/offline/messageQueue';
import { createMirror, MAX_MIRROR_ENTRIES } from '../../firebase/offline/mirror';

const ROWS = [{ id: 'row' }];

jest.useFakeTimers();

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

/** One start of the app, with a query whose listener the test drives. */
async function startQuery() {
  const subscribeToData = jest.fn(() => () => {});
  const store = new LiveStore({
    subscribeToData,
    mirror: createMirror(createAccountStorage('viewer')),
  });
  const query = store.getQuery({ collection: 'standings' });
  query.subscribe(() => {});
  await flushPromises();
  const [, emitData, emitError] = subscribeToData.mock.lastCall;
  return { store, query, subscribeToData, emitData, emitError };
}

async function startLoadedQuery() {
  const started = await startQuery();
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

test('the mirror evicts its oldest entry', async () => {
  const mirror = createMirror(createAccountStorage('viewer'));
  for (let index = 0; index <= MAX_MIRROR_ENTRIES; index += 1)
    await mirror.writeEntry(`key${index}`, index);
  expect([await mirror.readEntry('key0'), await mirror.readEntry('key1')]).toEqual([undefined, 1]);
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
