import { formatTime } from '@garaa/domain/common/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { GradientHeader } from '../../../components/GradientHeader';
import { NotificationsButton } from '../../../components/NotificationsButton';
import { ProfileButton } from '../../../components/ProfileButton';
import { Row } from '../../../components/Row';
import { SearchField } from '../../../components/SearchField';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { useOpenTab } from '../../../navigation/useOpenTab';

function getDayPeriod(nowMs = Date.now()): 'morning' | 'afternoon' | 'evening' {
  const time = formatTime(nowMs);
  if (time < '05:00' || time >= '18:00') return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

export function FeedHeader({ isCollapsed }: { isCollapsed: boolean }): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useCurrentUser();
  const openTab = useOpenTab();
  return (
    <GradientHeader
      isCollapsed={isCollapsed}
      topRow={
        <Row gap="md">
          <ProfileButton />
          <Column flex gap="none">
            <AppText variant="footnote" color="onPrimary">
              {t(`feed.greetings.${getDayPeriod()}`)}
            </AppText>
            <AppText role="heading" variant="heading" color="onPrimary" numberOfLines={1}>
              {displayName}
            </AppText>
          </Column>
          <NotificationsButton />
        </Row>
      }
    >
      <SearchField
        placeholder={t('feed.search')}
        onPress={() => openTab('Jobs', { action: 'search' })}
      />
    </GradientHeader>
  );
}
