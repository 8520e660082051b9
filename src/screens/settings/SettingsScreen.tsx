import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { useConfirm } from '../../components/ConfirmProvider';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Tag } from '../../components/Tag';
import { showErrorToast } from '../../components/toast';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { useServices } from '../../context/ServicesContext';
import { useThemePreference } from '../../context/ThemeContext';
import type { RouteProps } from '../../navigation/types';
import { useSignOut } from '../../queries/auth/session';
import { useAccountQuery } from '../../queries/users/account';

const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
const LEGAL_ROWS = [
  { page: 'terms', icon: 'file-document-outline' },
  { page: 'privacy', icon: 'shield-check-outline' },
  { page: 'credits', icon: 'information-outline' },
] as const;

export function SettingsScreen({ navigation }: RouteProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const { systemActions } = useServices();
  const { preference, setPreference } = useThemePreference();
  const user = useCurrentUser();
  const account = useAccountQuery().data;
  const confirm = useConfirm();
  const signOut = useSignOut();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.signOutTitle'),
      message: t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Screen title={t('settings.title')}>
      <ScrollContent>
        <ListGroup>
          <ListRow
            leading={<Avatar name={user.displayName} mediaKey={user.avatarKey} />}
            title={user.displayName}
            subtitle={account?.email}
            trailing={<Tag tone="blue" label={t(`auth.roles.${user.role}`)} />}
          />
        </ListGroup>
        <Section title={t('settings.appearance')}>
          <SegmentedControl
            options={THEME_PREFERENCES.map((value) => ({
              value,
              label: t(`settings.themes.${value}`),
            }))}
            value={preference}
            onChange={(value) => void setPreference(value).catch(showErrorToast)}
          />
        </Section>
        <Section title={t('settings.privacy')}>
          <ListGroup>
            <ListRow
              icon="shield-account-outline"
              title={t('settings.visibility')}
              onPress={() => navigation.navigate('Visibility')}
            />
            <ListRow
              icon="account-cancel-outline"
              tone="violet"
              title={t('settings.blockedUsers')}
              onPress={() => navigation.navigate('BlockedUsers')}
            />
            <ListRow
              icon="bell-cog-outline"
              tone="amber"
              title={t('settings.systemSettings')}
              subtitle={t('settings.systemSettingsHint')}
              onPress={() => void systemActions.openSettings()}
            />
          </ListGroup>
        </Section>
        <Section title={t('settings.about')}>
          <ListGroup>
            {LEGAL_ROWS.map(({ page, icon }) => (
              <ListRow
                key={page}
                icon={icon}
                tone="neutral"
                title={t(`legal.${page}.title`)}
                onPress={() => navigation.navigate('Legal', { page })}
              />
            ))}
          </ListGroup>
        </Section>
        <ListGroup>
          <ListRow
            icon="logout"
            tone="neutral"
            title={t('settings.signOut')}
            trailing={null}
            onPress={() => void confirmSignOut()}
          />
          <ListRow
            isDestructive
            icon="trash-can-outline"
            title={t('settings.deletion.title')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
