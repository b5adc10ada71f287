import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/icon';
import { colors, type Tone } from '@/constants/theme';
import type { Rank } from '@/lib/map/pin-face';

export const RANK_LOOKS: Record<Rank, { icon: IconName | null; tone: Tone }> = {
  best: { icon: 'star', tone: 'mint' },
  cheap: { icon: 'caret-down', tone: 'mint' },
  middling: { icon: null, tone: 'text' },
  dear: { icon: 'caret-up', tone: 'muted' },
};

/** The shape that tells a price's rank to someone who can't tell its colour. */
export function RankMark({ rank, color }: { rank: Rank; color?: string }): ReactElement | null {
  const { icon, tone } = RANK_LOOKS[rank];
  return icon && <Ionicons aria-hidden name={icon} size={10} color={color ?? colors[tone]} />;
}
