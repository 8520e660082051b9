import type { RouteDefinition } from '../../navigation/defineRoute';

export type ProfileParamList = {
  Profile: undefined;
  ProfileForm: undefined;
  Visibility: undefined;
  UserProfile: { userId: string };
  Connections: undefined;
  BlockedUsers: undefined;
  CvEditor: { section?: string } | undefined;
  CvPreview: undefined;
  CvViews: undefined;
};

export const PROFILE_ROUTES: RouteDefinition[] = [];
