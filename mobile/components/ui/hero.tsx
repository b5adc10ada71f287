import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, tint } from '@/constants/theme';

import { Card } from './card';
import { IconTile, type IconName } from './icon';
import { Text } from './text';

interface Props {
  eyebrow: string;
  title: string;
  body?: string;
  icon: IconName;
}

export function Hero({ eyebrow, title, body, icon }: Props): ReactElement {
  return (
    <Card style={[styles.hero, tint('violet')]}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text variant="caps" tone="cyan">
            {eyebrow}
          </Text>
          <Text role="heading" variant="display">
            {title}
          </Text>
        </View>
        <IconTile name={icon} />
      </View>
      {body && <Text tone="muted">{body}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { padding: space.page, gap: space.cardGap },
  top: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 6 },
});
