import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs on mount, each time the app returns to the foreground, and when `alsoOn` changes. */
export function useOnForeground(callback: () => void, alsoOn?: unknown) {
  const onForeground = useEffectEvent(callback);
  useEffect(() => {
    onForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') onForeground();
    });
    return () => subscription.remove();
  }, [alsoOn]);
}
