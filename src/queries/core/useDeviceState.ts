import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { setFirestoreOnline } from '../../api/core/firebase';
import type { AppServices } from '../../services/types';

/** Passes the phone's connectivity and foreground state on to React Query and Firestore. */
export function useDeviceState({ connectivityMonitor, firebase }: AppServices): void {
  useEffect(() => {
    let isFirestoreOnline = true;
    return connectivityMonitor.subscribe((isOnline) => {
      if (isOnline !== isFirestoreOnline) void setFirestoreOnline(firebase, isOnline);
      isFirestoreOnline = isOnline;
      onlineManager.setOnline(isOnline);
    });
  }, [connectivityMonitor, firebase]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
