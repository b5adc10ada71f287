import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { NoticeList } from '@/components/notice-list';
import { Credits } from '@/components/settings/credits';
import { BackHeader } from '@/components/ui/header';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { NOTICES } from '@/constants/notices';

export default function About(): ReactElement {
  return (
    <Screen>
      <BackHeader title="About" />
      <ScreenScroll>
        <Text>
          Eighth Mile checks dispensaries’ public menus every day to show where a product costs least.
        </Text>
        <NoticeList notices={[NOTICES.tax, NOTICES.informationOnly, NOTICES.noAffiliation]} />
        <NoticeList notices={[NOTICES.privacy]} />
        <NoticeList notices={[NOTICES.adultsOnly, NOTICES.responsibleUse]} />
        <Credits />
        <Text variant="small" tone="muted" style={styles.version}>
          Version {Constants.expoConfig?.version}
        </Text>
      </ScreenScroll>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { textAlign: 'center' } });
