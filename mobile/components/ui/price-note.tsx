import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from './text';

export function PriceNote(): ReactElement {
  return (
    <Text variant="small" tone="muted" style={styles.note}>
      Prices are pre-tax. Confirm on the store’s menu.
    </Text>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
