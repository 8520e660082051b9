import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Deferred } from '../../components/Deferred';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ConnectionsRow } from '../../components/profile/ConnectionsRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useHeaderCollapse } from '../../components/useHeaderCollapse';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useRefreshProfile } from '../../queries/profile/useRefreshProfile';
import { CvOverview } from './components/CvOverview';
import { CvViewsRow } from './components/CvViewsRow';
import { PhoneRow } from './components/PhoneRow';
import { ProfileHeader } from './components/ProfileHeader';
import { RoleLinks } from './components/RoleLinks';
import { UserCompanyRow } from './components/UserCompanyRow';

// Collapsing enlarges the scroll view. Without this, a short page would scroll back and expand.
const COLLAPSED_SPACER_HEIGHT = 120;

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const refreshProfile = useRefreshProfile(user.id);
  const { isCollapsed, onScroll } = useHeaderCollapse();
  const isStudent = user.role === 'student';

  return (
    <Screen header={<ProfileHeader isCollapsed={isCollapsed} />}>
      <ScrollContent onRefresh={refreshProfile} onScroll={onScroll}>
        {user.companyId !== null && <UserCompanyRow companyId={user.companyId} />}
        {isStudent ? <CvOverview /> : <RoleLinks />}
        <ListGroup>
          <CvViewsRow />
          <ListRow
            icon="shield-account-outline"
            title={t('profile.visibility.title')}
            subtitle={t(`profile.visibility.options.${user.visibility}.title`)}
            onPress={() => navigation.navigate('Visibility')}
          />
          <ConnectionsRow />
          <PhoneRow />
        </ListGroup>
        <Deferred>{isStudent ? <RoleLinks /> : <CvOverview />}</Deferred>
        {isCollapsed && <View style={{ height: COLLAPSED_SPACER_HEIGHT }} />}
      </ScrollContent>
    </Screen>
  );
}
