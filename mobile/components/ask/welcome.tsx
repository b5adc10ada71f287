import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Hero } from '@/components/ui/hero';
import { Icon, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { colors, space } from '@/constants/theme';
import { useAsking } from '@/hooks/use-asking';

const SUGGESTIONS: readonly { text: string; icon: IconName }[] = [
  { text: 'Cheapest 1/8th today', icon: 'leaf-outline' },
  { text: 'Happy hours today', icon: 'time-outline' },
  { text: 'Gummies on sale', icon: 'pricetag-outline' },
  { text: '1g carts under $20', icon: 'cash-outline' },
];

export function Welcome(): ReactElement {
  const { offline, send } = useAsking();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <Hero
        eyebrow="Licensed stores near you"
        title="Know the price before you go."
        body="Ask in plain words and get the three best matches from store menus."
        icon="pricetag"
      />
      <Text role="heading" variant="caps" tone="cyan" style={styles.heading}>
        Try asking
      </Text>
      <Card flush>
        {SUGGESTIONS.map(({ text, icon }, place) => (
          <Pressable
            key={text}
            testID="suggestion"
            disabled={offline}
            onPress={() => send(text)}
            style={[styles.row, place > 0 && styles.ruled]}
          >
            <Icon name={icon} tone="violet" />
            <Text variant="heading" style={styles.question}>
              {text}
            </Text>
            <Icon name="arrow-forward" tone="muted" size={16} />
          </Pressable>
        ))}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { gap: space.cardGap, paddingHorizontal: space.page, paddingTop: space.sm, paddingBottom: space.lg },
  heading: { marginTop: space.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colors.border },
  question: { flex: 1 },
});
