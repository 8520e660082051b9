import { defineRoute, type RouteDefinition } from '../../navigation/defineRoute';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { LegalScreen, type LegalPage } from './LegalScreen';
import { SettingsScreen } from './SettingsScreen';

export type SettingsParamList = {
  Settings: undefined;
  Legal: { page: LegalPage };
  DeleteAccount: undefined;
};

export const LEGAL_ROUTE = defineRoute('Legal', 'legal/:page', LegalScreen);
export const DELETE_ACCOUNT_ROUTE = defineRoute(
  'DeleteAccount',
  'settings/delete-account',
  DeleteAccountScreen,
);

export const SETTINGS_ROUTES: RouteDefinition[] = [
  defineRoute('Settings', 'settings', SettingsScreen),
  DELETE_ACCOUNT_ROUTE,
  LEGAL_ROUTE,
];
