import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Wordmark } from '@/components/ui/header';
import { space } from '@/constants/theme';

/** Heads the screens of a first launch, which have nothing to go back to. */
export function WelcomeHeader(): ReactElement {
  return (
    <View style={styles.header}>
      <Wordmark />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, justifyContent: 'center', paddingHorizontal: space.page },
});
