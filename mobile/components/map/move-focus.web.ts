import type { View } from 'react-native';

export function moveFocusTo(view: View): () => void {
  const before = document.activeElement as HTMLElement | null;
  (view as unknown as HTMLElement).focus({ preventScroll: true });
  return () => {
    if (document.activeElement === document.body) before?.focus({ preventScroll: true });
  };
}
