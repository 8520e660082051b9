import { getPostPath, type ViewedPost } from '@garaa/domain/feed/post';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetPostLiked } from '../../queries/feed/posts';
import { createStyles } from '../../theme/createStyles';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { HeartButton } from '../HeartButton';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Touchable } from '../Touchable';
import { useShareLink } from './useShareLink';

interface PostActionsProps {
  post: ViewedPost;
  onCommentsPress: () => void;
}

export function PostActions({ post, onCommentsPress }: PostActionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const setLiked = useSetPostLiked();
  const shareLink = useShareLink();
  return (
    <Row gap="md" style={styles.row}>
      <HeartButton
        isActive={post.isLiked}
        count={post.likeCount}
        accessibilityLabel={t('feed.post.like', { count: post.likeCount })}
        onPress={() => setLiked(post.id, !post.isLiked)}
      />
      <Touchable
        accessibilityLabel={t('feed.post.openComments', { count: post.commentCount })}
        onPress={onCommentsPress}
        style={styles.comments}
      >
        <Icon name="comment-outline" size={22} />
        <AppText variant="label" color="secondary">
          {post.commentCount}
        </AppText>
      </Touchable>
      <Column flex />
      <IconButton
        icon="share-variant-outline"
        accessibilityLabel={t('common.share')}
        onPress={() => shareLink(post.text, getPostPath(post.id))}
      />
    </Row>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  // Aligns the icons, not their touch targets, with the card's padding.
  row: {
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
    marginLeft: -spacing.xxs,
    marginRight: -spacing.sm,
  },
  comments: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));
