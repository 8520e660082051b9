import type { ViewedClub } from '@garaa/domain/network/club';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { IconLabel } from '../../../components/IconLabel';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { useSetClubJoined } from '../../../queries/network/clubs';
import { sizes } from '../../../theme/metrics';
import { CLUB_STYLES } from './clubStyles';

export function ClubCard({ club }: { club: ViewedClub }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const setJoined = useSetClubJoined();
  const { icon, tone } = CLUB_STYLES[club.category];

  const footer = (
    <Row justify="space-between" style={{ minHeight: sizes.touchTarget }}>
      <IconLabel
        icon="account-multiple-outline"
        label={t('network.clubs.memberCount', { count: club.memberCount })}
      />
      {club.isJoined ? (
        <Tag tone="green" icon="check" label={t('network.clubs.joined')} />
      ) : (
        <Button
          size="small"
          variant="tonal"
          icon="plus"
          label={t('network.clubs.join')}
          accessibilityLabel={t('network.clubs.joinNamed', { name: club.name })}
          onPress={() => setJoined(club.id, true)}
        />
      )}
    </Row>
  );

  return (
    <Card
      accessibilityLabel={club.name}
      onPress={() => navigation.navigate('ClubDetail', { clubId: club.id })}
      footer={footer}
    >
      <Row gap="md" align="flex-start">
        <IconTile icon={icon} tone={tone} size={56} />
        <Column flex gap="xxs">
          <AppText variant="subheading" numberOfLines={2}>
            {club.name}
          </AppText>
          <AppText variant="footnote" color="secondary" numberOfLines={2}>
            {club.description}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
