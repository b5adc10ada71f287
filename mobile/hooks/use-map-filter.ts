import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

import { DEFAULT_FILTER, readFilter, type MapFilter } from '@/lib/map/map-filter';

const STORAGE_KEY = 'eighth-mile/map-filter/v1';

/** The map's chips as they were last left. Null until they have been read. */
export function useMapFilter(): [MapFilter | null, (filter: MapFilter) => void] {
  const [filter, setFilter] = useState<MapFilter | null>(null);
  useEffect(() => {
    AsyncStorage.getItem(STORAGE_KEY)
      .then((text) => readFilter(JSON.parse(text ?? 'null')))
      .catch(() => DEFAULT_FILTER)
      .then(setFilter);
  }, []);

  function choose(chosen: MapFilter): void {
    setFilter(chosen);
    // A choice that can't be saved still holds until the app closes.
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(chosen)).catch(() => undefined);
  }
  return [filter, choose];
}
