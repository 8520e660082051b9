import { useFocusEffect } from '@react-navigation/native';
import { useRef } from 'react';
import { useStableCallback } from './useStableCallback';

/** Calls `refetch` on each return to the screen, which stays mounted while another one is shown. */
export function useRefetchOnFocus(refetch: () => unknown): void {
  const isFirstFocusRef = useRef(true);
  useFocusEffect(
    useStableCallback(() => {
      if (!isFirstFocusRef.current) refetch();
      isFirstFocusRef.current = false;
    }),
  );
}
