import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { PATHS } from '../../constants/paths';
import { useProfile, useSession } from '../../hooks/useSession';
import { useSessionCleanup } from '../../hooks/useSessionCleanup';
import { DataBoundary, Screen, Wordmark } from '../ui';
import SuspendedScreen from './SuspendedScreen';

const PRIVATE_ROUTES = [
  '(tabs)',
  'alerts',
  'away-and-pace',
  'conversations/[conversationId]',
  ...['index', 'report', 'dispute', 'propose', 'set-time'].map(
    (name) => `fixtures/[fixtureId]/${name}`,
  ),
  'players/find',
  ...['index', 'followers', 'following'].map((name) => `players/[userId]/${name}`),
  ...['index', 'profile', 'time-zone', 'blocked', 'moderation', 'delete-account'].map(
    (name) => `settings/${name}`,
  ),
  'tournaments/create',
  'tournaments/join',
  ...['index', 'attention', 'edit', 'start', 'close', 'end', 'seasons'].map(
    (name) => `tournaments/[tournamentId]/${name}`,
  ),
];

function ProfileGate({ routeName, children }) {
  const profile = useProfile();
  // On sign-out the navigator removes a screen one render after its profile is gone.
  if (!profile) return null;
  return profile.isSuspended && `/${routeName}` !== PATHS.deleteAccount ? (
    <SuspendedScreen />
  ) : (
    children
  );
}

function renderScreenLayout({ route, children }) {
  return PRIVATE_ROUTES.includes(route.name) ? (
    <ProfileGate routeName={route.name}>{children}</ProfileGate>
  ) : (
    children
  );
}

export default function RootStack() {
  const { status, profileResult } = useSession();
  // The navigator mounts once the stored session is known, so that a deep link isn't redirected.
  const [hasResolved, setHasResolved] = useState(false);
  if (!hasResolved && status !== 'restoring' && status !== 'loadingProfile') setHasResolved(true);

  useSessionCleanup(status);
  useEffect(() => {
    hideSplashScreen();
  }, []);

  if (!hasResolved) {
    return (
      <Screen isTab title={<Wordmark />}>
        <DataBoundary result={profileResult}>{() => null}</DataBoundary>
      </Screen>
    );
  }
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
      screenLayout={renderScreenLayout}
    >
      <Stack.Protected guard={status === 'ready'}>
        {PRIVATE_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
      </Stack.Protected>
      <Stack.Protected guard={status !== 'ready'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
