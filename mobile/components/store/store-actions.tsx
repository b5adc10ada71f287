import type { Store } from '@eighth-mile/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MenuButton } from '@/components/menu-button';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { dialUrl, openDirections, openInApp } from '@/services/store-links';

export function StoreActions({ store }: { store: Store }): ReactElement {
  const [failure, setFailure] = useState<string | null>(null);
  const attempt = async (opening: Promise<boolean>, otherwise: string): Promise<void> =>
    setFailure((await opening) ? null : otherwise);
  const dial = dialUrl(store.phone);
  return (
    <>
      <View style={styles.row}>
        <Button
          label="Directions"
          icon="navigate"
          onPress={() => attempt(openDirections(store), 'Couldn’t open a maps app. Use the address above.')}
          style={styles.button}
        />
        {dial && (
          <Button
            label="Call"
            icon="call"
            kind="secondary"
            onPress={() =>
              attempt(openInApp(dial), `Couldn’t open the dialer. The number is ${store.phone}.`)
            }
            style={styles.button}
          />
        )}
        <MenuButton url={store.menuUrl} label="Menu" kind="secondary" style={styles.button} />
      </View>
      {failure && (
        <Text role="alert" tone="coral" selectable>
          {failure}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, paddingHorizontal: space.md },
});
