import { useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** A tab stays mounted, so coming back to it is the moment to reload its stale queries. */
export function useReloadOnFocus(key: string): void {
  const client = useQueryClient();
  useFocusEffect(
    useCallback(() => {
      client.refetchQueries({ queryKey: [key], type: 'active', stale: true }, { cancelRefetch: false });
    }, [client, key]),
  );
}
