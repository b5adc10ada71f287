import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { CREDITS } from '@/constants/notices';
import { space } from '@/constants/theme';
import { openWebLink } from '@/services/web-link';

export function Credits(): ReactElement {
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="caps" tone="cyan">
        Data credits
      </Text>
      {CREDITS.map(({ what, source, url }) => (
        <Pressable key={url} role="link" onPress={() => openWebLink(url)} style={styles.row}>
          <View style={styles.words}>
            <Text variant="strong">{what}</Text>
            <Text tone="muted">{source}</Text>
          </View>
          <Icon name="open-outline" tone="violet" size={16} />
        </Pressable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
