import { defineRoute, type RouteDefinition } from '../../navigation/defineRoute';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { ConnectionsScreen } from './ConnectionsScreen';
import { CvEditorScreen } from './CvEditorScreen';
import { CvEntryFormScreen } from './CvEntryFormScreen';
import { CvPreviewScreen } from './CvPreviewScreen';
import { CvViewsScreen } from './CvViewsScreen';
import { ProfileFormScreen } from './ProfileFormScreen';
import { ProfileScreen } from './ProfileScreen';
import { UserProfileScreen } from './UserProfileScreen';
import { VisibilityScreen } from './VisibilityScreen';

export type ProfileParamList = {
  Profile: undefined;
  ProfileForm: undefined;
  Visibility: undefined;
  UserProfile: { userId: string };
  Connections: { tab?: string } | undefined;
  BlockedUsers: undefined;
  CvEditor: { section?: string } | undefined;
  /** Without `entryId` it adds an entry to the section. */
  CvEntryForm: { section: string; entryId?: string };
  CvPreview: undefined;
  CvViews: undefined;
};

export const PROFILE_ROUTES: RouteDefinition[] = [
  defineRoute('Profile', 'profile', ProfileScreen),
  defineRoute('ProfileForm', 'profile/edit', ProfileFormScreen),
  defineRoute('Visibility', 'profile/visibility', VisibilityScreen),
  defineRoute('BlockedUsers', 'profile/blocked', BlockedUsersScreen),
  defineRoute('UserProfile', 'people/:userId', UserProfileScreen),
  defineRoute('Connections', 'connections', ConnectionsScreen),
  defineRoute('CvEditor', 'cv', CvEditorScreen),
  defineRoute('CvEntryForm', 'cv/entries/:section', CvEntryFormScreen),
  defineRoute('CvPreview', 'cv/preview', CvPreviewScreen),
  defineRoute('CvViews', 'cv/views', CvViewsScreen),
];
