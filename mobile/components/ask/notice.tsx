import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { space, type Tone } from '@/constants/theme';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  body: string;
  children?: ReactNode;
}

/** A reply that has no prices. */
export function Notice({ icon, tone, title, body, children }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconTile name={icon} tone={tone} />
        <View aria-live="polite" style={styles.words}>
          <Text variant="heading">{title}</Text>
          <Text tone="muted">{body}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  row: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2 },
});
