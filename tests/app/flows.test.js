import * as ImagePicker from 'expo-image-picker';
import { addNetworkStateListener } from 'expo-network';
import { act, screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { BackHandler, Platform, Share } from 'react-native';
import { backend } from './support/fakeBackend';
import { fillFields, pressControl, renderApp } from './support/renderApp';

test('sign-up sends the device’s time zone', async () => {
  await renderApp('/sign-up', { isSignedIn: false });
  fillFields({ 'Gamer tag': ' Newcomer ', Email: 'new@example.com', Password: 'long-enough' });
  await pressControl('Sign up');
  expect(backend.calls).toEqual([
    { action: 'createProfile', gamerTag: 'Newcomer', timeZone: 'Europe/London' },
  ]);
});

test('creating a tournament opens it', async () => {
  await renderApp('/tournaments/create');
  fillFields({ Name: 'Friday League', Game: 'Football' });
  await pressControl('Create tournament');
  expect(screen).toHavePathname('/tournaments/league');
});

test('an invite link joins with its code', async () => {
  await renderApp('/invite/abc234');
  await pressControl('Join tournament');
  expect(backend.calls).toMatchObject([{ action: 'joinTournament', code: 'ABC234' }]);
});

test('a slot toggled through its accessibility role is saved', async () => {
  await renderApp('/availability');
  await pressControl('Tuesday 20:00', 'checkbox');
  await pressControl('Save');
  expect(backend.writes.at(-1)).toMatchObject({
    path: 'availabilitySlots/viewer',
    fields: { slots: [{ weekday: 2, startMinute: 1200 }] },
  });
});

test('the back button asks before discarding a painted week', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp('/availability');
  await pressControl('Weekday evenings', 'checkbox');
  const [, handleBackPress] = addListener.mock.lastCall;
  await act(async () => handleBackPress());
  expect(screen.getByText('Unsaved changes')).toBeOnTheScreen();
});

test('photo access is not requested before a screenshot is attached', async () => {
  await renderApp('/fixtures/match/report');
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('denied photo access explains how to enable it', async () => {
  ImagePicker.requestMediaLibraryPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await renderApp('/fixtures/match/report');
  await pressControl('Add screenshot');
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

test('a report uploads the shrunken picture and sends its id', async () => {
  await renderApp('/fixtures/match/report');
  fillFields({ 'Goals for Viewer': '3', 'Goals for Opponent': '1' });
  await pressControl('Add screenshot');
  await pressControl('Send report');
  expect(backend.calls).toMatchObject([
    { base64: 'c21hbGw=' },
    { action: 'reportResult', homeGoals: 3, awayGoals: 1, imageIds: ['image1'] },
  ]);
});

test('an invite goes to the share sheet with its link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await renderApp('/tournaments/league');
  await pressControl('Invite');
  expect(share).toHaveBeenCalledWith({
    message: expect.stringContaining('https://play.example.com/invite/ABC234'),
  });
});

test('a table goes to the share sheet as a picture', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await renderApp('/tournaments/league');
  await pressControl('Share Division 1');
  await pressControl('Table as a picture');
  const sharedUrl =
    Platform.OS === 'ios' ? share.mock.lastCall[0].url : shareAsync.mock.lastCall[0];
  expect(sharedUrl).toBe('file:///table.png');
});

test('the network listener stays attached through an outage', async () => {
  await renderApp('/');
  const [handleNetworkState] = addNetworkStateListener.mock.lastCall;
  await act(async () => handleNetworkState({ isConnected: false }));
  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(addNetworkStateListener).toHaveBeenCalledTimes(1);
});
