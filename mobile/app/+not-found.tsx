import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { WelcomeHeader } from '@/components/welcome-header';
import { useSettings } from '@/contexts/settings-context';

export default function NotFound(): ReactElement | null {
  const { ageConfirmed } = useSettings().settings;
  // This screen is outside the age guard. A redirect would open a second gate, which forgets a refusal.
  useFocusEffect(
    useCallback(() => {
      if (!ageConfirmed) router.dismissTo('/age');
    }, [ageConfirmed]),
  );
  if (!ageConfirmed) return null;

  return (
    <Screen>
      <WelcomeHeader />
      <EmptyState icon="compass" title="This link leads nowhere" body="It may be old or mistyped.">
        <Button label="Go to Ask" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
