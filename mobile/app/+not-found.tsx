import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { WelcomeHeader } from '@/components/welcome-header';
import { useSettings } from '@/contexts/settings-context';

export default function NotFound(): ReactElement {
  // The router shows this screen outside the layout's age guard.
  if (!useSettings().settings.ageConfirmed) return <Redirect href="/age" />;
  return (
    <Screen>
      <WelcomeHeader />
      <EmptyState icon="compass" title="This link leads nowhere" body="It may be old or mistyped.">
        <Button label="Go to Ask" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
