import { useFonts } from 'expo-font';
import AppProviders from '../components/shell/AppProviders';
import RootStack from '../components/shell/RootStack';
import { FONT_ASSETS } from '../constants/fonts';

export { default as ErrorBoundary } from '../components/shell/CrashScreen';

// A deep link opens above the tabs, so Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return <AppProviders>{(areFontsLoaded || fontError) && <RootStack />}</AppProviders>;
}
