import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import type { RootParamList, RouteProps } from './types';

export const RootStack = createNativeStackNavigator<RootParamList>();

export interface RouteDefinition {
  name: keyof RootParamList;
  /** The pattern of the screen's `garaa://` link. Parameters are strings. */
  path: string;
  element: ReactElement;
}

export function defineRoute<Name extends keyof RootParamList>(
  name: Name,
  path: string,
  component: ComponentType<RouteProps<Name>>,
): RouteDefinition {
  return { name, path, element: <RootStack.Screen key={name} name={name} component={component} /> };
}
