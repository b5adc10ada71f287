import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AgeQuestion } from '@/components/age/age-question';
import { Screen } from '@/components/ui/screen';
import { EmptyState } from '@/components/ui/states';

export default function AgeGate(): ReactElement {
  const [declined, setDeclined] = useState(false);
  return (
    <Screen>
      {declined ? (
        <View role="alert" style={styles.blocked}>
          <EmptyState
            icon="hand-left"
            tone="coral"
            title="You must be 21 or older"
            body="Eighth Mile is for adults only."
          />
        </View>
      ) : (
        <AgeQuestion onDecline={() => setDeclined(true)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ blocked: { flex: 1, justifyContent: 'center' } });
