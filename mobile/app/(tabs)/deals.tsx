import type { ReactElement } from 'react';

import { DealsFeed } from '@/components/deals/deals-feed';
import { TabHeader } from '@/components/ui/header';
import { Screen, ScreenScroll } from '@/components/ui/screen';
import { NoLocationState } from '@/components/ui/states';
import { useSettings } from '@/contexts/settings-context';

export default function DealsScreen(): ReactElement {
  const { area } = useSettings();
  return (
    <Screen>
      <TabHeader />
      {area ? (
        <DealsFeed area={area} />
      ) : (
        <ScreenScroll>
          <NoLocationState />
        </ScreenScroll>
      )}
    </Screen>
  );
}
