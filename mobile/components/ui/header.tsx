import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/constants/theme';
import { useSettings } from '@/contexts/settings-context';

import { Icon } from './icon';
import { Pressable } from './pressable';
import { Text } from './text';

/** A screen opened by a link has nothing behind it, and leads to Ask. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function Wordmark(): ReactElement {
  return (
    <Text role="heading" variant="title" maxFontSizeMultiplier={1.3}>
      Eighth{' '}
      <Text variant="title" tone="violet">
        Mile
      </Text>
    </Text>
  );
}

function PlacePill(): ReactElement {
  const { placeName, settings } = useSettings();
  return (
    <Pressable
      aria-label={placeName ? `${placeName} · ${settings.radiusMi} mi. Change location` : 'Set location'}
      onPress={() => router.push('/location')}
      style={styles.pillTarget}
    >
      <View style={styles.pill}>
        <Icon name="location" tone="violet" size={14} />
        <Text variant="strong" numberOfLines={1} style={styles.shrinks}>
          {placeName ?? 'Set location'}
        </Text>
        {placeName && <Text tone="muted">· {settings.radiusMi} mi</Text>}
      </View>
    </Pressable>
  );
}

export function TabHeader(): ReactElement {
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <Wordmark />
      <PlacePill />
    </View>
  );
}

export function BackHeader({ title }: { title: string }): ReactElement {
  return (
    <View style={[styles.header, styles.backHeader]}>
      <Pressable aria-label="Back" onPress={goBack} style={styles.back}>
        <Icon name="chevron-back" size={24} />
      </Pressable>
      <Text role="heading" variant="title" style={styles.shrinks}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.page, paddingVertical: 6 },
  tabHeader: { justifyContent: 'space-between', gap: space.md },
  backHeader: { paddingLeft: space.xs },
  back: { alignItems: 'center', justifyContent: 'center' },
  pillTarget: { flexShrink: 1, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  shrinks: { flexShrink: 1 },
});
