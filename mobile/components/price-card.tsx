import { formatChecked, formatMiles, type Instant, type Store } from '@eighth-mile/core';
import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MenuButton } from '@/components/menu-button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { colors, space } from '@/constants/theme';

interface Props {
  testID: string;
  /** Where a tap on the card leads; nowhere if null. */
  href: Href | null;
  store: Store;
  /** Left out on the store's own page, where the card does not name the store. */
  distanceMi?: number;
  menuUrl: string;
  checkedAt: string;
  now: Instant;
  best?: boolean;
  children: ReactNode;
}

/** The frame that every price stands in: it always says where, how fresh, and how to confirm. */
export function PriceCard(props: Props): ReactElement {
  const { testID, href, store, distanceMi, menuUrl, checkedAt, now, best, children } = props;
  const body = (
    <>
      {children}
      {distanceMi !== undefined && (
        <View style={styles.store}>
          <Icon name="storefront-outline" tone="muted" size={14} />
          <Text variant="strong" style={styles.shrinks}>
            {store.name}
          </Text>
          <Text tone="muted">{formatMiles(distanceMi)}</Text>
        </View>
      )}
    </>
  );
  return (
    <Card flush testID={testID} style={best && styles.best}>
      {href ? (
        <Pressable onPress={() => router.push(href)} style={styles.body}>
          {body}
        </Pressable>
      ) : (
        <View style={styles.body}>{body}</View>
      )}
      <View style={styles.footer}>
        <Text variant="small" tone="muted" style={styles.shrinks}>
          {formatChecked(checkedAt, now)}
        </Text>
        <MenuButton url={menuUrl} kind="plain" style={styles.menu} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  best: { borderColor: `${colors.mint}66` },
  body: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: 14, paddingBottom: space.cardGap },
  store: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  menu: { paddingHorizontal: 0, maxWidth: '100%' },
  shrinks: { flexShrink: 1 },
});
