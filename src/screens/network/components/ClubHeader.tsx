import type { ViewedClub } from '@garaa/domain/network/club';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetAction } from '../../../components/ActionSheet';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { useConfirm } from '../../../components/ConfirmProvider';
import { GradientHeader } from '../../../components/GradientHeader';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { showToast } from '../../../components/toast';
import { joinFacts } from '../../../i18n/joinFacts';
import { useDeleteClubMutation } from '../../../queries/network/clubs';
import { CLUB_STYLES } from './clubStyles';
import { CoverActions } from './CoverActions';

export function ClubHeader({ club }: { club: ViewedClub }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { mutate: deleteClub } = useDeleteClubMutation();
  const { icon, gradient } = CLUB_STYLES[club.category];

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('network.clubs.deleteTitle'),
      message: t('network.clubs.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteClub({ clubId: club.id }, () => {
      showToast(t('network.clubs.deleted'));
      if (navigation.isFocused()) navigation.goBack();
    });
  }

  const editorActions: SheetAction[] = [
    {
      label: t('network.clubs.edit'),
      icon: 'pencil-outline',
      onPress: () => navigation.navigate('ClubForm', { clubId: club.id }),
    },
    {
      label: t('network.clubs.delete'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  return (
    <GradientHeader
      gradient={gradient}
      actions={
        <CoverActions title={club.name} path={`clubs/${club.id}`} editorActions={editorActions} />
      }
    >
      <Row gap="md">
        <IconTile icon={icon} tone="onGradient" size={60} />
        <Column flex gap="xxs">
          <AppText role="heading" variant="title" color="onPrimary" numberOfLines={3}>
            {club.name}
          </AppText>
          <AppText variant="footnote" color="onPrimary">
            {joinFacts(
              t(`network.clubs.categories.${club.category}`),
              t('network.clubs.memberCount', { count: club.memberCount }),
            )}
          </AppText>
        </Column>
      </Row>
    </GradientHeader>
  );
}
