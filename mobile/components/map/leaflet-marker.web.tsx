import type { Point } from '@eighth-mile/core';
import { divIcon, marker, type Map as LeafletMap } from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createPortal } from 'react-dom';

import type { Size } from '@/lib/map/camera';

interface Props extends Point {
  map: LeafletMap;
  box: Size;
  layer: number;
  /** Makes the marker a button. Without it, the marker is decoration. */
  button?: { label: string; expanded: boolean; onPress: () => void };
  children: ReactNode;
}

/** Leaflet stacks markers by their height on the screen, and a layer must outweigh that. */
const LAYER_STEP = 10_000;

/** React draws the content, so a menu's words never pass through Leaflet's HTML strings. */
export function LeafletMarker({ map, lat, lng, box, layer, button, children }: Props): ReactElement {
  const [content] = useState(() => document.createElement('div'));
  const { width, height } = box;
  const interactive = button !== undefined;
  const press = useEffectEvent(() => button?.onPress());

  useLayoutEffect(() => {
    const icon = divIcon({ html: content, className: '', iconSize: [width, height] });
    const placed = marker([lat, lng], {
      icon,
      interactive,
      keyboard: interactive,
      zIndexOffset: layer * LAYER_STEP,
    })
      .on('click', () => press())
      .on('keydown', ({ originalEvent }) => {
        if (originalEvent.key !== 'Enter' && originalEvent.key !== ' ') return;
        originalEvent.preventDefault();
        press();
      })
      .addTo(map);
    return () => void placed.remove();
  }, [map, content, lat, lng, width, height, layer, interactive]);

  useEffect(() => {
    const element = content.parentElement;
    if (!button) return element?.setAttribute('aria-hidden', 'true');
    element?.setAttribute('aria-label', button.label);
    element?.setAttribute('aria-expanded', String(button.expanded));
  });

  return createPortal(children, content);
}
