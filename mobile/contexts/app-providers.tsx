import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { loadSaved, type Saved } from '@/services/device-store';

import { ApiProvider } from './api-context';
import { ChatProvider } from './chat-context';
import { SettingsProvider } from './settings-context';

/** Shows nothing until the fonts and what the phone has saved are read. */
export function AppProviders({ children }: { children: ReactNode }): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts({
    Inter_400Regular,
    Inter_600SemiBold,
    Inter_800ExtraBold,
    ...Ionicons.font,
  });
  const [saved, setSaved] = useState<Saved | null>(null);
  useEffect(() => {
    loadSaved().then(setSaved);
  }, []);

  if (!saved || !(fontsLoaded || fontError)) return null;
  return (
    <ApiProvider installId={saved.installId}>
      <SettingsProvider saved={saved.settings}>
        <ChatProvider saved={saved.chat}>{children}</ChatProvider>
      </SettingsProvider>
    </ApiProvider>
  );
}
