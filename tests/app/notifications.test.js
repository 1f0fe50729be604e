import * as Notifications from 'expo-notifications';
import { act, screen } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { backend } from './support/fakeBackend';
import { pressControl, renderApp } from './support/renderApp';

const DEVICE_PATH = 'deviceTokens/viewer_native-token';
const BOOKING_DATA = { kind: 'fixture', fixtureId: 'match', alertId: 'alert1', userId: 'viewer' };

const createNotification = (data) => ({ request: { identifier: data.alertId, content: { data } } });

async function tapNotification(data) {
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => handleResponse({ notification: createNotification(data) }));
}

test('the native token is stored for the signed-in account', async () => {
  await renderApp('/');
  expect(backend.writes).toMatchObject([
    { path: DEVICE_PATH, fields: { token: 'native-token', platform: Platform.OS } },
  ]);
});

test('permission is not requested at start', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  await renderApp('/');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('a denial is remembered across restarts and shown in Settings', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  await renderApp('/settings');
  await pressControl('Turn on notifications');
  screen.unmount();
  await renderApp('/settings');
  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
});

test('a tap opens the subject', async () => {
  await renderApp('/');
  await tapNotification(BOOKING_DATA);
  expect(screen).toHavePathname('/fixtures/match');
});

test('a tap opens the subject from a cold start', async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: createNotification(BOOKING_DATA),
  });
  await renderApp('/');
  expect(screen).toHavePathname('/fixtures/match');
});

test('the tap that launched the app is not replayed when the app is restored', async () => {
  const response = { notification: createNotification(BOOKING_DATA) };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  await renderApp('/');
  screen.unmount();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  await renderApp('/');
  expect(screen).toHavePathname('/');
});

test('a tap on another account’s notification opens nothing', async () => {
  await renderApp('/');
  await tapNotification({ ...BOOKING_DATA, userId: 'previous' });
  expect(screen).toHavePathname('/');
});

test.each([
  ['/conversations/direct', false],
  ['/schedule', true],
])('on %s, showing a banner for that conversation is %s', async (path, expected) => {
  await renderApp(path);
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  const behaviour = await handleNotification(
    createNotification({ kind: 'message', conversationId: 'direct', userId: 'viewer' }),
  );
  expect(behaviour.shouldShowBanner).toBe(expected);
});

test('signing out deletes this device’s token', async () => {
  await renderApp('/settings');
  await pressControl(/^Sign out/);
  await pressControl('Sign out of this phone');
  expect(backend.writes.at(-1)).toEqual({ path: DEVICE_PATH, fields: null });
});

test('a token left by an offline sign-out is invalidated at the next start', async () => {
  await renderApp('/');
  screen.unmount();
  await renderApp('/', { isSignedIn: false });
  expect(Notifications.unregisterForNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('a tap closes an open sheet', async () => {
  await renderApp('/settings');
  await pressControl(/^Sign out/);
  await tapNotification(BOOKING_DATA);
  expect(screen.queryByText('Sign out?', { includeHiddenElements: true })).toBeNull();
});
