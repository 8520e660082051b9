import { CITIES } from '@garaa/domain/common/locations';
import type { ConnectionState } from '@garaa/domain/profile/connection';
import type { User } from '@garaa/domain/users/user';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { GradientCard } from '../../../components/GradientCard';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { createStyles } from '../../../theme/createStyles';
import { ConnectionButtons } from './ConnectionButtons';

interface UserCardProps {
  user: User;
  connectionState: ConnectionState;
}

export function UserCard({ user, connectionState }: UserCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isConnected = connectionState === 'connected';
  return (
    <Card gap="md" cover={<GradientCard style={styles.cover} />}>
      <View style={styles.avatar}>
        <Avatar name={user.displayName} mediaKey={user.avatarKey} size={76} />
      </View>
      <Column gap="xxs">
        <AppText role="heading" variant="title">
          {user.displayName}
        </AppText>
        {!!user.headline && <AppText color="secondary">{user.headline}</AppText>}
      </Column>
      <Row wrap>
        <Tag tone="blue" label={t(`auth.roles.${user.role}`)} />
        <Tag icon="map-marker-outline" label={CITIES[user.city].name} />
        {isConnected && (
          <Tag tone="green" icon="check" label={t('profile.connections.connected')} />
        )}
      </Row>
      {connectionState === 'incoming' && (
        <Banner icon="account-plus-outline" message={t('profile.connections.incomingNotice')} />
      )}
      <Row wrap>
        <ConnectionButtons userId={user.id} state={connectionState} />
        <Button
          flex
          size="small"
          variant={isConnected ? 'primary' : 'secondary'}
          icon="chat-outline"
          label={t('profile.user.message')}
          onPress={() => navigation.navigate('Conversation', { userId: user.id })}
        />
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  cover: { height: 88, borderRadius: 0 },
  avatar: {
    alignSelf: 'flex-start',
    marginTop: -56,
    marginBottom: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.card,
  },
}));
