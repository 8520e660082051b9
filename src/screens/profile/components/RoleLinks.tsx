import type { Role } from '@garaa/domain/users/user';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { useCurrentUser } from '../../../context/CurrentUserContext';

const LINKS = {
  applications: { route: 'Applications', icon: 'file-send-outline', tone: 'blue' },
  savedJobs: { route: 'SavedJobs', icon: 'heart-outline', tone: 'red' },
  jobAlerts: { route: 'JobAlerts', icon: 'bell-ring-outline', tone: 'amber' },
  availability: { route: 'Availability', icon: 'calendar-clock-outline', tone: 'green' },
  courses: { route: 'Courses', icon: 'book-open-page-variant-outline', tone: 'violet' },
  moderation: { route: 'Moderation', icon: 'flag-outline', tone: 'red' },
  accessRequests: { route: 'AccessRequests', icon: 'lock-open-outline', tone: 'violet' },
} as const;

const LINK_NAMES_BY_ROLE: Record<Role, (keyof typeof LINKS)[]> = {
  student: ['applications', 'savedJobs', 'jobAlerts', 'availability'],
  employer: ['courses', 'savedJobs'],
  editor: ['moderation', 'accessRequests', 'savedJobs'],
};

export function RoleLinks(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useCurrentUser();
  return (
    <ListGroup>
      {LINK_NAMES_BY_ROLE[role].map((name) => (
        <ListRow
          key={name}
          icon={LINKS[name].icon}
          tone={LINKS[name].tone}
          title={t(`profile.links.${name}`)}
          onPress={() => navigation.navigate(LINKS[name].route)}
        />
      ))}
    </ListGroup>
  );
}
