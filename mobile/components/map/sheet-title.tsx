import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { moveFocusTo } from './move-focus';

export function SheetTitle({ title, onClose }: { title: string; onClose: () => void }): ReactElement {
  const heading = useRef<View>(null);
  useEffect(() => (heading.current ? moveFocusTo(heading.current) : undefined), []);
  return (
    <View style={styles.row}>
      <View ref={heading} accessible role="heading" tabIndex={-1} style={styles.title}>
        <Text variant="title">{title}</Text>
      </View>
      <Pressable aria-label="Close" onPress={onClose} style={styles.close}>
        <Icon name="close" tone="muted" size={22} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, outlineWidth: 0 },
  close: { alignItems: 'center', justifyContent: 'center', marginRight: -12 },
});
