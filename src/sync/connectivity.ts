import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import type { NetworkMonitor } from '../services/core';

/** Replaces React Query's browser event sources with the phone's. */
export function connectQueryManagers(network: NetworkMonitor): void {
  onlineManager.setEventListener(setOnline => network.subscribe(setOnline));
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
