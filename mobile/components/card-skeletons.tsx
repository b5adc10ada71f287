import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { colors, radius, space } from '@/constants/theme';

/** The outline of the cards that are on their way. */
export function CardSkeletons({ count, label }: { count: number; label: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.cards}>
      {Array.from({ length: count }, (_, place) => (
        <Card key={place} style={[styles.card, { opacity: 1 - place * 0.3 }]}>
          <View style={styles.lines}>
            <View style={[styles.line, { width: '80%' }]} />
            <View style={[styles.line, { width: '45%' }]} />
            <View style={[styles.line, { width: '60%' }]} />
          </View>
          <View style={[styles.line, styles.price]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.cardGap },
  card: { flexDirection: 'row', height: 140 },
  lines: { flex: 1, gap: space.md },
  line: { height: 14, borderRadius: radius.input, backgroundColor: colors.raised },
  price: { width: 88, height: 28 },
});
