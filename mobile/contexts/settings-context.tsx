import type { Area } from '@eighth-mile/core';
import { createContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useProvided } from '@/hooks/use-provided';
import { areaOf, placeNameOf, type Settings } from '@/lib/settings';
import { save } from '@/services/device-store';

interface SettingsState {
  settings: Settings;
  /** Null, like `placeName`, until a location is set. */
  area: Area | null;
  placeName: string | null;
  /** Rejects, and changes nothing, if the phone can't save. */
  updateSettings(change: Partial<Settings>): Promise<void>;
}

const SettingsContext = createContext<SettingsState | null>(null);

export function SettingsProvider({
  saved,
  children,
}: {
  saved: Settings;
  children: ReactNode;
}): ReactElement {
  const [settings, setSettings] = useState(saved);
  const state = useMemo<SettingsState>(
    () => ({
      settings,
      area: areaOf(settings),
      placeName: placeNameOf(settings),
      async updateSettings(change) {
        const changed = { ...settings, ...change };
        await save('settings', changed);
        setSettings(changed);
      },
    }),
    [settings],
  );
  return <SettingsContext value={state}>{children}</SettingsContext>;
}

export function useSettings(): SettingsState {
  return useProvided(SettingsContext);
}
