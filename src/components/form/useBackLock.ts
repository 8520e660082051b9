import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAndroidBack } from '../useAndroidBack';

/** Disables the Android back button and the iOS back swipe while `isLocked`. */
export function useBackLock(isLocked: boolean): void {
  const navigation = useNavigation();
  useAndroidBack(isLocked);
  useEffect(() => {
    if (!isLocked) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isLocked, navigation]);
}
