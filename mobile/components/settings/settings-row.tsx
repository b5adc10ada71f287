import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, IconTile, type IconName } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { space, type Tone } from '@/constants/theme';

interface Props {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
  disabled?: boolean;
  onPress: () => void;
}

export function SettingsRow({ icon, tone, title, detail, ...press }: Props): ReactElement {
  return (
    <Card flush>
      <Pressable {...press} style={styles.row}>
        <IconTile name={icon} tone={tone} />
        <View style={styles.words}>
          <Text variant="heading">{title}</Text>
          <Text tone="muted">{detail}</Text>
        </View>
        <Icon name="chevron-forward" tone="muted" />
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: 14 },
  words: { flex: 1, gap: 2 },
});
