import { formatChecked, formatMiles, type Instant, type Store } from '@eighth-mile/core';
import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MenuButton } from '@/components/menu-button';
import { Card } from '@/components/ui/card';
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
  /** In a long list the menu button is a square icon. */
  compact?: boolean;
  children: ReactNode;
}

/** A button can't hold another, so the card is tapped in two parts that lie around the menu button. */
function Part({
  href,
  ...props
}: Pick<Props, 'href' | 'children'> & { style: StyleProp<ViewStyle> }): ReactElement {
  return href ? <Pressable {...props} onPress={() => router.push(href)} /> : <View {...props} />;
}

/** The frame that every price stands in: it always says where, how fresh, and how to confirm. */
export function PriceCard(props: Props): ReactElement {
  const { testID, href, store, distanceMi, menuUrl, checkedAt, now, best, compact, children } = props;
  return (
    <Card flush testID={testID} style={best && styles.best}>
      <Part href={href} style={styles.body}>
        {children}
      </Part>
      <View style={styles.footer}>
        <Part href={href} style={styles.source}>
          {distanceMi !== undefined && <Text variant="strong">{store.name}</Text>}
          <View style={styles.facts}>
            {distanceMi !== undefined && <Text variant="small">{formatMiles(distanceMi)}</Text>}
            <Text variant="small" tone="muted">
              {formatChecked(checkedAt, now)}
            </Text>
          </View>
        </Part>
        <MenuButton
          url={menuUrl}
          kind="plain"
          iconOnly={compact}
          style={compact ? styles.menuIcon : styles.menu}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  best: { borderColor: `${colors.mint}66` },
  body: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: 14, paddingBottom: space.md },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  source: { flexGrow: 1, flexBasis: 120, justifyContent: 'center', paddingVertical: space.sm },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  menu: { paddingHorizontal: 0, maxWidth: '100%' },
  menuIcon: { marginRight: -space.md },
});
