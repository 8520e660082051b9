import type { ViewedClub } from '@garaa/domain/network/club';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/ConfirmProvider';
import { EmptyState } from '../../components/EmptyState';
import { FeedList } from '../../components/feed/FeedList';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import type { RouteProps } from '../../navigation/types';
import { useClubPosts } from '../../queries/feed/feed';
import { useClubQuery, useSetClubJoined } from '../../queries/network/clubs';
import { ClubHeader } from './components/ClubHeader';

function ClubPosts({ club }: { club: ViewedClub }): ReactElement {
  const { t } = useTranslation();
  const { query, items } = useClubPosts(club.id);
  return (
    <FeedList
      query={query}
      items={items}
      header={
        <>
          <Card title={t('network.clubs.about')}>
            <AppText variant="small">{club.description}</AppText>
          </Card>
          <SectionHeader title={t('network.clubs.posts')} />
        </>
      }
      empty={
        <EmptyState
          isCompact
          icon="newspaper-variant-outline"
          title={t('network.clubs.noPostsTitle')}
          message={t(`network.clubs.${club.isJoined ? 'noPostsMember' : 'noPostsVisitor'}`)}
        />
      }
    />
  );
}

export function ClubDetailScreen({ navigation, route }: RouteProps<'ClubDetail'>): ReactElement {
  const { t } = useTranslation();
  const { clubId } = route.params;
  const query = useClubQuery(clubId);
  const setJoined = useSetClubJoined();
  const confirm = useConfirm();

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('network.clubs.leaveTitle'),
      message: t('network.clubs.leaveMessage'),
      confirmLabel: t('network.clubs.leave'),
      isDestructive: true,
    });
    if (isConfirmed) setJoined(clubId, false);
  }

  const memberButtons = (
    <>
      <Button
        variant="secondary"
        label={t('network.clubs.leave')}
        accessibilityLabel={t('network.clubs.leaveLabel')}
        onPress={confirmLeaving}
      />
      <Button
        flex
        label={t('feed.composer.open')}
        onPress={() => navigation.navigate('PostComposer', { clubId })}
      />
    </>
  );
  const joinButton = (
    <Button
      flex
      icon="plus"
      label={t('network.clubs.join')}
      onPress={() => setJoined(clubId, true)}
    />
  );

  return (
    <QueryScreen title={t('network.clubs.title')} query={query}>
      {(club) => (
        <Screen
          header={<ClubHeader club={club} />}
          footer={club.isJoined ? memberButtons : joinButton}
        >
          <ClubPosts club={club} />
        </Screen>
      )}
    </QueryScreen>
  );
}
