import { defineRoute, type RouteDefinition } from '../../navigation/defineRoute';
import { LEGAL_ROUTE } from '../settings/routes';
import { OnboardingScreen } from './OnboardingScreen';
import { SignInCodeScreen } from './SignInCodeScreen';
import { SignInScreen } from './SignInScreen';

export type AuthParamList = {
  SignIn: undefined;
  SignInCode: { email: string };
  Onboarding: undefined;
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
