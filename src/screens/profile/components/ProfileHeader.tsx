import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Column } from '../../../components/Column';
import { GradientHeader } from '../../../components/GradientHeader';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { useCurrentUser } from '../../../context/CurrentUserContext';
import { getUserSubtitle } from '../../../i18n/profileText';
import { createStyles } from '../../../theme/createStyles';
import { spacing } from '../../../theme/metrics';
import { CompletenessCard } from './CompletenessCard';
import { VISIBILITY_ICONS } from './visibilityIcons';

const MAX_DETAILS_HEIGHT = 380;
const COLLAPSE_TIMING = { duration: 220 };

/** Collapsed, it keeps the buttons and the name. */
export function ProfileHeader({ isCollapsed }: { isCollapsed: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const collapseStyle = useAnimatedStyle(() => ({
    maxHeight: withTiming(isCollapsed ? 0 : MAX_DETAILS_HEIGHT, COLLAPSE_TIMING),
    marginBottom: withTiming(isCollapsed ? -spacing.lg : 0, COLLAPSE_TIMING),
    opacity: withTiming(isCollapsed ? 0 : 1, COLLAPSE_TIMING),
  }));

  const actions = (
    <>
      <IconButton
        icon="pencil-outline"
        variant="onGradient"
        accessibilityLabel={t('profile.edit')}
        onPress={() => navigation.navigate('ProfileForm')}
      />
      <IconButton
        icon="cog-outline"
        variant="onGradient"
        accessibilityLabel={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <GradientHeader title={isCollapsed ? user.displayName : undefined} actions={actions}>
      <Animated.View aria-hidden={isCollapsed} style={[styles.details, collapseStyle]}>
        <Row gap="md">
          <View style={styles.avatarRing}>
            <Avatar name={user.displayName} mediaKey={user.avatarKey} size={64} />
          </View>
          <Column flex gap="xs">
            <AppText role="heading" variant="title" color="onPrimary" numberOfLines={2}>
              {user.displayName}
            </AppText>
            <AppText variant="footnote" color="onPrimary" numberOfLines={2}>
              {getUserSubtitle(user)}
            </AppText>
            <Tag
              tone="onGradient"
              icon={VISIBILITY_ICONS[user.visibility]}
              label={t(`profile.visibility.options.${user.visibility}.title`)}
            />
          </Column>
        </Row>
        <CompletenessCard />
      </Animated.View>
    </GradientHeader>
  );
}

const useStyles = createStyles(({ onGradient, radii }) => ({
  details: { gap: spacing.lg, overflow: 'hidden' },
  avatarRing: { padding: 3, borderRadius: radii.full, backgroundColor: onGradient.track },
}));
