import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Notice } from '@/constants/notices';
import { space } from '@/constants/theme';

export function NoticeList({ notices }: { notices: Notice[] }): ReactElement {
  return (
    <Card style={styles.list}>
      {notices.map(({ icon, title, body }) => (
        <View key={title} style={styles.notice}>
          <Icon name={icon} tone="violet" size={20} />
          <View style={styles.words}>
            <Text role="heading" variant="strong">
              {title}
            </Text>
            <Text tone="muted">{body}</Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.lg },
  notice: { flexDirection: 'row', gap: space.md },
  words: { flex: 1, gap: 2 },
});
