import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { ServicesContext } from './context/services';

/** `services` is `{ client, push, clock, operator, SignInAccessory? }`. */
export function registerApp(services) {
  preventAutoHideAsync();
  const routeContext = require.context('./app');
  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  });
}
