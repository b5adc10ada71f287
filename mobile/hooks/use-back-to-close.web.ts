import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

/** A browser's Back can't be refused, so it is given a history entry of its own to take away. */
export function useBackToClose(close: () => void): void {
  const [path] = useState(() => location.pathname);
  const takenByBack = useRef(false);

  useEffect(() => {
    // The router rewrites an entry whenever it comes back to it, and keeps only its id.
    const id: unknown = history.state?.id;
    history.pushState(history.state, '');
    return () => {
      if (!takenByBack.current && history.state?.id === id && location.pathname === path) history.back();
    };
  }, [path]);

  useFocusEffect(
    useCallback(() => {
      // The app's own Back button shows this screen first and steps back through the history after.
      let returning = location.pathname !== path;
      const onBack = (): void => {
        if (!returning) {
          takenByBack.current = true;
          close();
        }
        returning = false;
      };
      addEventListener('popstate', onBack);
      return () => removeEventListener('popstate', onBack);
    }, [close, path]),
  );
}
