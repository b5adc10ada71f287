import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MapExplorer } from '@/components/map/map-explorer';
import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { NoLocationState } from '@/components/ui/states';
import { useSettings } from '@/contexts/settings-context';
import { useMapFilter } from '@/hooks/use-map-filter';

export default function MapScreen(): ReactElement {
  const { area } = useSettings();
  const [filter, setFilter] = useMapFilter();
  const { q } = useLocalSearchParams();
  return (
    <Screen>
      <TabHeader />
      {!area && <NoLocationState />}
      {area && filter && (
        <MapExplorer
          area={area}
          filter={filter}
          onFilter={setFilter}
          question={(typeof q === 'string' && q.trim()) || null}
          onDismissQuestion={() => router.setParams({ q: undefined })}
        />
      )}
    </Screen>
  );
}
