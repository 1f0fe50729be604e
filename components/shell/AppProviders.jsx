import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { tw } from '../../constants/theme';
import { AccountProvider } from '../../context/account';
import { ConnectionProvider } from '../../context/connection';
import { Toaster } from '../ui';

export default function AppProviders({ children }) {
  return (
    <GestureHandlerRootView style={tw`flex-1 bg-green-950`}>
      <KeyboardProvider>
        <AccountProvider>
          <ConnectionProvider>
            <View style={tw`w-full max-w-app flex-1 self-center overflow-hidden`}>{children}</View>
          </ConnectionProvider>
        </AccountProvider>
      </KeyboardProvider>
      <Toaster />
      <StatusBar style="light" />
    </GestureHandlerRootView>
  );
}
