import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { LocationForm } from '@/components/location/location-form';
import { BackHeader, goBack } from '@/components/ui/header';
import { Hero } from '@/components/ui/hero';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { WelcomeHeader } from '@/components/welcome-header';
import { useKeyboardOpen } from '@/hooks/use-keyboard-open';

export default function LocationSetup(): ReactElement {
  // On a small phone the hero would leave the field under the keyboard.
  const keyboardOpen = useKeyboardOpen();
  return (
    <Screen>
      {router.canGoBack() ? <BackHeader title="Location" /> : <WelcomeHeader />}
      <ScreenScroll>
        {!keyboardOpen && <Hero eyebrow="Stores near you" title="Where are you shopping?" icon="location" />}
        <LocationForm onSaved={goBack} />
      </ScreenScroll>
    </Screen>
  );
}
