import { getProfileAccess, type Viewer } from '@garaa/domain/profile/visibility';
import { visibilitySchema, type Visibility } from '@garaa/domain/users/user';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../components/Column';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { RadioCard } from '../../components/RadioCard';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Section } from '../../components/Section';
import { SegmentedControl } from '../../components/SegmentedControl';
import { showToast } from '../../components/toast';
import { useCurrentUser } from '../../context/CurrentUserContext';
import type { RouteProps } from '../../navigation/types';
import { useUpdateUserMutation } from '../../queries/users/account';
import { Footnote } from './components/Footnote';
import { VISIBILITY_ICONS } from './components/visibilityIcons';
import { VisibilityPreview } from './components/VisibilityPreview';

const VIEWERS: Viewer[] = ['stranger', 'connection', 'appliedCompany'];

export function VisibilityScreen({ navigation }: RouteProps<'Visibility'>): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateUser = useUpdateUserMutation();
  const [viewer, setViewer] = useState<Viewer>('stranger');

  function saveVisibility(visibility: Visibility): void {
    if (visibility === user.visibility) return;
    updateUser.mutate({ visibility }, () => showToast(t('common.saved')));
  }

  return (
    <Screen title={t('profile.visibility.title')}>
      <ScrollContent gap="lg">
        <Column role="radiogroup" aria-label={t('profile.visibility.title')} gap="md">
          {visibilitySchema.options.map((visibility) => (
            <RadioCard
              key={visibility}
              icon={VISIBILITY_ICONS[visibility]}
              title={t(`profile.visibility.options.${visibility}.title`)}
              description={t(`profile.visibility.options.${visibility}.description`)}
              isSelected={visibility === user.visibility}
              onPress={() => saveVisibility(visibility)}
            />
          ))}
        </Column>
        <Section title={t('profile.visibility.previewTitle')}>
          <SegmentedControl
            options={VIEWERS.map((value) => ({
              value,
              label: t(`profile.visibility.viewers.${value}`),
            }))}
            value={viewer}
            onChange={setViewer}
          />
          <VisibilityPreview access={getProfileAccess(user.visibility, viewer)} />
          {viewer === 'appliedCompany' ? (
            <Footnote text={t('profile.visibility.notes.appliedCompany')} />
          ) : (
            <Footnote text={t('profile.visibility.notes.contact')} />
          )}
          <Footnote
            text={t(
              `profile.visibility.notes.${user.visibility === 'private' ? 'private' : 'listed'}`,
            )}
          />
        </Section>
        <ListGroup>
          <ListRow
            icon="account-cancel-outline"
            title={t('profile.blocks.title')}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
