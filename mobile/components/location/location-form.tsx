import { RADII_MI } from '@eighth-mile/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SaveFailure } from '@/components/save-failure';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/theme';
import { useLocationForm } from '@/hooks/use-location-form';

import { ZipField } from './zip-field';

const RADIUS_CHOICES = RADII_MI.map((miles) => ({ value: miles, label: `${miles} mi` }));

export function LocationForm({ onSaved }: { onSaved: () => void }): ReactElement {
  const { attachZipInput, ...form } = useLocationForm(onSaved);
  return (
    <>
      <Card style={styles.place}>
        <Button
          label={form.locating ? 'Finding you…' : 'Use my location'}
          kind="secondary"
          icon="navigate"
          disabled={form.locating}
          onPress={form.locate}
        />
        {form.point && (
          <View role="status" style={styles.found}>
            <Icon name="checkmark-circle" tone="mint" />
            <Text tone="mint" style={styles.shrinks}>
              Using your position, to about 100 m
            </Text>
          </View>
        )}
        <ZipField
          ref={attachZipInput}
          value={form.zip}
          error={form.zipError}
          explanation={form.explanation}
          onChange={form.typeZip}
          onSubmit={form.save}
        />
      </Card>
      <View style={styles.radius}>
        <Text variant="caps" tone="muted">
          How far will you go?
        </Text>
        <Segmented
          label="Radius"
          choices={RADIUS_CHOICES}
          value={form.radiusMi}
          onChange={form.chooseRadius}
        />
      </View>
      <View style={styles.save}>
        {form.saveFailed && <SaveFailure />}
        <Button label="Save" disabled={form.locating} onPress={form.save} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  place: { gap: space.lg, paddingBottom: space.md },
  found: { flexDirection: 'row', gap: 6, marginTop: -space.sm },
  shrinks: { flexShrink: 1 },
  radius: { gap: space.sm, paddingVertical: 6 },
  save: { marginTop: 'auto', gap: space.cardGap },
});
