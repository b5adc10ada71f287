import type { RadiusMi } from '@eighth-mile/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { useRef, useState } from 'react';
import { useController, useForm, type RefCallBack } from 'react-hook-form';
import { useDebouncedCallback } from 'use-debounce';

import { useSettings } from '@/contexts/settings-context';
import { locationForm, settingsOf, valuesOf, type LocationValues } from '@/lib/location-form';
import { locateDevice, type LocationProblem } from '@/services/device-location';

const ZIP_CHECK_DELAY_MS = 400;
const ZIP_LENGTH = 5;

const EXPLANATIONS: Record<LocationProblem, string> = {
  denied: 'Location permission was denied. Enter a ZIP instead.',
  switchedOff: 'Location is switched off on this device. Enter a ZIP instead.',
  timedOut: 'Finding your position took too long. Enter a ZIP instead.',
  unavailable: 'Your position isn’t available. Enter a ZIP instead.',
  outsideMichigan: 'Coverage is Michigan only. Enter a Michigan ZIP instead.',
};

interface LocationForm extends LocationValues {
  attachZipInput: RefCallBack;
  zipError: string | undefined;
  /** Why the last tap on "Use my location" gave no position. */
  explanation: string | null;
  locating: boolean;
  saveFailed: boolean;
  typeZip(typed: string): void;
  chooseRadius(radiusMi: RadiusMi): void;
  locate(): Promise<void>;
  save(): Promise<void>;
}

export function useLocationForm(onSaved: () => void): LocationForm {
  const { settings, updateSettings } = useSettings();
  const { control, trigger, clearErrors, setFocus, handleSubmit, formState } = useForm({
    resolver: yupResolver(locationForm),
    defaultValues: valuesOf(settings),
    // Typing is checked after a pause, and not at each key.
    reValidateMode: 'onSubmit',
  });
  const point = useController({ control, name: 'point' }).field;
  const zip = useController({ control, name: 'zip' }).field;
  const radius = useController({ control, name: 'radiusMi' }).field;
  const [explanation, setExplanation] = useState<string | null>(null);
  const [locating, setLocating] = useState(false);
  const [saveFailed, setSaveFailed] = useState(false);
  // A position that arrives after the shopper has turned to typing must not replace the ZIP.
  const wantsPosition = useRef(false);

  const checkAfterPause = useDebouncedCallback((typed: string) => {
    if (typed.trim().length >= ZIP_LENGTH) trigger('zip');
  }, ZIP_CHECK_DELAY_MS);

  function typeZip(typed: string): void {
    wantsPosition.current = false;
    setLocating(false);
    setExplanation(null);
    point.onChange(null);
    zip.onChange(typed);
    clearErrors('zip');
    checkAfterPause(typed);
  }

  async function locate(): Promise<void> {
    wantsPosition.current = true;
    setLocating(true);
    const reading = await locateDevice();
    if (!wantsPosition.current) return;
    setLocating(false);
    clearErrors('zip');
    if ('point' in reading) {
      setExplanation(null);
      point.onChange(reading.point);
      zip.onChange('');
    } else {
      setExplanation(EXPLANATIONS[reading.problem]);
      point.onChange(null);
      setFocus('zip');
    }
  }

  return {
    point: point.value,
    zip: zip.value,
    radiusMi: radius.value,
    attachZipInput: zip.ref,
    zipError: formState.errors.zip?.message,
    explanation,
    locating,
    saveFailed,
    typeZip,
    chooseRadius: radius.onChange,
    locate,
    save: handleSubmit((values) =>
      updateSettings(settingsOf(values)).then(onSaved, () => setSaveFailed(true)),
    ),
  };
}
