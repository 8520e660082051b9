import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../theme/metrics';

/** The distance from the screen's bottom edge to the floating tab bar. */
export function getTabBarOffset(safeAreaBottom: number): number {
  return Math.max(safeAreaBottom, sizes.tabBarInset);
}

/** The covered height at the bottom: the tab bar inside the tabs, the safe area elsewhere. */
export function useTabBarInset(): number {
  const { bottom } = useSafeAreaInsets();
  const isInsideTabs = use(BottomTabBarHeightContext) !== undefined;
  return isInsideTabs ? getTabBarOffset(bottom) + sizes.tabBar : bottom;
}
