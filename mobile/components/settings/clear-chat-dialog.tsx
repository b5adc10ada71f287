import { useState, type ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { SaveFailure } from '@/components/save-failure';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { colors, space } from '@/constants/theme';
import { useChat } from '@/contexts/chat-context';

const TITLE = 'Clear chat history?';

/** Drawn by the app, since the system's alert does nothing in a browser. */
export function ClearChatDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { clearChat } = useChat();
  const [saveFailed, setSaveFailed] = useState(false);
  const clear = (): void => {
    clearChat().then(onClose, () => setSaveFailed(true));
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={TITLE}
      onRequestClose={onClose}
    >
      <ScrollView contentContainerStyle={styles.scrim}>
        <Card style={styles.dialog}>
          <Text role="heading" variant="title">
            {TITLE}
          </Text>
          <Text tone="muted">Every question and answer on this device is deleted. This can’t be undone.</Text>
          {saveFailed && <SaveFailure />}
          <View style={styles.answers}>
            <Button label="Cancel" kind="secondary" onPress={onClose} style={styles.answer} />
            <Button label="Delete" kind="danger" onPress={clear} style={styles.answer} />
          </View>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.page,
    backgroundColor: `${colors.ground}CC`,
  },
  dialog: { width: '100%', maxWidth: 400, gap: space.sm, padding: space.page },
  answers: { flexDirection: 'row', gap: space.cardGap, marginTop: space.md },
  answer: { flex: 1 },
});
