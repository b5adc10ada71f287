import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, space, tint, type Tone } from '@/constants/theme';
import { useIsOffline } from '@/hooks/use-is-offline';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface BannerProps {
  icon: IconName;
  title: string;
  detail: string;
  tone?: Tone;
}

export function Banner({ icon, title, detail, tone = 'amber' }: BannerProps): ReactElement {
  return (
    <View role="status" aria-live="polite" style={[styles.banner, tint(tone)]}>
      <Icon name={icon} tone={tone} size={14} />
      <Text variant="caps" tone={tone}>
        {title}
      </Text>
      <Text variant="small" tone={tone} style={styles.detail}>
        {detail}
      </Text>
    </View>
  );
}

interface Props {
  /** The `sample` mark of the reply on screen. */
  sample?: boolean;
  /** The server refused to refresh what is on screen. */
  refreshFailed?: boolean;
}

/** Goes under the header of every screen that shows a price. */
export function StatusBanners({ sample, refreshFailed }: Props): ReactElement {
  const offline = useIsOffline();
  return (
    <>
      {offline && <Banner icon="cloud-offline" title="Offline" detail="Saved prices only" />}
      {refreshFailed && !offline && (
        <Banner icon="alert-circle" title="Can’t refresh" detail="Saved prices only" />
      )}
      {sample && <Banner icon="flask" title="Sample prices" detail="These stores are invented" />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    marginHorizontal: space.page,
    marginBottom: 6,
    paddingHorizontal: space.cardGap,
    paddingVertical: space.xs,
    borderRadius: radius.input,
  },
  detail: { flexShrink: 1 },
});
