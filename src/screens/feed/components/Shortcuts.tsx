import type { Role } from '@garaa/domain/users/user';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Row } from '../../../components/Row';
import { Touchable } from '../../../components/Touchable';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { useTheme } from '../../../context/ThemeContext';
import type { feed } from '../../../i18n/mn/feed';
import { useOpenTab } from '../../../navigation/useOpenTab';
import type { Tone } from '../../../theme/colors';
import { createStyles } from '../../../theme/createStyles';

type Shortcut = [name: keyof typeof feed.shortcuts, icon: IconName, tone: Tone, open: () => void];

function useShortcuts(): Shortcut[] {
  const { navigate } = useNavigation();
  const openTab = useOpenTab();
  const { role, companyId } = useCurrentUser();
  const events: Shortcut = [
    'events',
    'calendar-star-outline',
    'amber',
    () => openTab('Network', { section: 'events' }),
  ];
  const shortcutsByRole: Record<Role, Shortcut[]> = {
    student: [
      [
        'nearbyJobs',
        'map-marker-radius-outline',
        'blue',
        () => openTab('Jobs', { action: 'nearest' }),
      ],
      ['applications', 'file-check-outline', 'green', () => navigate('Applications')],
      ['cv', 'card-account-details-outline', 'amber', () => navigate('CvEditor')],
    ],
    employer: [
      companyId === null
        ? ['newCompany', 'domain-plus', 'blue', () => openTab('Console')]
        : ['newVacancy', 'briefcase-plus-outline', 'blue', () => navigate('VacancyForm')],
      ['courses', 'school-outline', 'green', () => navigate('Courses')],
      events,
    ],
    editor: [
      ['moderation', 'shield-check-outline', 'blue', () => navigate('Moderation')],
      ['accessRequests', 'key-outline', 'green', () => navigate('AccessRequests')],
      events,
    ],
  };
  return shortcutsByRole[role];
}

/** The three most frequent tasks of the user's role. */
export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const styles = useStyles();
  return (
    <Row align="stretch">
      {useShortcuts().map(([name, icon, tone, open]) => (
        <Touchable
          key={name}
          accessibilityLabel={t(`feed.shortcuts.${name}`)}
          onPress={open}
          style={[styles.tile, { backgroundColor: tones[tone].background }]}
        >
          <Icon name={icon} size={26} color={tone} />
          <AppText variant="footnote" weight="medium" color={tone} align="center">
            {t(`feed.shortcuts.${name}`)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
}));
