import type { UserSummary } from '@garaa/domain/users/user';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useCurrentUser } from '../../context/CurrentUserContext';
import { getDisplayName } from '../../i18n/displayName';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Column } from '../Column';
import { Row } from '../Row';
import { Touchable } from '../Touchable';

interface AuthorRowProps {
  content: { authorId: string; author: UserSummary };
  subtitle: string;
  avatarSize?: number;
  /** An icon button at the end. */
  action?: ReactNode;
}

/** The author of a post or comment, which opens their profile. */
export function AuthorRow({
  content: { authorId, author },
  subtitle,
  avatarSize = 40,
  action,
}: AuthorRowProps): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const user = useCurrentUser();
  const name = getDisplayName(author);

  function openProfile(): void {
    if (authorId === user.id) navigation.navigate('Profile');
    else navigation.navigate('UserProfile', { userId: authorId });
  }

  return (
    <Row gap="none">
      <Touchable
        accessibilityLabel={`${name}, ${subtitle}`}
        onPress={openProfile}
        style={styles.identity}
      >
        <Avatar name={name} mediaKey={author.avatarKey} size={avatarSize} />
        <Column flex gap="none">
          <AppText variant="bodyStrong" numberOfLines={1}>
            {name}
          </AppText>
          <AppText variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        </Column>
      </Touchable>
      {action && <Row style={styles.action}>{action}</Row>}
    </Row>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  identity: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  action: { marginRight: -spacing.sm },
}));
