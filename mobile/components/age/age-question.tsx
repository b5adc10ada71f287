import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoticeList } from '@/components/notice-list';
import { SaveFailure } from '@/components/save-failure';
import { Button } from '@/components/ui/button';
import { Hero } from '@/components/ui/hero';
import { ScreenScroll } from '@/components/ui/screen';
import { WelcomeHeader } from '@/components/welcome-header';
import { NOTICES } from '@/constants/notices';
import { space } from '@/constants/theme';
import { useSettings } from '@/contexts/settings-context';

export function AgeQuestion({ onDecline }: { onDecline: () => void }): ReactElement {
  const { updateSettings } = useSettings();
  const [saveFailed, setSaveFailed] = useState(false);
  const confirm = (): void => {
    updateSettings({ ageConfirmed: true }).catch(() => setSaveFailed(true));
  };

  return (
    <>
      <WelcomeHeader />
      <ScreenScroll>
        <Hero eyebrow="Metro Detroit dispensaries" title="Find it for less, close by" icon="pricetags" />
        <NoticeList notices={[NOTICES.adultsOnly, NOTICES.informationOnly, NOTICES.noAffiliation]} />
        <View style={styles.answers}>
          {saveFailed && <SaveFailure />}
          <Button label="I am 21 or older" onPress={confirm} />
          <Button label="I am under 21" kind="secondary" onPress={onDecline} />
        </View>
      </ScreenScroll>
    </>
  );
}

const styles = StyleSheet.create({ answers: { marginTop: 'auto', gap: space.cardGap } });
