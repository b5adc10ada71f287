import type { RadiusMi } from '@eighth-mile/core';
import { useState, type ReactElement } from 'react';

import { SaveFailure } from '@/components/save-failure';
import { Button } from '@/components/ui/button';
import { useSettings } from '@/contexts/settings-context';
import { widerRadius } from '@/lib/settings';

interface Props {
  /** The radius that found nothing, if it may not be the one now set. */
  fromMi?: number;
  disabled?: boolean;
  onWidened?: (radiusMi: RadiusMi) => void;
}

/** Sets the next radius up. There is no button at the widest. */
export function WidenButton({ fromMi, disabled, onWidened }: Props): ReactElement | null {
  const { settings, updateSettings } = useSettings();
  const [saveFailed, setSaveFailed] = useState(false);
  const searchedMi = fromMi ?? settings.radiusMi;
  const radiusMi = settings.radiusMi > searchedMi ? settings.radiusMi : widerRadius(searchedMi);
  if (radiusMi === null) return null;

  const widen = (): Promise<void> =>
    updateSettings({ radiusMi }).then(
      () => {
        setSaveFailed(false);
        onWidened?.(radiusMi);
      },
      () => setSaveFailed(true),
    );
  return (
    <>
      <Button label={`Widen to ${radiusMi} mi`} icon="expand" disabled={disabled} onPress={widen} />
      {saveFailed && <SaveFailure />}
    </>
  );
}
