import { AccessibilityInfo, type View } from 'react-native';

/** A view that is still sliding in from off the screen can't take the focus. */
const SLIDE_MS = 400;

/** Takes a screen reader to a view that has just appeared. Returns what to do when the view goes. */
export function moveFocusTo(view: View): () => void {
  const timer = setTimeout(() => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'), SLIDE_MS);
  return () => clearTimeout(timer);
}
