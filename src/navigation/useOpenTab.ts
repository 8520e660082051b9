import { StackActions, useNavigation } from '@react-navigation/native';
import type { TabParamList } from './types';

/** Closes every detail screen and shows a tab. */
export function useOpenTab(): <Name extends keyof TabParamList>(
  name: Name,
  params?: TabParamList[Name],
) => void {
  const navigation = useNavigation();
  return (name, params) =>
    navigation.dispatch(StackActions.popTo('Main', { screen: name, params }));
}
