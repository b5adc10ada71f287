import { ApiError } from '@eighth-mile/core';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, space, type Tone } from '@/constants/theme';
import { useIsOffline } from '@/hooks/use-is-offline';

import { Button } from './button';
import { IconTile, type IconName } from './icon';
import { Text } from './text';

interface EmptyProps {
  icon: IconName;
  title: string;
  body?: string;
  tone?: Tone;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, tone, children }: EmptyProps): ReactElement {
  return (
    <View style={styles.state}>
      <IconTile name={icon} tone={tone} />
      <Text role="heading" variant="heading" style={styles.centred}>
        {title}
      </Text>
      {body && (
        <Text tone="muted" style={styles.centred}>
          {body}
        </Text>
      )}
      {children}
    </View>
  );
}

export function NoLocationState(): ReactElement {
  return (
    <EmptyState
      icon="location"
      title="Where are you shopping?"
      body="Set a location to see the stores near it."
    >
      <Button label="Choose a location" onPress={() => router.push('/location')} />
    </EmptyState>
  );
}

interface WaitingProps {
  query: { error: Error | null; refetch: () => unknown };
  /** Stands in for the spinner. */
  skeleton?: ReactElement;
}

/** What to show while a query has no data: loading, offline with nothing saved, gone, or refused. */
export function WaitingState({ query, skeleton }: WaitingProps): ReactElement {
  const offline = useIsOffline();
  if (query.error instanceof ApiError && query.error.code === 'not_found') {
    return <EmptyState icon="search" title="No longer listed" body="Go back and pick another." />;
  }
  if (offline) {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="amber"
        title="Nothing saved for this view"
        body="It loads once you’re back online."
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState icon="alert-circle" tone="coral" title="Couldn’t load prices" body="Try again in a moment.">
        <Button label="Try again" kind="secondary" icon="refresh" onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  return skeleton ?? <ActivityIndicator aria-label="Loading" color={colors.violet} style={styles.state} />;
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: space.md, paddingHorizontal: space.page, paddingVertical: 40 },
  centred: { textAlign: 'center' },
});
