import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius, space } from '@/constants/theme';

/** A `flush` card has no padding, for ruled rows that run from edge to edge. */
export function Card({ flush, style, ...props }: ViewProps & { flush?: boolean }): ReactElement {
  return <View {...props} style={[styles.card, !flush && styles.padded, style]} />;
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  padded: { padding: space.lg },
});
