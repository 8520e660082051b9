import { defineRoute, type RouteDefinition } from '../../navigation/defineRoute';
import { DELETE_ACCOUNT_ROUTE, LEGAL_ROUTE } from '../settings/routes';
import { OnboardingScreen } from './OnboardingScreen';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';
import { SuspendedScreen } from './SuspendedScreen';

export type AuthParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
  Onboarding: undefined;
  Suspended: undefined;
};

export const SIGNED_OUT_ROUTES: RouteDefinition[] = [
  defineRoute('SignIn', 'sign-in', SignInScreen),
  defineRoute('SignInCode', 'sign-in/:email', SignInCodeScreen),
  LEGAL_ROUTE,
];

export const ONBOARDING_ROUTES: RouteDefinition[] = [
  defineRoute('Onboarding', 'onboarding', OnboardingScreen),
  LEGAL_ROUTE,
];

export const SUSPENDED_ROUTES: RouteDefinition[] = [
  defineRoute('Suspended', 'suspended', SuspendedScreen),
  DELETE_ACCOUNT_ROUTE,
  LEGAL_ROUTE,
];
