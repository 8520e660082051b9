import { groupCvEntries } from '@garaa/domain/profile/cv';
import type { ProfileAccess } from '@garaa/domain/profile/visibility';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { CV_SECTION_STYLES } from '../../../components/profile/cvSectionStyles';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { getUserSubtitle } from '../../../i18n/profileText';
import { useCvEntriesQuery } from '../../../queries/profile/cv';
import { OwnContactDetails } from './OwnContactDetails';
import { ProfileIdentity } from './ProfileIdentity';

/** The user's own profile, reduced to what a viewer with `access` receives. */
export function VisibilityPreview({ access }: { access: ProfileAccess }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const groups = groupCvEntries(useCvEntriesQuery(user.id).data ?? []);

  if (access === 'none') {
    return (
      <Card>
        <EmptyState
          isCompact
          icon="lock-outline"
          tone="neutral"
          title={t('profile.user.privateTitle')}
          message={t('profile.visibility.nothingVisible')}
        />
      </Card>
    );
  }
  return (
    <Card gap="md">
      <ProfileIdentity person={user} subtitle={getUserSubtitle(user)} />
      {access === 'contact' && <OwnContactDetails />}
      {access === 'summary' ? (
        <Banner tone="neutral" icon="lock-outline" message={t('profile.visibility.cvLocked')} />
      ) : (
        <Banner tone="green" icon="eye-outline" message={t('profile.visibility.cvVisible')} />
      )}
      {access !== 'summary' && groups.length > 0 && (
        <Row wrap justify="center">
          {groups.map(({ section, entries }) => (
            <Tag
              key={section}
              icon={CV_SECTION_STYLES[section].icon}
              label={`${t(`profile.cv.sections.${section}.title`)} · ${entries.length}`}
            />
          ))}
        </Row>
      )}
    </Card>
  );
}
