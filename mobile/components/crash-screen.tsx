import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';
import { dropSavedCache } from '@/services/query-cache';

/** A damaged cache would bring the same crash back, so trying again starts without it. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <Screen>
      <ScreenScroll>
        <EmptyState icon="alert-circle" tone="coral" title="Something went wrong" body={error.message}>
          <Button label="Try again" onPress={() => dropSavedCache().then(retry, retry)} />
        </EmptyState>
      </ScreenScroll>
    </Screen>
  );
}
