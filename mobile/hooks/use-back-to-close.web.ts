import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

/** A browser's Back can't be refused, so it is given a history entry of its own to take away. */
export function useBackToClose(close: () => void): void {
  const [path] = useState(() => location.pathname);

  useEffect(() => {
    history.pushState({ ...history.state, closable: true }, '');
    return () => {
      if (history.state?.closable) history.back();
    };
  }, []);

  useFocusEffect(
    useCallback(() => {
      // The app's own Back button shows this screen first and steps back through the history after.
      let returning = location.pathname !== path;
      const onBack = (): void => {
        if (!returning) close();
        returning = false;
      };
      addEventListener('popstate', onBack);
      return () => removeEventListener('popstate', onBack);
    }, [close, path]),
  );
}
