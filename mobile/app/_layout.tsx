import { SplashScreen, Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { colors } from '@/constants/theme';
import { AppProviders } from '@/contexts/app-providers';
import { useSettings } from '@/contexts/settings-context';

export { CrashScreen as ErrorBoundary } from '@/components/crash-screen';

SplashScreen.preventAutoHideAsync();

function Routes(): ReactElement {
  const { ageConfirmed } = useSettings().settings;
  useEffect(() => {
    SplashScreen.hideAsync();
  }, []);

  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: styles.ground }}>
      <Stack.Protected guard={!ageConfirmed}>
        <Stack.Screen name="age" />
      </Stack.Protected>
      <Stack.Protected guard={ageConfirmed}>
        {/* When the age gate closes, the router opens the first screen listed here. */}
        <Stack.Screen name="location" />
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="item/[id]" />
        <Stack.Screen name="store/[id]" />
        <Stack.Screen name="about" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView style={styles.ground}>
      <StatusBar style="light" />
      <AppProviders>
        <Routes />
      </AppProviders>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1, backgroundColor: colors.ground } });
